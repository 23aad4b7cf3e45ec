import type { EntityManager } from 'typeorm';

import { buildPersonJson } from '../auth/person-sql.js';
import {
  buildReadableCondition,
  getOwnedContext,
  lockOwnedContext,
} from '../authorization/context-access.js';
import {
  announceContextChange,
  announceTranscriptChange,
  assertContextReady,
} from '../contexts/context-change.js';
import { Context, ShareRequest, User } from '../database/entities/index.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { ConflictError, NotFoundError } from '../http/errors.js';
import type { Page } from '../http/pagination.js';
import { lockMembership, lockWorkspaceAsMember } from '../workspaces/workspace-locks.js';
import { lockRecipient } from './recipient-lock.js';
import type { ContextShare } from './sharing.schemas.js';

const TRANSITIONS = {
  approve: { from: 'pending', to: 'approved' },
  decline: { from: 'pending', to: 'declined' },
  revoke: { from: 'approved', to: 'declined' },
} as const;

export type ShareDecision = keyof typeof TRANSITIONS;

/** Repeating a decision changes nothing, so a client can retry after a lost response. */
export function decideShareRequest(
  dependencies: Dependencies,
  userId: string,
  requestId: string,
  decision: ShareDecision
): Promise<void> {
  const { from, to } = TRANSITIONS[decision];
  return runTransaction(dependencies, async transaction => {
    const { context, request } = await lockOwnedRequest(transaction.manager, userId, requestId);
    if (request.state === to) {
      return;
    }
    if (request.state !== from) {
      const message = `share_request ${requestId} has state ${request.state}, expected ${from}`;
      throw new ConflictError('share_request_state_conflict', message);
    }
    const applyDecision = to === 'approved' ? grantAccess : denyAccess;
    await applyDecision(transaction, context, request.recipientId, dependencies.getNow());
  });
}

/** Sends one context at once. The owner's explicit choice also overrides an earlier decline. */
export function shareContext(
  dependencies: Dependencies,
  userId: string,
  contextId: string,
  recipientId: string
): Promise<void> {
  return runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    // The workspace lock keeps a transfer from locking the two memberships in the opposite order.
    const { workspaceId } = await getOwnedContext(manager, userId, contextId);
    await lockWorkspaceAsMember(manager, userId, workspaceId);
    const context = await lockOwnedContext(manager, userId, contextId);
    await lockMembership(manager, userId, context.workspaceId);
    await lockRecipient(manager, { ...context, recipientId });
    assertContextReady(context);
    if (!(await manager.existsBy(ShareRequest, { contextId, recipientId, state: 'approved' }))) {
      await grantAccess(transaction, context, recipientId, dependencies.getNow());
    }
  });
}

export async function listContextShares(
  { dataSource: { manager } }: Dependencies,
  userId: string,
  contextId: string
): Promise<Page<ContextShare>> {
  await getOwnedContext(manager, userId, contextId);
  const items = await manager.query<ContextShare[]>(
    `SELECT request.id, request.state, ${buildPersonJson('recipient')} AS recipient
     FROM share_requests request JOIN users recipient ON recipient.id = request.recipient_id
     WHERE request.context_id = $1 AND request.state <> 'declined'
     ORDER BY request.created_at, request.id`,
    [contextId]
  );
  return { items, nextCursor: null };
}

async function grantAccess(
  transaction: Transaction,
  { id: contextId, workspaceId, ownerId, title, spaceId, startedAt }: Context,
  recipientId: string,
  decidedAt: Date
): Promise<void> {
  const { manager } = transaction;
  // A second update of the row would recheck its foreign keys, and lock its topic share out of order.
  await manager.upsert(
    ShareRequest,
    {
      contextId,
      recipientId,
      state: 'approved',
      decidedAt,
      readAt: null,
      contextSpaceId: spaceId,
      contextStartedAt: startedAt,
    },
    ['contextId', 'recipientId']
  );
  await announceContextChange(transaction, contextId);
  const owner = await manager.findOneByOrFail(User, { id: ownerId });
  transaction.emitEvent([recipientId], 'notification:new', {
    kind: 'share_received',
    workspaceId,
    contextId,
    title: `${owner.displayName} shared a conversation`,
    body: title,
  });
}

async function denyAccess(
  transaction: Transaction,
  { id: contextId }: Context,
  recipientId: string,
  decidedAt: Date
): Promise<void> {
  await announceContextChange(transaction, contextId);
  await announceTranscriptChange(transaction, contextId);
  await transaction.manager.update(
    ShareRequest,
    { contextId, recipientId },
    { state: 'declined', decidedAt }
  );
}

/** Locks the context before the request, in the same order as a move or a deletion. */
async function lockOwnedRequest(
  manager: EntityManager,
  userId: string,
  requestId: string
): Promise<{ context: Context; request: ShareRequest }> {
  const context = await manager
    .createQueryBuilder(Context, 'context')
    .where('context.id = (SELECT context_id FROM share_requests WHERE id = :requestId)', {
      requestId,
    })
    .andWhere({ ownerId: userId })
    .andWhere(buildReadableCondition('context', ':userId'), { userId })
    .setLock('pessimistic_write')
    .getOne();
  const request =
    context &&
    (await manager.findOne(ShareRequest, {
      where: { id: requestId },
      lock: { mode: 'pessimistic_write' },
    }));
  if (!context || !request) {
    throw new NotFoundError('share_request', requestId);
  }
  return { context, request };
}
