import { hash } from 'node:crypto';

import { getOwnedContext } from '../authorization/context-access.js';
import { lockContext } from '../contexts/context-lock.js';
import { AudioChunk, type Context } from '../database/entities/index.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { BadRequestError, ConflictError } from '../http/errors.js';
import { enqueueNextStep, saveProgress } from '../processing/progress.js';
import { countAudioBytes, getChunkKey, listAudioChunks } from '../storage/recorded-audio.js';
import { deleteAudioQueue } from '../storage/storage.queues.js';
import { BYTES_PER_MS, BYTES_PER_SAMPLE } from '../transcription/audio-format.js';
import { assertNotDeleted, ContextDeletedError } from './tombstones.js';
import { assertCapture, isUploadComplete } from './upload-state.js';

export async function uploadChunk(
  dependencies: Dependencies,
  userId: string,
  contextId: string,
  chunkIndex: number,
  body: unknown
): Promise<void> {
  const { manager } = dependencies.dataSource;
  await assertNotDeleted(manager, userId, contextId);
  const context = await getOwnedContext(manager, userId, contextId);
  assertCapture(context);
  assertPcm(body);
  await storeChunk(dependencies, context, chunkIndex, body);
}

/** Writes the audio object before its row, so that every row has its audio. */
export async function storeChunk(
  dependencies: Dependencies,
  context: Context,
  index: number,
  pcm: Buffer
): Promise<void> {
  const { id: contextId, audioKey } = context;
  const chunk = { contextId, index, byteCount: pcm.length, checksum: hash('sha256', pcm) };
  if (!(await isNewChunk(dependencies.dataSource, context, chunk))) {
    return;
  }
  await dependencies.storage.put(getChunkKey(context, chunk), pcm);

  const isDeleted = await runTransaction(dependencies, async transaction => {
    const lockedContext = await lockContext(transaction.manager, { id: contextId, audioKey });
    if (!lockedContext) {
      await transaction.enqueueJob(deleteAudioQueue, { audioKey });
    } else if (await isNewChunk(transaction, lockedContext, chunk)) {
      lockedContext.lastUploadAt = dependencies.getNow();
      await insertChunk(transaction, lockedContext, chunk);
    }
    return !lockedContext;
  });
  if (isDeleted) {
    throw new ContextDeletedError(contextId);
  }
}

function assertPcm(body: unknown): asserts body is Buffer {
  if (!Buffer.isBuffer(body) || body.length === 0) {
    throw new BadRequestError('invalid_chunk', 'body must be non-empty application/octet-stream');
  }
  if (body.length % BYTES_PER_SAMPLE !== 0) {
    const message = `body length ${body.length} is not a whole number of 16-bit samples`;
    throw new BadRequestError('invalid_chunk', message);
  }
}

/** Returns false for a repeated upload, and throws when the context cannot accept the chunk. */
async function isNewChunk(
  { manager }: Pick<Transaction, 'manager'>,
  context: Context,
  { contextId, index, checksum }: AudioChunk
): Promise<boolean> {
  const storedChunk = await manager.findOneBy(AudioChunk, { contextId, index });
  if (storedChunk?.checksum === checksum) {
    return false;
  }
  if (storedChunk) {
    throw new ConflictError('chunk_conflict', `chunkIndex ${index} already holds different audio`);
  }
  if (isUploadComplete(context) || index >= (context.chunkCount ?? Infinity)) {
    const message = `chunkIndex ${index} is not missing from a context finished with chunkCount ${context.chunkCount}`;
    throw new ConflictError('chunk_conflict', message);
  }
  return true;
}

async function insertChunk(
  transaction: Transaction,
  context: Context,
  chunk: AudioChunk
): Promise<void> {
  await transaction.manager.insert(AudioChunk, chunk);
  const chunks = await listAudioChunks(transaction.manager, context.id);
  context.receivedChunkCount = chunks.length;
  context.durationSec = Math.round(countAudioBytes(chunks) / BYTES_PER_MS / 1000);
  await saveProgress(transaction, context);
  if (chunk.index === context.nextChunkIndex) {
    await enqueueNextStep(transaction, context);
  }
}
