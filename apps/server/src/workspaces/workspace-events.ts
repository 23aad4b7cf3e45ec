import { listMemberIds } from '../authorization/workspace-access.js';
import type { Transaction } from '../database/transaction.js';
import { cacheTagSchema, type CacheTag } from '../http/common.schemas.js';

/** The cached data that depends on who is a member. */
export const MEMBERSHIP_TAGS: CacheTag[] = cacheTagSchema.exclude(['Account', 'Server']).options;

/** Invalidates the caches of the workspace's current members. */
export async function announceWorkspaceChange(
  transaction: Transaction,
  workspaceId: string,
  tags: CacheTag[]
): Promise<void> {
  const memberIds = await listMemberIds(transaction.manager, workspaceId);
  transaction.emitEvent(memberIds, 'cache:invalidate', { tags });
}
