import type { Disk } from 'flydrive';
import type { EntityManager } from 'typeorm';

import { AudioChunk, type Context } from '../database/entities/index.js';

/** Offsets into the concatenated chunks; `endByte` is exclusive. */
export interface ByteRange {
  startByte: number;
  endByte: number;
}

export function getChunkKey(context: Context, chunk: AudioChunk): string {
  return `${context.audioKey}/${chunk.index}-${chunk.checksum}.pcm`;
}

export function listAudioChunks(manager: EntityManager, contextId: string): Promise<AudioChunk[]> {
  return manager.find(AudioChunk, { where: { contextId }, order: { index: 'ASC' } });
}

export function countAudioBytes(chunks: AudioChunk[]): number {
  return chunks.reduce((total, chunk) => total + chunk.byteCount, 0);
}

/** Yields the PCM of a byte range, with one chunk in memory at a time. */
export async function* readAudioRange(
  storage: Disk,
  context: Context,
  chunks: AudioChunk[],
  { startByte, endByte }: ByteRange
): AsyncGenerator<Uint8Array> {
  let chunkOffset = 0;
  for (const chunk of chunks) {
    const sliceStart = Math.max(startByte - chunkOffset, 0);
    const sliceEnd = Math.min(endByte - chunkOffset, chunk.byteCount);
    if (sliceStart < sliceEnd) {
      const bytes = await storage.getBytes(getChunkKey(context, chunk));
      if (bytes.length !== chunk.byteCount) {
        throw new Error(
          `chunkIndex ${chunk.index} has ${bytes.length} stored bytes, expected ${chunk.byteCount}`
        );
      }
      yield bytes.subarray(sliceStart, sliceEnd);
    }
    chunkOffset += chunk.byteCount;
  }
}
