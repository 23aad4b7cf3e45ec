import type { FindOptionsWhere } from 'typeorm';

import { lockContext } from '../contexts/context-lock.js';
import type { FailureReason } from '../contexts/context.constants.js';
import { AudioChunk, type Context } from '../database/entities/index.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { getPendingStatus } from '../uploads/upload-state.js';
import { decodeAudioQueue, summarizeQueue, transcribeQueue } from './processing.queues.js';

/** Saves a locked context that is not ready, with the status that its fields imply. */
export async function saveProgress(transaction: Transaction, context: Context): Promise<void> {
  context.status = context.failureReason ? 'failed' : getPendingStatus(context);
  await transaction.manager.save(context);
  transaction.emitEvent([context.ownerId], 'cache:invalidate', { tags: ['Contexts'] });
}

/** Enqueues the next step of a locked context, when that step's input is available. */
export async function enqueueNextStep(transaction: Transaction, context: Context): Promise<void> {
  const { id: contextId, nextChunkIndex: chunkIndex } = context;
  const options = { priority: getJobPriority(context) };
  if (context.hasTranscript) {
    await transaction.enqueueJob(summarizeQueue, { contextId }, options);
  } else if (
    chunkIndex === context.chunkCount ||
    (await transaction.manager.existsBy(AudioChunk, { contextId, index: chunkIndex }))
  ) {
    await transaction.enqueueJob(transcribeQueue, { contextId, chunkIndex }, options);
  }
}

/** Clears the failure of a locked context, and continues after its last completed step. */
export async function resumeProcessing(transaction: Transaction, context: Context): Promise<void> {
  context.failureReason = null;
  await saveProgress(transaction, context);
  await enqueueNextStep(transaction, context);
  if (context.source === 'audio_import' && context.chunkCount === null) {
    await transaction.enqueueJob(decodeAudioQueue, { contextId: context.id });
  }
}

/** Marks the context failed if it still matches `where`, the state in which the step started. */
export function failContext(
  dependencies: Dependencies,
  where: FindOptionsWhere<Context> & { id: string },
  failureReason: FailureReason
): Promise<void> {
  return runTransaction(dependencies, async transaction => {
    const context = await lockContext(transaction.manager, where);
    if (context) {
      context.failureReason = failureReason;
      await saveProgress(transaction, context);
    }
  });
}

/** A user waits for a stopped capture, so it runs first; imports run last. */
function getJobPriority(context: Context): number {
  if (context.source !== 'capture') {
    return 0;
  }
  return context.chunkCount === null ? 1 : 2;
}
