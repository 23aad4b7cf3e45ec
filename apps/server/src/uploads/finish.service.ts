import { lockOwnedContext } from '../authorization/context-access.js';
import type { ContextView } from '../contexts/context.schemas.js';
import { getContext } from '../contexts/context.service.js';
import { AudioChunk, type Context } from '../database/entities/index.js';
import { insertRows } from '../database/insert-rows.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { ConflictError } from '../http/errors.js';
import { enqueueNextStep, resumeProcessing, saveProgress } from '../processing/progress.js';
import { listAudioChunks } from '../storage/recorded-audio.js';
import { assertNotDeleted } from './tombstones.js';
import { assertCapture, canFinishPartially, listMissingChunkIndexes } from './upload-state.js';

export async function finishContext(
  dependencies: Dependencies,
  userId: string,
  contextId: string,
  chunkCount: number
): Promise<ContextView> {
  await runTransaction(dependencies, async transaction => {
    await assertNotDeleted(transaction.manager, userId, contextId);
    const context = await lockOwnedContext(transaction.manager, userId, contextId);
    assertCapture(context);
    await setChunkCount(transaction, context, chunkCount);
  });
  return getContext(dependencies, userId, contextId);
}

/** Records the total number of chunks of a locked context. Repeating the same value has no effect. */
export async function setChunkCount(
  transaction: Transaction,
  context: Context,
  chunkCount: number
): Promise<void> {
  if (context.chunkCount === chunkCount) {
    return;
  }
  if (context.chunkCount !== null || context.hasTranscript) {
    const message = `chunkCount ${chunkCount} differs from the finished context's ${context.chunkCount}`;
    throw new ConflictError('chunk_count_conflict', message);
  }
  const lastChunk = (await listAudioChunks(transaction.manager, context.id)).at(-1);
  if (lastChunk && lastChunk.index >= chunkCount) {
    const message = `chunkCount ${chunkCount} would drop the received chunkIndex ${lastChunk.index}`;
    throw new ConflictError('chunk_count_conflict', message);
  }

  context.chunkCount = chunkCount;
  if (context.status === 'failed') {
    // A failure during the capture gets one more attempt before the user sees it.
    await resumeProcessing(transaction, context);
    return;
  }
  await saveProgress(transaction, context);
  if (context.nextChunkIndex === chunkCount) {
    await enqueueNextStep(transaction, context);
  }
}

export async function finishContextPartially(
  dependencies: Dependencies,
  userId: string,
  contextId: string
): Promise<ContextView> {
  await runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    const context = await lockOwnedContext(manager, userId, contextId);
    if (!canFinishPartially(context, dependencies.getNow())) {
      const message = `context ${contextId} needs an incomplete upload whose last chunk is 24 h old`;
      throw new ConflictError('partial_finish_unavailable', message);
    }
    const chunks = await listAudioChunks(manager, contextId);
    context.chunkCount = Math.max(...chunks.map(chunk => chunk.index)) + 1;
    const emptyChunks = listMissingChunkIndexes(context, chunks).map(index => ({
      contextId,
      index,
      byteCount: 0,
      checksum: '',
    }));
    await insertRows(manager, AudioChunk, emptyChunks);
    context.receivedChunkCount = context.chunkCount;
    await resumeProcessing(transaction, context);
  });
  return getContext(dependencies, userId, contextId);
}
