import { In } from 'typeorm';

import { getOwnedContext } from '../authorization/context-access.js';
import { buildMemberCondition } from '../authorization/workspace-access.js';
import { announceContextChange, announceTranscriptChange } from '../contexts/context-change.js';
import { Context, ShareRequest } from '../database/entities/index.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { syncTodos } from '../todos/todo-sync.js';
import { lockContexts, lockWorkspaceAsMember } from './workspace-locks.js';
import type { ContextMove } from './workspace.schemas.js';

/** Moves all of the contexts, or none if the user does not own one of them. */
export function moveContexts(
  dependencies: Dependencies,
  userId: string,
  { contextIds, workspaceId }: ContextMove
): Promise<void> {
  return runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    await lockWorkspaceAsMember(manager, userId, workspaceId);
    await lockContexts(manager, { id: In(contextIds), ownerId: userId });
    for (const contextId of contextIds) {
      const context = await getOwnedContext(manager, userId, contextId);
      if (context.workspaceId !== workspaceId) {
        await moveLockedContext(transaction, contextId, workspaceId);
      }
    }
  });
}

/** Moves a context with its to-dos, and ends everything that tied it to its previous workspace. */
export async function moveLockedContext(
  transaction: Transaction,
  contextId: string,
  workspaceId: string
): Promise<void> {
  const { manager } = transaction;
  await announceContextChange(transaction, contextId);
  await announceTranscriptChange(transaction, contextId);
  // Declined requests stay, so that they are not raised again if the context returns.
  await manager.delete(ShareRequest, { contextId, state: In(['pending', 'approved']) });
  await manager.update(Context, contextId, { workspaceId, spaceId: null });
  await manager.query(
    `UPDATE speakers speaker SET user_id = NULL
     WHERE speaker.context_id = $1 AND NOT ${buildMemberCondition('$2', 'speaker.user_id')}`,
    [contextId, workspaceId]
  );
  await syncTodos(transaction, contextId);
}
