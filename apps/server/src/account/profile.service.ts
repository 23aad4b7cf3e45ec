import type { EntityManager } from 'typeorm';

import { Membership, User } from '../database/entities/index.js';
import { hasSqlState } from '../database/sql-state.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { ConflictError } from '../http/errors.js';
import { announceWorkspaceChange, MEMBERSHIP_TAGS } from '../workspaces/workspace-events.js';
import type { ProfileChanges } from './account.schemas.js';

export function updateProfile(
  dependencies: Dependencies,
  userId: string,
  { displayName, handle }: ProfileChanges
): Promise<User> {
  return runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    if (handle) {
      await changeHandle(manager, userId, handle);
    }
    if (displayName) {
      await manager.update(User, userId, { displayName });
    }
    transaction.emitEvent([userId], 'cache:invalidate', { tags: ['Account'] });
    for (const { workspaceId } of await manager.findBy(Membership, { userId, status: 'active' })) {
      await announceWorkspaceChange(transaction, workspaceId, MEMBERSHIP_TAGS);
    }
    return manager.findOneByOrFail(User, { id: userId });
  });
}

async function changeHandle(manager: EntityManager, userId: string, handle: string): Promise<void> {
  try {
    await manager.update(User, userId, { handle });
  } catch (error) {
    if (hasSqlState(error, 'uniqueViolation')) {
      throw new ConflictError('handle_taken', `handle ${handle} belongs to another user`);
    }
    throw error;
  }
}
