import type { Person } from '../auth/auth.schemas.js';
import { buildPersonJson } from '../auth/person-sql.js';
import { Membership, User } from '../database/entities/index.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { ConflictError, NotFoundError } from '../http/errors.js';
import type { Page } from '../http/pagination.js';
import type { Invitation } from './invitation.schemas.js';
import { startMembership } from './membership-lifecycle.js';
import { announceWorkspaceChange } from './workspace-events.js';
import { lockOwnedTeamWorkspace, lockWorkspace } from './workspace-locks.js';
import type { WorkspaceView } from './workspace.schemas.js';
import { assertWorkspaceOwner, getWorkspaceView } from './workspace.service.js';

/** Inviting an invitee again changes nothing and sends no second notification. */
export function inviteMember(
  dependencies: Dependencies,
  userId: string,
  workspaceId: string,
  handle: string
): Promise<Person> {
  return runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    const workspace = await lockOwnedTeamWorkspace(manager, userId, workspaceId);
    const invitee = await manager.findOne(User, {
      where: { handle },
      lock: { mode: 'for_key_share' },
    });
    if (!invitee) {
      throw new NotFoundError('handle', handle);
    }
    const membershipKey = { workspaceId, userId: invitee.id };
    const membership = await manager.findOneBy(Membership, membershipKey);
    if (membership?.status === 'active') {
      throw new ConflictError('already_member', `handle ${handle} is already a member`);
    }
    if (membership?.status !== 'invited') {
      const owner = await manager.findOneByOrFail(User, { id: userId });
      await manager.save(Membership, { ...membershipKey, role: 'member', status: 'invited' });
      await announceInvitationChange(transaction, workspaceId, invitee.id);
      transaction.emitEvent([invitee.id], 'notification:new', {
        kind: 'invitation',
        workspaceId,
        title: `Join ${workspace.name}?`,
        body: `${owner.displayName} invited you to their workspace.`,
      });
    }
    return invitee;
  });
}

export async function listInvitees(
  { dataSource: { manager } }: Dependencies,
  userId: string,
  workspaceId: string
): Promise<Page<Person>> {
  await assertWorkspaceOwner(manager, userId, workspaceId);
  const items = await manager
    .createQueryBuilder(User, 'invitee')
    .innerJoin(Membership, 'membership', 'membership.userId = invitee.id')
    .where(`membership.workspaceId = :workspaceId AND membership.status = 'invited'`, {
      workspaceId,
    })
    .orderBy('invitee.handle')
    .getMany();
  return { items, nextCursor: null };
}

export function revokeInvitation(
  dependencies: Dependencies,
  userId: string,
  workspaceId: string,
  inviteeId: string
): Promise<void> {
  return runTransaction(dependencies, async transaction => {
    await lockOwnedTeamWorkspace(transaction.manager, userId, workspaceId);
    await closeInvitation(transaction, workspaceId, inviteeId);
  });
}

export async function listInvitations(
  { dataSource }: Dependencies,
  userId: string
): Promise<Page<Invitation>> {
  const items = await dataSource.query<Invitation[]>(
    `SELECT workspace.id AS "workspaceId", workspace.name AS "workspaceName",
       ${buildPersonJson('owner')} AS owner
     FROM memberships membership
     JOIN workspaces workspace ON workspace.id = membership.workspace_id
     JOIN users owner ON owner.id = workspace.owner_id
     WHERE membership.user_id = $1 AND membership.status = 'invited'
     ORDER BY workspace.name, workspace.id`,
    [userId]
  );
  return { items, nextCursor: null };
}

export function acceptInvitation(
  dependencies: Dependencies,
  userId: string,
  workspaceId: string
): Promise<WorkspaceView> {
  return runTransaction(dependencies, async transaction => {
    await lockWorkspace(transaction.manager, workspaceId);
    await closeInvitation(transaction, workspaceId, userId);
    await startMembership(transaction, workspaceId, userId);
    return getWorkspaceView(transaction.manager, workspaceId);
  });
}

export function declineInvitation(
  dependencies: Dependencies,
  userId: string,
  workspaceId: string
): Promise<void> {
  return runTransaction(dependencies, transaction =>
    closeInvitation(transaction, workspaceId, userId)
  );
}

/** Of concurrent calls, only one finds the membership still invited. */
async function closeInvitation(
  transaction: Transaction,
  workspaceId: string,
  inviteeId: string
): Promise<void> {
  const { affected } = await transaction.manager.update(
    Membership,
    { workspaceId, userId: inviteeId, status: 'invited' },
    { status: 'removed' }
  );
  if (affected === 0) {
    throw new NotFoundError('invitation', workspaceId);
  }
  await announceInvitationChange(transaction, workspaceId, inviteeId);
}

async function announceInvitationChange(
  transaction: Transaction,
  workspaceId: string,
  inviteeId: string
): Promise<void> {
  transaction.emitEvent([inviteeId], 'cache:invalidate', { tags: ['Workspaces'] });
  await announceWorkspaceChange(transaction, workspaceId, ['Members']);
}
