import type { ContextStatus } from '../contexts/context.constants.js';
import type { AudioChunk, Context } from '../database/entities/index.js';
import { ConflictError } from '../http/errors.js';

const PARTIAL_FINISH_DELAY_MS = 24 * 3_600_000;

/** The server writes the chunks of an import itself. */
export function assertCapture(context: Context): void {
  if (context.source !== 'capture') {
    const message = `context ${context.id} has source ${context.source}, expected capture`;
    throw new ConflictError('not_a_capture', message);
  }
}

export function isUploadComplete(context: Context): boolean {
  return context.hasTranscript || context.receivedChunkCount === context.chunkCount;
}

/** Returns the status of a context that is neither ready nor failed. */
export function getPendingStatus(context: Context): ContextStatus {
  if (context.source !== 'capture' || isUploadComplete(context)) {
    return 'processing';
  }
  return context.chunkCount === null ? 'recording' : 'uploading';
}

export function listMissingChunkIndexes(context: Context, chunks: AudioChunk[]): number[] {
  if (isUploadComplete(context)) {
    return [];
  }
  const receivedIndexes = new Set(chunks.map(chunk => chunk.index));
  const expectedIndexes = Array.from({ length: context.chunkCount ?? 0 }, (_, index) => index);
  return expectedIndexes.filter(index => !receivedIndexes.has(index));
}

export function canFinishPartially(context: Context, now: Date): boolean {
  return (
    context.source === 'capture' &&
    !isUploadComplete(context) &&
    context.receivedChunkCount > 0 &&
    now.getTime() - context.lastUploadAt.getTime() >= PARTIAL_FINISH_DELAY_MS
  );
}
