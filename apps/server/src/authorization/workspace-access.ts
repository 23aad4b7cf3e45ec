import type { EntityManager } from 'typeorm';

import { Membership, Space } from '../database/entities/index.js';
import { NotFoundError } from '../http/errors.js';

/** Both arguments are SQL expressions, such as a column or a `$1` placeholder; never user input. */
export function buildMemberCondition(workspaceIdSql: string, userIdSql: string): string {
  return `EXISTS (
    SELECT 1 FROM memberships access_membership
    WHERE access_membership.workspace_id = ${workspaceIdSql}
      AND access_membership.user_id = ${userIdSql}
      AND access_membership.status = 'active'
  )`;
}

export async function assertWorkspaceMember(
  manager: EntityManager,
  userId: string,
  workspaceId: string
): Promise<Membership> {
  const membership = await manager.findOneBy(Membership, { workspaceId, userId, status: 'active' });
  if (!membership) {
    throw new NotFoundError('workspace', workspaceId);
  }
  return membership;
}

/**
 * Distinguishes an empty list from a forbidden workspace. `rows` comes from a query that already requires
 * the membership, so a non-empty result needs no second query.
 */
export async function assertMemberWhenEmpty(
  manager: EntityManager,
  userId: string,
  workspaceId: string,
  rows: unknown[]
): Promise<void> {
  if (rows.length === 0) {
    await assertWorkspaceMember(manager, userId, workspaceId);
  }
}

export function isWorkspaceMember(
  manager: EntityManager,
  userId: string,
  workspaceId: string
): Promise<boolean> {
  return manager.existsBy(Membership, { workspaceId, userId, status: 'active' });
}

export async function listMemberIds(
  manager: EntityManager,
  workspaceId: string
): Promise<string[]> {
  const memberships = await manager.findBy(Membership, { workspaceId, status: 'active' });
  return memberships.map(membership => membership.userId);
}

export async function assertSpaceInWorkspace(
  manager: EntityManager,
  spaceId: string,
  workspaceId: string
): Promise<void> {
  if (!(await manager.existsBy(Space, { id: spaceId, workspaceId }))) {
    throw new NotFoundError('space', spaceId);
  }
}
