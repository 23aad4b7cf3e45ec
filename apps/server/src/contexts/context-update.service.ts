import { setTimeout as sleep } from 'node:timers/promises';

import { assertSpaceInWorkspace } from '../authorization/workspace-access.js';
import { announceCitationChange } from '../citations/citation-events.js';
import { Context } from '../database/entities/index.js';
import type { Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { regenerateSummaryQueue } from '../processing/processing.queues.js';
import { reindexLabels } from '../retrieval/search-index.js';
import { syncShareRequests } from '../sharing/share-request-sync.js';
import { createMatchingShareRequests } from '../sharing/topic-matching.service.js';
import { PRIVATE_TYPES, type ConversationType } from '../summarization/conversation-types.js';
import { syncTodos } from '../todos/todo-sync.js';
import { assertContextReady, editContext } from './context-change.js';
import type { ContextChanges, ContextView } from './context.schemas.js';
import { getContext } from './context.service.js';

const SUMMARY_POLL_INTERVAL_MS = 50;
const MAX_SUMMARY_POLL_COUNT = 40;

export async function updateContext(
  dependencies: Dependencies,
  userId: string,
  contextId: string,
  changes: ContextChanges
): Promise<ContextView> {
  await editContext(dependencies, userId, contextId, (transaction, context) =>
    applyChanges(transaction, context, changes)
  );
  if (changes.type) {
    await waitForSummary(dependencies, contextId);
  }
  return getContext(dependencies, userId, contextId);
}

async function applyChanges(
  transaction: Transaction,
  context: Context,
  { title, type, spaceId, isPrivate, note, topicTags }: ContextChanges
): Promise<void> {
  const { manager } = transaction;
  const wasPrivate = context.isPrivate;
  if (type || topicTags) {
    assertContextReady(context);
  }
  if (spaceId) {
    await assertSpaceInWorkspace(manager, spaceId, context.workspaceId);
  }
  if (type && type !== context.type) {
    await changeType(transaction, context, type);
  }
  // `merge` skips undefined values.
  manager.merge(Context, context, { title, spaceId, isPrivate, note });
  context.topicTags = [...new Set(topicTags ?? context.topicTags)];
  context.isTitleEdited ||= title !== undefined;
  context.isPrivacyAuto &&= isPrivate === undefined;
  await manager.save(context);

  if (context.status === 'ready' && (title || topicTags)) {
    await reindexLabels(manager, context.id);
  }
  if (context.isPrivate !== wasPrivate) {
    await syncTodos(transaction, context.id);
  }
  if (title || type || isPrivate !== undefined) {
    await announceCitationChange(transaction, context.id);
  }
  if (spaceId !== undefined) {
    await syncShareRequests(manager, context.id);
  }
  if (topicTags) {
    await createMatchingShareRequests(transaction, context);
  }
}

async function changeType(
  transaction: Transaction,
  context: Context,
  type: ConversationType
): Promise<void> {
  await transaction.enqueueJob(regenerateSummaryQueue, {
    contextId: context.id,
    type,
  });
  context.type = type;
  context.isSummaryPending = true;
  if (context.isPrivacyAuto && PRIVATE_TYPES.includes(type)) {
    context.isPrivate = true;
  }
}

/**
 * Waits up to 2 s for the worker, so that the response usually holds the new sections. After
 * that, it reports `isSummaryPending`, and a `cache:invalidate` event follows.
 */
async function waitForSummary({ dataSource }: Dependencies, contextId: string): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_SUMMARY_POLL_COUNT; pollCount += 1) {
    if (!(await dataSource.manager.existsBy(Context, { id: contextId, isSummaryPending: true }))) {
      return;
    }
    await sleep(SUMMARY_POLL_INTERVAL_MS);
  }
}
