import type { FileStore } from '../native/fileStore';
import { BYTES_PER_SAMPLE, CHUNK_BYTES } from './audioFormat';

export function getCaptureDirectory(contextId: string): string {
  return `captures/${contextId}`;
}

export function getChunkPath(contextId: string, chunkIndex: number): string {
  return `${getCaptureDirectory(contextId)}/${chunkIndex}.pcm`;
}

/** Pads a sample that a crash or a full disk cut in half, and returns the byte count on disk. */
export async function finalizeChunkFiles(fileStore: FileStore, contextId: string): Promise<number> {
  const files = await fileStore.listDirectory(getCaptureDirectory(contextId));
  const byteCount = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  if (byteCount % BYTES_PER_SAMPLE === 0) return byteCount;

  const lastChunkPath = getChunkPath(contextId, Math.floor(byteCount / CHUNK_BYTES));
  await fileStore.appendBytes(lastChunkPath, new Uint8Array(1));
  return byteCount + 1;
}
