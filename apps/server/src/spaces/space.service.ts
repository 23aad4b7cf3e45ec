import type { EntityManager } from 'typeorm';

import { buildReadableInSpaceQuery } from '../authorization/context-access.js';
import { assertMemberWhenEmpty, buildMemberCondition } from '../authorization/workspace-access.js';
import { Space, Workspace } from '../database/entities/index.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import type { Page } from '../http/pagination.js';
import { announceWorkspaceChange } from '../workspaces/workspace-events.js';
import { lockContexts, lockWorkspaceAsMember } from '../workspaces/workspace-locks.js';
import type { NewSpace, SpaceView } from './space.schemas.js';

export async function listSpaces(
  { dataSource }: Dependencies,
  userId: string,
  workspaceId: string
): Promise<Page<SpaceView>> {
  const items = await dataSource.query<SpaceView[]>(
    `SELECT space.id, space.workspace_id AS "workspaceId", space.name,
       space.created_by AS "createdBy", readable.context_count AS "contextCount",
       readable.last_context_at AS "lastContextAt"
     FROM spaces space
     CROSS JOIN LATERAL (
       SELECT count(*)::integer AS context_count, max(started_at) AS last_context_at
       FROM (${buildReadableInSpaceQuery('space.id', '$1')}) context
     ) readable
     WHERE space.workspace_id = $2 AND ${buildMemberCondition('$2', '$1')}
     ORDER BY COALESCE(readable.last_context_at, space.created_at) DESC, space.id`,
    [userId, workspaceId]
  );
  await assertMemberWhenEmpty(dataSource.manager, userId, workspaceId, items);
  return { items, nextCursor: null };
}

export function createSpace(
  dependencies: Dependencies,
  userId: string,
  newSpace: NewSpace
): Promise<SpaceView> {
  return runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    await lockWorkspaceAsMember(manager, userId, newSpace.workspaceId);
    const space = await manager.save(manager.create(Space, { ...newSpace, createdBy: userId }));
    await announceWorkspaceChange(transaction, space.workspaceId, ['Spaces']);
    return { ...space, contextCount: 0, lastContextAt: null };
  });
}

export function renameSpace(
  dependencies: Dependencies,
  userId: string,
  spaceId: string,
  name: string
): Promise<void> {
  return runTransaction(dependencies, async transaction => {
    const { workspaceId } = await getManagedSpace(transaction.manager, userId, spaceId);
    await transaction.manager.update(Space, spaceId, { name });
    await announceWorkspaceChange(transaction, workspaceId, ['Spaces', 'Contexts', 'Ask']);
  });
}

/** The foreign key unfiles the Space's contexts. */
export function deleteSpace(
  dependencies: Dependencies,
  userId: string,
  spaceId: string
): Promise<void> {
  return runTransaction(dependencies, async transaction => {
    const { workspaceId } = await getManagedSpace(transaction.manager, userId, spaceId);
    await lockContexts(transaction.manager, { spaceId });
    await transaction.manager.delete(Space, spaceId);
    await announceWorkspaceChange(transaction, workspaceId, ['Spaces', 'Contexts', 'Ask']);
  });
}

/** Returns the Space if the user is a member who created it or owns its workspace. */
async function getManagedSpace(
  manager: EntityManager,
  userId: string,
  spaceId: string
): Promise<Space> {
  const space = await manager
    .createQueryBuilder(Space, 'space')
    .innerJoin(Workspace, 'workspace', 'workspace.id = space.workspaceId')
    .where({ id: spaceId })
    .andWhere(buildMemberCondition('workspace.id', ':userId'), { userId })
    .andWhere(':userId IN (space.createdBy, workspace.ownerId)')
    .getOne();
  if (!space) {
    throw new NotFoundError('space', spaceId);
  }
  return space;
}
