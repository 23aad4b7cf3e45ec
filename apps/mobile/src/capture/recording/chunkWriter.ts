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

/** Appends audio in blocks of one second, so a block never crosses a chunk boundary. */
export function createChunkWriter(options: ChunkWriterOptions): ChunkWriter {
  const buffer = new Uint8Array(BYTES_PER_SECOND);
  let bufferedByteCount = 0;
  let writtenByteCount = 0;
  let hasFailed = false;
  let lastAppend = Promise.resolve();

  async function appendBlock(block: Uint8Array): Promise<void> {
    // Appending after a failed write would leave a gap and misalign the chunk boundaries.
    if (hasFailed) return;
    const path = getChunkPath(options.contextId, Math.floor(writtenByteCount / CHUNK_BYTES));
    try {
      await options.fileStore.appendBytes(path, block);
    } catch (error) {
      hasFailed = true;
      options.onError(error);
      return;
    }
    writtenByteCount += block.length;
    if (writtenByteCount % CHUNK_BYTES === 0) options.onChunkComplete(writtenByteCount);
  }

  function flushBuffer(): void {
    const block = buffer.slice(0, bufferedByteCount);
    bufferedByteCount = 0;
    lastAppend = lastAppend.then(() => appendBlock(block));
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
