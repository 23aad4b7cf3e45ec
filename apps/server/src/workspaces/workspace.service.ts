import { buildMemberCondition } from '../authorization/workspace-access.js';
import { Workspace } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import type { Page } from '../http/pagination.js';

export async function listWorkspaces(
  { dataSource }: Dependencies,
  userId: string
): Promise<Page<Workspace>> {
  const items = await dataSource.manager
    .createQueryBuilder(Workspace, 'workspace')
    .where(buildMemberCondition('workspace.id', ':userId'), { userId })
    .orderBy('workspace.createdAt')
    .getMany();
  return { items, nextCursor: null };
}
