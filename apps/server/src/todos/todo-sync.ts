import { listMemberIds } from '../authorization/workspace-access.js';
import { Todo } from '../database/entities/index.js';
import type { Transaction } from '../database/transaction.js';

/** Rebuilds a locked context's to-dos from the commitments of its owner. */
export async function syncTodos(transaction: Transaction, contextId: string): Promise<void> {
  await deleteTodos(transaction, contextId);
  await transaction.manager.query(
    `INSERT INTO todos (id, context_id, workspace_id, owner_id, text, source_segment_id,
       due_date, sort_date, done, done_at, is_private)
     SELECT point.id, context.id, context.workspace_id, context.owner_id, point.text,
       point.source_segment_id, point.due_date, COALESCE(point.due_date, '2999-12-31'),
       point.done_at IS NOT NULL, point.done_at, context.is_private
     FROM contexts context
     JOIN speakers speaker ON speaker.context_id = context.id AND speaker.user_id = context.owner_id
     JOIN points point ON point.owner_speaker_id = speaker.id
     WHERE context.id = $1`,
    [contextId]
  );
  await announceTeamTodos(transaction, contextId);
}

export async function deleteTodos(transaction: Transaction, contextId: string): Promise<void> {
  await announceTeamTodos(transaction, contextId);
  await transaction.manager.delete(Todo, { contextId });
}

/** Invalidates the Team lists of the workspace in which the context's to-dos are visible now. */
async function announceTeamTodos(transaction: Transaction, contextId: string): Promise<void> {
  const visibleTodo = await transaction.manager.findOneBy(Todo, { contextId, isPrivate: false });
  if (visibleTodo) {
    const memberIds = await listMemberIds(transaction.manager, visibleTodo.workspaceId);
    transaction.emitEvent(memberIds, 'cache:invalidate', { tags: ['Todos'] });
  }
}
