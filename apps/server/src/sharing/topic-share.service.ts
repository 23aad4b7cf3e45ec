import type { EntityManager } from 'typeorm';

import { buildPersonJson } from '../auth/person-sql.js';
import { assertMemberWhenEmpty, buildMemberCondition } from '../authorization/workspace-access.js';
import { Context, ShareRequest, TopicShare, User } from '../database/entities/index.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import { createPage, type Page, type WorkspacePageQuery } from '../http/pagination.js';
import { normalizeWords } from '../summarization/text/whole-words.js';
import { lockWorkspaceAsMember } from '../workspaces/workspace-locks.js';
import { lockRecipient } from './recipient-lock.js';
import type { NewTopicShare, TopicShareView } from './sharing.schemas.js';
import { matchesTopic } from './topic-matching.service.js';

export async function listTopicShares(
  { dataSource }: Dependencies,
  userId: string,
  { workspaceId, before, limit }: WorkspacePageQuery
): Promise<Page<TopicShareView>> {
  const rows = await dataSource.query<TopicShareView[]>(
    `SELECT share.id, share.workspace_id AS "workspaceId", share.topic, share.active,
       share.created_at AS "createdAt", ${buildPersonJson('recipient')} AS recipient
     FROM topic_shares share JOIN users recipient ON recipient.id = share.recipient_id
     WHERE share.owner_id = $1 AND share.workspace_id = $2 AND ${buildMemberCondition('$2', '$1')}
       AND ($3::timestamptz IS NULL OR (share.created_at, share.id) < ($3, $4))
     ORDER BY share.created_at DESC, share.id DESC
     LIMIT $5`,
    [userId, workspaceId, before?.timestamp, before?.id, limit + 1]
  );
  await assertMemberWhenEmpty(dataSource.manager, userId, workspaceId, rows);
  return createPage(rows, limit, row => ({ timestamp: row.createdAt, id: row.id }));
}

/** Sharing a topic again with the same recipient activates the existing topic share. */
export function createTopicShare(
  dependencies: Dependencies,
  ownerId: string,
  { workspaceId, recipientId, topic }: NewTopicShare
): Promise<TopicShareView> {
  const shareKey = { ownerId, workspaceId, recipientId, normalizedTopic: normalizeWords(topic) };
  return runTransaction(dependencies, async ({ manager, emitEvent }) => {
    await lockWorkspaceAsMember(manager, ownerId, workspaceId);
    await lockRecipient(manager, shareKey);
    await manager.upsert(TopicShare, { ...shareKey, topic, active: true }, Object.keys(shareKey));
    emitEvent([ownerId], 'cache:invalidate', { tags: ['Sharing'] });
    return {
      ...(await manager.findOneByOrFail(TopicShare, shareKey)),
      recipient: await manager.findOneByOrFail(User, { id: recipientId }),
    };
  });
}

export function updateTopicShare(
  dependencies: Dependencies,
  userId: string,
  topicShareId: string,
  active: boolean
): Promise<void> {
  return runTransaction(dependencies, async ({ manager, emitEvent }) => {
    await lockOwnedTopicShare(manager, userId, topicShareId);
    await manager.update(TopicShare, topicShareId, { active });
    emitEvent([userId], 'cache:invalidate', { tags: ['Sharing'] });
  });
}

/** Approved requests stay. A pending one stays only if another topic share also matches it. */
export function deleteTopicShare(
  dependencies: Dependencies,
  userId: string,
  topicShareId: string
): Promise<void> {
  return runTransaction(dependencies, async ({ manager, emitEvent }) => {
    await lockOwnedTopicShare(manager, userId, topicShareId);
    const pendingRequests = await manager.find(ShareRequest, {
      where: { topicShareId, state: 'pending' },
      lock: { mode: 'pessimistic_write' },
    });
    await manager.delete(TopicShare, topicShareId);
    for (const request of pendingRequests) {
      await reassignOrCancelRequest(manager, request);
    }
    emitEvent([userId], 'cache:invalidate', { tags: ['Sharing'] });
  });
}

async function reassignOrCancelRequest(
  manager: EntityManager,
  { id, contextId, recipientId }: ShareRequest
): Promise<void> {
  const context = await manager.findOneByOrFail(Context, { id: contextId });
  const { ownerId, workspaceId } = context;
  const shares = await manager.findBy(TopicShare, {
    ownerId,
    workspaceId,
    recipientId,
    active: true,
  });
  const matchingShare = shares.find(share => matchesTopic(context, share.topic));
  if (matchingShare) {
    await manager.update(ShareRequest, id, { topicShareId: matchingShare.id });
  } else {
    await manager.delete(ShareRequest, id);
  }
}

/** A topic share ends with its owner's membership, so ownership implies membership. */
async function lockOwnedTopicShare(
  manager: EntityManager,
  ownerId: string,
  id: string
): Promise<void> {
  const topicShare = await manager.findOne(TopicShare, {
    where: { id, ownerId },
    lock: { mode: 'pessimistic_write' },
  });
  if (!topicShare) {
    throw new NotFoundError('topic_share', id);
  }
}
