import { Membership, Workspace } from '../database/entities/index.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { moveLockedContext } from './context-move.service.js';
import { MEMBERSHIP_TAGS } from './workspace-events.js';
import { lockContexts, lockOwnedTeamWorkspace } from './workspace-locks.js';

export function deleteWorkspace(
  dependencies: Dependencies,
  userId: string,
  workspaceId: string
): Promise<void> {
  return runTransaction(dependencies, async transaction => {
    await lockOwnedTeamWorkspace(transaction.manager, userId, workspaceId);
    await eraseWorkspace(transaction, workspaceId);
  });
}

/**
 * Erases a workspace with its Spaces, chats and shares. Only its owner may delete a context, so
 * each one moves to that owner's personal workspace.
 */
export async function eraseWorkspace(transaction: Transaction, workspaceId: string): Promise<void> {
  const { manager } = transaction;
  // Unlike `lockWorkspace`, this lock also blocks the insertion of contexts.
  await manager.query('SELECT FROM workspaces WHERE id = $1 FOR UPDATE', [workspaceId]);
  for (const { id, ownerId } of await lockContexts(manager, { workspaceId })) {
    const destination = await manager.findOneByOrFail(Workspace, { ownerId, isPersonal: true });
    await moveLockedContext(transaction, id, destination.id);
  }
  // Invitees lose their invitation, and removed members get their contexts back.
  const memberships = await manager.findBy(Membership, { workspaceId });
  const userIds = memberships.map(membership => membership.userId);
  transaction.emitEvent(userIds, 'cache:invalidate', { tags: MEMBERSHIP_TAGS });
  await manager.delete(Workspace, workspaceId);
}
