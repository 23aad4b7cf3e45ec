import { randomInt } from 'node:crypto';

import { IsNull, MoreThan, type FindOptionsWhere } from 'typeorm';

import { isWorkspaceMember } from '../authorization/workspace-access.js';
import { Invite, Workspace } from '../database/entities/index.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { ConflictError, NotFoundError } from '../http/errors.js';
import type { Page } from '../http/pagination.js';
import { startMembership } from './membership-lifecycle.js';
import { lockOwnedTeamWorkspace, lockWorkspace } from './workspace-locks.js';
import { INVITE_CODE_LENGTH, INVITE_LIFETIME_MS } from './workspace.constants.js';
import type { WorkspaceView } from './workspace.schemas.js';
import { assertWorkspaceOwner, getWorkspaceView } from './workspace.service.js';

/** Omits 0, 1, I and O, which are easy to misread. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export function createInvite(
  dependencies: Dependencies,
  userId: string,
  workspaceId: string
): Promise<Invite> {
  const expiresAt = new Date(dependencies.getNow().getTime() + INVITE_LIFETIME_MS);
  return runTransaction(dependencies, async ({ manager, emitEvent }) => {
    await lockOwnedTeamWorkspace(manager, userId, workspaceId);
    emitEvent([userId], 'cache:invalidate', { tags: ['Members'] });
    return manager.save(
      manager.create(Invite, { workspaceId, code: generateCode(), expiresAt, createdBy: userId })
    );
  });
}

export async function listInvites(
  { dataSource: { manager }, getNow }: Dependencies,
  userId: string,
  workspaceId: string
): Promise<Page<Invite>> {
  await assertWorkspaceOwner(manager, userId, workspaceId);
  const items = await manager.find(Invite, {
    where: { workspaceId, ...buildRedeemableFilter(getNow()) },
    order: { expiresAt: 'ASC' },
  });
  return { items, nextCursor: null };
}

export function revokeInvite(
  dependencies: Dependencies,
  userId: string,
  inviteId: string
): Promise<void> {
  return runTransaction(dependencies, async ({ manager, emitEvent }) => {
    const invite = await manager
      .createQueryBuilder(Invite, 'invite')
      .innerJoin(Workspace, 'workspace', 'workspace.id = invite.workspaceId')
      .where({ id: inviteId, usedBy: IsNull() })
      .andWhere('workspace.ownerId = :userId', { userId })
      .setLock('pessimistic_write', undefined, ['invite'])
      .getOne();
    if (!invite) {
      throw new NotFoundError('invite', inviteId);
    }
    await manager.delete(Invite, inviteId);
    emitEvent([userId], 'cache:invalidate', { tags: ['Members'] });
  });
}

/** An unknown, expired, used or revoked code gets the same error. */
export function redeemInvite(
  dependencies: Dependencies,
  userId: string,
  code: string
): Promise<WorkspaceView> {
  const redeemableInvite = { code, ...buildRedeemableFilter(dependencies.getNow()) };
  return runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    const invite = await manager.findOneBy(Invite, redeemableInvite);
    if (!invite) {
      throw new NotFoundError('invite', code);
    }
    const { workspaceId } = invite;
    await lockWorkspace(manager, workspaceId);
    if (await isWorkspaceMember(manager, userId, workspaceId)) {
      throw new ConflictError('already_member', `user is already in workspace ${workspaceId}`);
    }
    // The code can be redeemed or revoked while this transaction waits for the lock.
    const { affected } = await manager.update(Invite, redeemableInvite, { usedBy: userId });
    if (affected === 0) {
      throw new NotFoundError('invite', code);
    }
    await startMembership(transaction, workspaceId, userId);
    return getWorkspaceView(manager, workspaceId);
  });
}

function buildRedeemableFilter(now: Date): FindOptionsWhere<Invite> {
  return { usedBy: IsNull(), expiresAt: MoreThan(now) };
}

function generateCode(): string {
  const pickCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}
