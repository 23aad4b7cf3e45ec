import type { FileStore } from '../../native/fileStore';
import { BYTES_PER_SECOND, CHUNK_BYTES } from '../audioFormat';
import { getChunkPath } from '../chunkFiles';

interface ChunkWriterOptions {
  fileStore: FileStore;
  contextId: string;
  /** `byteCount` covers every complete chunk on disk. */
  onChunkComplete: (byteCount: number) => void;
  onError: (error: unknown) => void;
}

export interface ChunkWriter {
  write(frame: Uint8Array): void;
  /** Resolves when all buffered audio is on disk, or a write has failed. */
  close(): Promise<void>;
}

/** Cuts audio into blocks of one second, which never cross a chunk boundary, and appends them. */
export function createChunkWriter(options: ChunkWriterOptions): ChunkWriter {
  const buffer = new Uint8Array(BYTES_PER_SECOND);
  const pendingBlocks: Uint8Array[] = [];
  let bufferedByteCount = 0;
  let writtenByteCount = 0;
  let hasFailed = false;
  let lastAppend = Promise.resolve();

  /** Takes every pending block that fits in the current chunk, so a slow disk catches up. */
  async function appendPendingBlocks(): Promise<void> {
    const freeBlockCount = (CHUNK_BYTES - (writtenByteCount % CHUNK_BYTES)) / BYTES_PER_SECOND;
    const bytes = concatenateBlocks(pendingBlocks.splice(0, freeBlockCount));
    // Appending after a failed write would leave a gap and misalign the chunk boundaries.
    if (hasFailed || bytes.length === 0) return;

    const path = getChunkPath(options.contextId, Math.floor(writtenByteCount / CHUNK_BYTES));
    try {
      await options.fileStore.appendBytes(path, bytes);
    } catch (error) {
      hasFailed = true;
      options.onError(error);
      return;
    }
    writtenByteCount += bytes.length;
    if (writtenByteCount % CHUNK_BYTES === 0) options.onChunkComplete(writtenByteCount);
  }

  function flushBuffer(): void {
    pendingBlocks.push(buffer.slice(0, bufferedByteCount));
    bufferedByteCount = 0;
    lastAppend = lastAppend.then(appendPendingBlocks);
  }

  return {
    write(frame) {
      for (let offset = 0; offset < frame.length;) {
        const part = frame.subarray(offset, offset + buffer.length - bufferedByteCount);
        buffer.set(part, bufferedByteCount);
        bufferedByteCount += part.length;
        offset += part.length;
        if (bufferedByteCount === buffer.length) flushBuffer();
      }
    },
    close() {
      if (bufferedByteCount > 0) flushBuffer();
      return lastAppend;
    },
  };
}

function concatenateBlocks(blocks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(blocks.reduce((sum, block) => sum + block.length, 0));
  blocks.forEach((block, index) => bytes.set(block, index * BYTES_PER_SECOND));
  return bytes;
}
