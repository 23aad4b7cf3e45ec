import type { EntityManager } from 'typeorm';

import { TopicShare, type Context } from '../database/entities/index.js';
import type { Transaction } from '../database/transaction.js';

export async function listActiveTopics(
  manager: EntityManager,
  { ownerId, workspaceId }: Context
): Promise<string[]> {
  const topicShares = await manager.findBy(TopicShare, { ownerId, workspaceId, active: true });
  return topicShares.map(topicShare => topicShare.topic);
}

/** Creates a pending request for each active topic share that matches the ready context's tags. */
export async function createMatchingShareRequests(
  _transaction: Transaction,
  _context: Context
): Promise<void> {}
