import { buildReadableCondition } from '../authorization/context-access.js';
import { assertMemberWhenEmpty, buildMemberCondition } from '../authorization/workspace-access.js';
import type { Dependencies } from '../dependencies.js';
import type { Page } from '../http/pagination.js';
import { createTodoPage, getCursorDate, type TodoSortKey } from './todo-paging.js';
import type { ListTeamTodosQuery, TeamMember, TeamTodo } from './todo.schemas.js';

const VISIBLE_TO_TEAM = 'NOT todo.done AND NOT todo.is_private';

export async function listTeamMembers(
  { dataSource }: Dependencies,
  userId: string,
  workspaceId: string
): Promise<Page<TeamMember>> {
  const items = await dataSource.query<TeamMember[]>(
    `SELECT member.id, member.handle, member.display_name AS "displayName",
       member.avatar_color AS "avatarColor",
       (SELECT count(*)::integer FROM (
         SELECT FROM todos todo
         WHERE todo.workspace_id = $2 AND todo.owner_id = member.id AND ${VISIBLE_TO_TEAM}
         LIMIT 100
       ) counted) AS "openTodoCount"
     FROM memberships membership JOIN users member ON member.id = membership.user_id
     WHERE membership.workspace_id = $2 AND membership.status = 'active'
       AND ${buildMemberCondition('$2', '$1')}
     ORDER BY member.display_name, member.id`,
    [userId, workspaceId]
  );
  await assertMemberWhenEmpty(dataSource.manager, userId, workspaceId, items);
  return { items, nextCursor: null };
}

export async function listTeamTodos(
  { dataSource }: Dependencies,
  userId: string,
  { workspaceId, memberId, before, limit }: ListTeamTodosQuery
): Promise<Page<TeamTodo>> {
  const rows = await dataSource.query<(TeamTodo & TodoSortKey)[]>(
    `SELECT todo.id, todo.text, todo.due_date::text AS "dueDate",
       todo.sort_date::text AS "sortDate",
       (SELECT json_build_object(
          'contextId', context.id, 'contextTitle', context.title, 'contextType', context.type,
          'sourceSegmentId', todo.source_segment_id)
        FROM contexts context
        WHERE context.id = todo.context_id AND ${buildReadableCondition('context', '$1')}
       ) AS source
     FROM todos todo
     WHERE todo.workspace_id = $2 AND todo.owner_id = $3 AND ${VISIBLE_TO_TEAM}
       AND ${buildMemberCondition('$2', '$1')} AND ${buildMemberCondition('$2', '$3')}
       AND ($4::date IS NULL OR (todo.sort_date, todo.id) > ($4, $5))
     ORDER BY todo.sort_date, todo.id
     LIMIT $6`,
    [userId, workspaceId, memberId, getCursorDate(before), before?.id, limit + 1]
  );
  await assertMemberWhenEmpty(dataSource.manager, userId, workspaceId, rows);
  return createTodoPage(rows, limit);
}
