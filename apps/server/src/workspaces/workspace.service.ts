import type { EntityManager } from 'typeorm';

import { Membership, Workspace } from '../database/entities/index.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import type { Page } from '../http/pagination.js';
import { announceWorkspaceChange } from './workspace-events.js';
import { lockMembership, lockOwnedTeamWorkspace } from './workspace-locks.js';
import type { WorkspaceView } from './workspace.schemas.js';

const WORKSPACE_COLUMNS = `
  workspace.id, workspace.name, workspace.owner_id AS "ownerId",
  workspace.is_personal AS "isPersonal", workspace.created_at AS "createdAt",
  (SELECT count(*)::integer FROM memberships
   WHERE workspace_id = workspace.id AND status = 'active') AS "memberCount"`;

export async function listWorkspaces(
  { dataSource }: Dependencies,
  userId: string
): Promise<Page<WorkspaceView>> {
  const items = await dataSource.query<WorkspaceView[]>(
    `SELECT ${WORKSPACE_COLUMNS}
     FROM memberships membership JOIN workspaces workspace ON workspace.id = membership.workspace_id
     WHERE membership.user_id = $1 AND membership.status = 'active'
     ORDER BY workspace.is_personal DESC, workspace.created_at, workspace.id`,
    [userId]
  );
  return { items, nextCursor: null };
}

export async function getWorkspaceView(
  manager: EntityManager,
  workspaceId: string
): Promise<WorkspaceView> {
  const [workspace] = await manager.query<[WorkspaceView]>(
    `SELECT ${WORKSPACE_COLUMNS} FROM workspaces workspace WHERE workspace.id = $1`,
    [workspaceId]
  );
  return workspace;
}

export function createWorkspace(
  dependencies: Dependencies,
  userId: string,
  name: string
): Promise<WorkspaceView> {
  return runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    const { id } = await manager.save(manager.create(Workspace, { name, ownerId: userId }));
    await manager.insert(Membership, { workspaceId: id, userId, role: 'owner', status: 'active' });
    await announceWorkspaceChange(transaction, id, ['Workspaces']);
    return getWorkspaceView(manager, id);
  });
}

export function renameWorkspace(
  dependencies: Dependencies,
  userId: string,
  workspaceId: string,
  name: string
): Promise<void> {
  return runTransaction(dependencies, async transaction => {
    await assertWorkspaceOwner(transaction.manager, userId, workspaceId);
    await transaction.manager.update(Workspace, workspaceId, { name });
    await announceWorkspaceChange(transaction, workspaceId, ['Workspaces']);
  });
}

export function transferWorkspace(
  dependencies: Dependencies,
  userId: string,
  workspaceId: string,
  newOwnerId: string
): Promise<void> {
  return runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    await lockOwnedTeamWorkspace(manager, userId, workspaceId);
    await lockMembership(manager, newOwnerId, workspaceId);
    await manager.update(Membership, { workspaceId, userId }, { role: 'member' });
    await manager.update(Membership, { workspaceId, userId: newOwnerId }, { role: 'owner' });
    await manager.update(Workspace, workspaceId, { ownerId: newOwnerId });
    await announceWorkspaceChange(transaction, workspaceId, ['Workspaces', 'Members']);
  });
}

export async function assertWorkspaceOwner(
  manager: EntityManager,
  userId: string,
  workspaceId: string
): Promise<void> {
  if (!(await manager.existsBy(Workspace, { id: workspaceId, ownerId: userId }))) {
    throw new NotFoundError('workspace', workspaceId);
  }
}
