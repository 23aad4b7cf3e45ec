/**
 * Row locks, held until the transaction of `manager` ends. To avoid deadlocks, a transaction takes
 * them in this order: workspaces, contexts, memberships, topic shares, share requests, users.
 */
import type { EntityManager, FindOptionsWhere } from 'typeorm';

import { assertWorkspaceMember } from '../authorization/workspace-access.js';
import { Context, Membership, Workspace } from '../database/entities/index.js';
import { ConflictError, NotFoundError } from '../http/errors.js';

/** Serializes changes to the workspace's members and owner. Rows can still be added to it. */
export function lockWorkspace(
  manager: EntityManager,
  workspaceId: string
): Promise<Workspace | null> {
  return manager.findOne(Workspace, {
    where: { id: workspaceId },
    lock: { mode: 'for_no_key_update' },
  });
}

/** `lockWorkspace` for a workspace that the user owns and that is not personal. */
export async function lockOwnedTeamWorkspace(
  manager: EntityManager,
  userId: string,
  workspaceId: string
): Promise<Workspace> {
  const workspace = await lockWorkspace(manager, workspaceId);
  if (workspace?.ownerId !== userId) {
    throw new NotFoundError('workspace', workspaceId);
  }
  if (workspace.isPersonal) {
    throw new ConflictError('workspace_is_personal', `workspace ${workspaceId} is personal`);
  }
  return workspace;
}

/** Asserts the user's membership, and blocks changes to the workspace's members. */
export async function lockWorkspaceAsMember(
  manager: EntityManager,
  userId: string,
  workspaceId: string
): Promise<void> {
  await manager.query('SELECT FROM workspaces WHERE id = $1 FOR SHARE', [workspaceId]);
  await assertWorkspaceMember(manager, userId, workspaceId);
}

/** Like `lockContext`, for many contexts. The order by id keeps two callers from deadlocking. */
export function lockContexts(
  manager: EntityManager,
  where: FindOptionsWhere<Context> | FindOptionsWhere<Context>[]
): Promise<Context[]> {
  return manager.find(Context, {
    where,
    order: { id: 'ASC' },
    lock: { mode: 'pessimistic_write' },
  });
}

/** Asserts that `memberId` is an active member, and blocks their removal. */
export async function lockMembership(
  manager: EntityManager,
  memberId: string,
  workspaceId: string
): Promise<void> {
  const membership = await manager.findOne(Membership, {
    where: { workspaceId, userId: memberId, status: 'active' },
    lock: { mode: 'pessimistic_read' },
  });
  if (!membership) {
    throw new NotFoundError('member', memberId);
  }
}
