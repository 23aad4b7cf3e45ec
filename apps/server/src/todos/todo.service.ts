import { assertMemberWhenEmpty, buildMemberCondition } from '../authorization/workspace-access.js';
import type { Dependencies } from '../dependencies.js';
import { createPage, type Page, type WorkspacePageQuery } from '../http/pagination.js';
import { createTodoPage, getCursorDate, type TodoSortKey } from './todo-paging.js';
import type { ListTodosQuery, TodoCandidate, TodoView } from './todo.schemas.js';

export async function listTodos(
  { dataSource }: Dependencies,
  userId: string,
  { workspaceId, done, before, limit }: ListTodosQuery
): Promise<Page<TodoView>> {
  const rows = await dataSource.query<(TodoView & TodoSortKey)[]>(
    `SELECT todo.id, todo.context_id AS "contextId", context.title AS "contextTitle",
       context.type AS "contextType", todo.workspace_id AS "workspaceId",
       todo.owner_id AS "ownerId", todo.text, todo.source_segment_id AS "sourceSegmentId",
       todo.due_date::text AS "dueDate", todo.sort_date::text AS "sortDate", todo.done,
       todo.done_at AS "doneAt", todo.is_private AS "isPrivate"
     FROM todos todo JOIN contexts context ON context.id = todo.context_id
     WHERE todo.workspace_id = $2 AND todo.owner_id = $1 AND ${buildMemberCondition('$2', '$1')}
       AND ($3::boolean IS NULL OR todo.done = $3)
       AND ($4::date IS NULL OR (todo.sort_date, todo.id) > ($4, $5))
     ORDER BY todo.sort_date, todo.id
     LIMIT $6`,
    [userId, workspaceId, done, getCursorDate(before), before?.id, limit + 1]
  );
  await assertMemberWhenEmpty(dataSource.manager, userId, workspaceId, rows);
  return createTodoPage(rows, limit);
}

export async function listTodoCandidates(
  { dataSource }: Dependencies,
  userId: string,
  { workspaceId, before, limit }: WorkspacePageQuery
): Promise<Page<TodoCandidate>> {
  // The inner ORDER BY lets the join stop after one page, instead of aggregating every context.
  const rows = await dataSource.query<TodoCandidate[]>(
    `SELECT context.id AS "contextId", context.title AS "contextTitle",
       context.type AS "contextType", context.started_at AS "startedAt", candidate.commitments
     FROM (
       SELECT id, title, type, started_at FROM contexts
       WHERE workspace_id = $2 AND owner_id = $1
         AND needs_speaker_confirmation AND ${buildMemberCondition('$2', '$1')}
         AND ($3::timestamptz IS NULL OR (started_at, id) < ($3, $4))
       ORDER BY started_at DESC, id DESC
     ) context
     JOIN LATERAL (
       SELECT json_agg(json_build_object(
         'id', point.id, 'text', point.text, 'speakerId', speaker.id,
         'speakerName', COALESCE(speaker.name, speaker.label)
       ) ORDER BY speaker.index, point."order") AS commitments
       FROM points point JOIN speakers speaker ON speaker.id = point.owner_speaker_id
       WHERE point.context_id = context.id AND point.done_at IS NULL AND speaker.user_id IS NULL
     ) candidate ON candidate.commitments IS NOT NULL
     ORDER BY context.started_at DESC, context.id DESC
     LIMIT $5`,
    [userId, workspaceId, before?.timestamp, before?.id, limit + 1]
  );
  await assertMemberWhenEmpty(dataSource.manager, userId, workspaceId, rows);
  return createPage(rows, limit, row => ({ timestamp: row.startedAt, id: row.contextId }));
}
