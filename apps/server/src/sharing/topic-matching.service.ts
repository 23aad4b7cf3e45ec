import type { EntityManager } from 'typeorm';

import { ShareRequest, TopicShare, User, type Context } from '../database/entities/index.js';
import type { Transaction } from '../database/transaction.js';
import { containsWholeWords } from '../summarization/text/whole-words.js';

export async function listActiveTopics(
  manager: EntityManager,
  { ownerId, workspaceId }: Context
): Promise<string[]> {
  const topicShares = await manager.findBy(TopicShare, { ownerId, workspaceId, active: true });
  return [...new Set(topicShares.map(topicShare => topicShare.topic))];
}

export function matchesTopic({ topicTags }: Context, topic: string): boolean {
  return topicTags.some(tag => containsWholeWords(tag, topic));
}

/**
 * Creates a pending request for each active topic share that matches the tags of a locked, ready
 * context. A recipient who already has a request for it, in any state, gets no other.
 */
export async function createMatchingShareRequests(
  transaction: Transaction,
  context: Context
): Promise<void> {
  const { manager } = transaction;
  // The lock makes a concurrent removal of the topic share, or of a member, see the new request.
  const topicShares = await manager.find(TopicShare, {
    where: { ownerId: context.ownerId, workspaceId: context.workspaceId, active: true },
    order: { createdAt: 'ASC' },
    lock: { mode: 'pessimistic_read' },
  });
  for (const topicShare of topicShares.filter(share => matchesTopic(context, share.topic))) {
    const requestKey = { contextId: context.id, recipientId: topicShare.recipientId };
    if (!(await manager.existsBy(ShareRequest, requestKey))) {
      await manager.insert(ShareRequest, { ...requestKey, topicShareId: topicShare.id });
      await notifyOwner(transaction, context, topicShare);
    }
  }
}

async function notifyOwner(
  { manager, emitEvent }: Transaction,
  context: Context,
  { recipientId, topic }: TopicShare
): Promise<void> {
  const recipient = await manager.findOneByOrFail(User, { id: recipientId });
  emitEvent([context.ownerId], 'notification:new', {
    kind: 'approval_requested',
    workspaceId: context.workspaceId,
    contextId: context.id,
    title: `Send to ${recipient.displayName}?`,
    body: `“${context.title}” is about ${topic}. Nothing is sent until you approve it.`,
  });
}
