import { IsNull } from 'typeorm';

import { buildPersonJson } from '../auth/person-sql.js';
import { getReadableContext } from '../authorization/context-access.js';
import { assertMemberWhenEmpty, buildMemberCondition } from '../authorization/workspace-access.js';
import type { ContextListItem } from '../contexts/context.schemas.js';
import { CONTEXT_LIST_ITEM_COLUMNS } from '../contexts/context.service.js';
import { ShareRequest } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import { createPage, type Page, type WorkspacePageQuery } from '../http/pagination.js';
import type { Approval, InboxItem, SharingCounts } from './sharing.schemas.js';

/** The columns of a context beside those of its share request. */
type RequestRow<Item> = ContextListItem & Omit<Item, 'id' | 'context'> & { requestId: string };

// In both conditions, $1 is the user's id and $2 the workspace's id.
const SHARED_BY_USER = 'share.owner_id = $1 AND share.workspace_id = $2';
const SENT_TO_USER = `request.recipient_id = $1 AND context.workspace_id = $2 AND request.state = 'approved'`;

/** Reads at most one page of each topic share's requests, however many are pending. */
export async function listApprovals(
  { dataSource }: Dependencies,
  userId: string,
  { workspaceId, before, limit }: WorkspacePageQuery
): Promise<Page<Approval>> {
  const rows = await dataSource.query<RequestRow<Approval>[]>(
    `SELECT ${CONTEXT_LIST_ITEM_COLUMNS}, page.id AS "requestId", page.topic,
       page.created_at AS "createdAt", ${buildPersonJson('recipient')} AS recipient
     FROM (
       SELECT request.*, share.topic
       FROM topic_shares share
       CROSS JOIN LATERAL (
         SELECT * FROM share_requests
         WHERE topic_share_id = share.id AND state = 'pending'
           AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
         ORDER BY created_at DESC, id DESC
         LIMIT $5
       ) request
       WHERE ${SHARED_BY_USER} AND ${buildMemberCondition('$2', '$1')}
       ORDER BY request.created_at DESC, request.id DESC
       LIMIT $5
     ) page
     JOIN contexts context ON context.id = page.context_id
     JOIN users recipient ON recipient.id = page.recipient_id
     ORDER BY page.created_at DESC, page.id DESC`,
    [userId, workspaceId, before?.timestamp, before?.id, limit + 1]
  );
  await assertMemberWhenEmpty(dataSource.manager, userId, workspaceId, rows);
  const approvals = rows.map(({ requestId, topic, recipient, createdAt, ...context }) => ({
    id: requestId,
    topic,
    recipient,
    createdAt,
    context,
  }));
  return createPage(approvals, limit, ({ createdAt, id }) => ({ timestamp: createdAt, id }));
}

export async function listInbox(
  { dataSource }: Dependencies,
  userId: string,
  { workspaceId, before, limit }: WorkspacePageQuery
): Promise<Page<InboxItem>> {
  const rows = await dataSource.query<RequestRow<InboxItem>[]>(
    `SELECT ${CONTEXT_LIST_ITEM_COLUMNS}, request.id AS "requestId", share.topic,
       request.decided_at AS "sharedAt", request.read_at IS NOT NULL AS "isRead",
       ${buildPersonJson('sender')} AS sender
     FROM share_requests request
     JOIN contexts context ON context.id = request.context_id
     JOIN users sender ON sender.id = context.owner_id
     LEFT JOIN topic_shares share ON share.id = request.topic_share_id
     WHERE ${SENT_TO_USER} AND ${buildMemberCondition('$2', '$1')}
       AND ($3::timestamptz IS NULL OR (request.decided_at, request.id) < ($3, $4))
     ORDER BY request.decided_at DESC, request.id DESC
     LIMIT $5`,
    [userId, workspaceId, before?.timestamp, before?.id, limit + 1]
  );
  await assertMemberWhenEmpty(dataSource.manager, userId, workspaceId, rows);
  const items = rows.map(({ requestId, topic, sender, sharedAt, isRead, ...context }) => ({
    id: requestId,
    topic,
    sender,
    sharedAt,
    isRead,
    context,
  }));
  return createPage(items, limit, ({ sharedAt, id }) => ({ timestamp: sharedAt, id }));
}

export async function getSharingCounts(
  { dataSource }: Dependencies,
  userId: string,
  workspaceId: string
): Promise<SharingCounts> {
  const [counts] = await dataSource.query<SharingCounts[]>(
    `SELECT
       (SELECT count(*)::integer FROM (
         SELECT FROM share_requests request
         JOIN topic_shares share ON share.id = request.topic_share_id
         WHERE ${SHARED_BY_USER} AND request.state = 'pending' LIMIT 100
       ) pending) AS "pendingCount",
       (SELECT count(*)::integer FROM (
         SELECT FROM share_requests request
         JOIN contexts context ON context.id = request.context_id
         WHERE ${SENT_TO_USER} AND request.read_at IS NULL LIMIT 100
       ) unread) AS "unreadCount"
     WHERE ${buildMemberCondition('$2', '$1')}`,
    [userId, workspaceId]
  );
  if (!counts) {
    throw new NotFoundError('workspace', workspaceId);
  }
  return counts;
}

/** Clears the context's unread mark in the user's inbox, if it has one. */
export async function markContextRead(
  { dataSource: { manager }, realtime, getNow }: Dependencies,
  userId: string,
  contextId: string
): Promise<void> {
  await getReadableContext(manager, userId, contextId);
  const unreadRequest = { contextId, recipientId: userId, readAt: IsNull() };
  const { affected } = await manager.update(ShareRequest, unreadRequest, { readAt: getNow() });
  if (affected) {
    realtime.emitEvent([userId], 'cache:invalidate', { tags: ['Sharing'] });
  }
}
