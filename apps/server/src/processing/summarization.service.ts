import { isWorkspaceMember } from '../authorization/workspace-access.js';
import { announceContextChange, announceTranscriptChange } from '../contexts/context-change.js';
import { lockContext } from '../contexts/context-lock.js';
import { Context, Point, Speaker } from '../database/entities/index.js';
import { insertRows } from '../database/insert-rows.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import type { WorkerDependencies } from '../jobs/job.js';
import { indexContext } from '../retrieval/search-index.js';
import {
  createMatchingShareRequests,
  listActiveTopics,
} from '../sharing/topic-matching.service.js';
import { identifySpeakers, loadSpeakerEvidence } from '../speakers/speaker-identification.js';
import type { Summary } from '../summarization/summarization.types.js';
import { syncTodos } from '../todos/todo-sync.js';
import type { ContextPayload } from './processing.queues.js';
import { loadTranscript, toSummaryInput, type StoredTranscript } from './summary-input.js';
import { toPointRows } from './summary-points.js';

const NO_SPEECH_SUMMARY: Summary = {
  type: 'other',
  mayBePrivate: true,
  title: 'No speech heard',
  topicTags: [],
  points: [],
  decisions: [],
  commitments: [],
};

/** Identifies the speakers, summarizes the transcript, and stores the result in one transaction. */
export async function summarizeContext(
  dependencies: Omit<WorkerDependencies, 'transcriber'>,
  { contextId }: ContextPayload
): Promise<void> {
  const { manager } = dependencies.dataSource;
  const expectedState = { id: contextId, status: 'processing' } as const;
  const context = await manager.findOneBy(Context, expectedState);
  if (!context) {
    return;
  }

  const transcript = await loadTranscript(manager, contextId);
  transcript.speakers = identifySpeakers(transcript, await loadSpeakerEvidence(manager, context));
  const summary =
    transcript.segments.length === 0
      ? NO_SPEECH_SUMMARY
      : await dependencies.summarizer.summarizeConversation({
          ...toSummaryInput(context, transcript),
          candidateTopics: await listActiveTopics(manager, context),
        });

  await runTransaction(dependencies, async transaction => {
    const lockedContext = await lockContext(transaction.manager, expectedState);
    if (lockedContext) {
      lockedContext.readyAt = dependencies.getNow();
      await storeSummary(transaction, lockedContext, transcript, summary);
      await publishReadyContext(transaction, lockedContext);
    }
  });
}

async function storeSummary(
  { manager }: Transaction,
  context: Context,
  transcript: StoredTranscript,
  summary: Summary
): Promise<void> {
  const { speakers } = transcript;
  for (const { id, name, nameSourceUserId, userId } of speakers) {
    await manager.update(Speaker, id, { name, nameSourceUserId, userId });
  }
  await insertRows(manager, Point, toPointRows(context.id, summary, transcript));

  context.status = 'ready';
  context.type = summary.type;
  context.topicTags = summary.topicTags;
  context.needsSpeakerConfirmation =
    speakers.length > 0 && !speakers.some(speaker => speaker.userId === context.ownerId);
  if (!context.isTitleEdited) {
    context.title = summary.title;
  }
  if (context.isPrivacyAuto) {
    context.isPrivate = summary.mayBePrivate;
  }
  await manager.save(context);
}

async function publishReadyContext(transaction: Transaction, context: Context): Promise<void> {
  const { id: contextId, ownerId, workspaceId } = context;
  await syncTodos(transaction, contextId);
  await indexContext(transaction.manager, contextId);
  await createMatchingShareRequests(transaction, context);
  await announceContextChange(transaction, contextId);
  await announceTranscriptChange(transaction, contextId);
  if (await isWorkspaceMember(transaction.manager, ownerId, workspaceId)) {
    transaction.emitEvent([ownerId], 'notification:new', {
      kind: 'context_ready',
      workspaceId,
      contextId,
      title: 'Your write-up is ready',
      body: context.title,
    });
  }
}
