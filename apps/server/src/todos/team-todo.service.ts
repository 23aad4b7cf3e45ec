import { buildPersonColumns } from '../auth/person-sql.js';
import { buildReadableCondition } from '../authorization/context-access.js';
import { assertMemberWhenEmpty, buildMemberCondition } from '../authorization/workspace-access.js';
import type { Dependencies } from '../dependencies.js';
import type { Page } from '../http/pagination.js';
import { createMemberPage, type MemberSortKey } from '../workspaces/member-paging.js';
import { createTodoPage, getCursorDate, type TodoSortKey } from './todo-paging.js';
import {
  MAX_OPEN_TODO_COUNT,
  type ListTeamMembersQuery,
  type ListTeamTodosQuery,
  type TeamMember,
  type TeamTodo,
} from './todo.schemas.js';

const VISIBLE_TO_TEAM = 'NOT todo.done AND NOT todo.is_private';

/** Members with open to-dos have rank 0. Rank 1 is read only when they do not fill the page. */
export async function listTeamMembers(
  { dataSource }: Dependencies,
  userId: string,
  { workspaceId, before, limit }: ListTeamMembersQuery
): Promise<Page<TeamMember>> {
  const rows = await dataSource.query<(TeamMember & MemberSortKey)[]>(
    `WITH first_rank AS (${buildRankQuery(0)} LIMIT $6)
     SELECT * FROM first_rank
     UNION ALL (${buildRankQuery(1)} LIMIT $6 - (SELECT count(*) FROM first_rank))
     ORDER BY rank, "displayName", id`,
    [userId, workspaceId, before?.rank, before?.displayName, before?.id, limit + 1]
  );
  await assertMemberWhenEmpty(dataSource.manager, userId, workspaceId, rows);
  return createMemberPage(rows, limit);
}

/** The inner ORDER BY lets a LIMIT stop the counting after one page of members. */
function buildRankQuery(rank: 0 | 1): string {
  return `
    SELECT member.*, counted.todo_count AS "openTodoCount", ${rank} AS rank
    FROM (
      SELECT ${buildPersonColumns('person')}
      FROM memberships membership JOIN users person ON person.id = membership.user_id
      WHERE membership.workspace_id = $2 AND membership.status = 'active'
        AND ${buildMemberCondition('$2', '$1')}
        AND ($3::integer IS NULL OR (${rank}, person.display_name, person.id) > ($3, $4, $5))
      ORDER BY person.display_name, person.id
    ) member
    JOIN LATERAL (
      SELECT count(*)::integer AS todo_count FROM (
        SELECT FROM todos todo
        WHERE todo.workspace_id = $2 AND todo.owner_id = member.id AND ${VISIBLE_TO_TEAM}
        LIMIT ${MAX_OPEN_TODO_COUNT}
      ) open_todo
    ) counted ON ${rank === 0 ? 'todo_count > 0' : 'todo_count = 0'}
    ORDER BY "displayName", id`;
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
