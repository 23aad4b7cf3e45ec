import { Not, Raw, type EntityManager } from 'typeorm';

import { buildMemberCondition } from '../authorization/workspace-access.js';
import { eraseUserMessages } from '../chat/chat-removal.service.js';
import { eraseContext } from '../contexts/context-deletion.service.js';
import { Membership, User, Workspace } from '../database/entities/index.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { ConflictError } from '../http/errors.js';
import { endMembership } from '../workspaces/membership-lifecycle.js';
import { eraseWorkspace } from '../workspaces/workspace-deletion.service.js';
import { lockContexts } from '../workspaces/workspace-locks.js';
import { eraseSpeakerNames } from './speaker-name-erasure.js';

/** Erases the user's rows, audio and sessions in one transaction. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  await runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    const workspaces = await lockUserWorkspaces(manager, userId);
    const ownedWorkspaces = workspaces.filter(workspace => workspace.ownerId === userId);
    for (const workspace of ownedWorkspaces) {
      await assertNoOtherMember(manager, workspace);
    }

    await eraseUserFromContexts(transaction, userId);
    for (const workspace of workspaces) {
      await endMembership(transaction, workspace.id, userId);
    }
    // From here on, no row can refer to the user. A capture may have started before this lock.
    await manager.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
    await eraseUserFromContexts(transaction, userId);
    await eraseUserMessages(transaction, userId);
    for (const workspace of ownedWorkspaces) {
      await eraseWorkspace(transaction, workspace.id);
    }
    await manager.delete(User, userId);
  });
  dependencies.realtime.disconnectUser(userId);
}

function lockUserWorkspaces(manager: EntityManager, userId: string): Promise<Workspace[]> {
  return manager
    .createQueryBuilder(Workspace, 'workspace')
    .where(buildMemberCondition('workspace.id', ':userId'), { userId })
    .orderBy('workspace.id')
    .setLock('for_no_key_update')
    .getMany();
}

async function assertNoOtherMember(
  manager: EntityManager,
  { id, ownerId }: Workspace
): Promise<void> {
  const otherMembers = { workspaceId: id, userId: Not(ownerId), status: 'active' } as const;
  if (await manager.existsBy(Membership, otherMembers)) {
    const message = `workspace ${id} has other members; transfer or delete it first`;
    throw new ConflictError('workspace_has_members', message);
  }
}

/** Erases the user's own contexts, and the copies of their name in other people's. */
async function eraseUserFromContexts(transaction: Transaction, userId: string): Promise<void> {
  const hasCopiedName = Raw(
    id =>
      `${id} = ANY (ARRAY(SELECT context_id FROM speakers WHERE name_source_user_id = :userId))`,
    { userId }
  );
  const filters = [{ ownerId: userId }, { id: hasCopiedName }];
  for (const context of await lockContexts(transaction.manager, filters)) {
    if (context.ownerId === userId) {
      await eraseContext(transaction, context);
    } else {
      await eraseSpeakerNames(transaction, context, userId);
    }
  }
}
