import { getChunkCount, type CaptureManifest } from '../manifest';

export type UploadStep =
  | { kind: 'create' | 'send_details' | 'finish' | 'check_status' | 'delete' }
  | { kind: 'send_chunk'; chunkIndex: number };

/** Returns the next request that `manifest` needs, or null when there is nothing to send. */
export function planUploadStep(manifest: CaptureManifest): UploadStep | null {
  const { stage, isCreatedOnServer } = manifest;
  if (stage === 'discarded') return { kind: 'delete' };
  if (stage === 'processing') return { kind: isCreatedOnServer ? 'check_status' : 'create' };
  if (manifest.rejection) return null;

  const chunkIndex = findUnsentChunkIndex(manifest);
  // Edited details wait for the next chunk or Stop, so typing a note sends no requests.
  if (stage === 'recording' && chunkIndex === null) return null;
  if (!isCreatedOnServer) return { kind: 'create' };
  if (manifest.hasUnsentDetails) return { kind: 'send_details' };
  return chunkIndex === null ? { kind: 'finish' } : { kind: 'send_chunk', chunkIndex };
}

function findUnsentChunkIndex(manifest: CaptureManifest): number | null {
  for (let chunkIndex = 0; chunkIndex < getChunkCount(manifest); chunkIndex++) {
    if (!manifest.sentChunkIndexes.includes(chunkIndex)) return chunkIndex;
  }
  return null;
}
