import { getDurationMs } from '../audioFormat';
import { getChunkCount, type CaptureManifest, type UploadRejection } from '../manifest';

export const PENDING_UPLOAD_TITLE = 'New conversation';

const REJECTION_TEXTS: Record<UploadRejection, string> = {
  workspace_unavailable: 'You’re no longer in its workspace',
  too_large: 'Too large to send',
  refused: 'Upload refused',
};

interface UploadStatus {
  status: 'recording' | 'waiting' | 'uploading' | 'rejected' | 'workspace_unavailable';
  statusText: string;
  /** From 0 to 1 while `status` is `uploading`. */
  progress: number | null;
}

/** A capture whose audio the server does not have in full. The server may not know it at all. */
export interface PendingUpload extends UploadStatus {
  contextId: string;
  workspaceId: string;
  spaceId: string | null;
  startedAt: string;
  timeZone: string;
  durationSec: number;
}

export function describePendingUpload(
  manifest: CaptureManifest,
  isServerReachable: boolean
): PendingUpload {
  const { contextId, workspaceId, startedAt, timeZone } = manifest;
  return {
    contextId,
    workspaceId,
    spaceId: manifest.details.spaceId,
    startedAt,
    timeZone,
    durationSec: Math.round(getDurationMs(manifest.byteCount) / 1000),
    ...describeStatus(manifest, isServerReachable),
  };
}

function describeStatus(manifest: CaptureManifest, isServerReachable: boolean): UploadStatus {
  const { stage, rejection } = manifest;
  if (stage === 'recording') {
    return { status: 'recording', statusText: 'Recording…', progress: null };
  }
  if (rejection) {
    const status = rejection === 'workspace_unavailable' ? rejection : 'rejected';
    return { status, statusText: REJECTION_TEXTS[rejection], progress: null };
  }
  if (!isServerReachable) {
    return { status: 'waiting', statusText: 'Waiting for connection', progress: null };
  }
  const chunkCount = getChunkCount(manifest);
  const sentCount = manifest.sentChunkIndexes.length;
  const statusText = `Uploading ${Math.min(sentCount + 1, chunkCount)} of ${chunkCount}`;
  return { status: 'uploading', statusText, progress: sentCount / chunkCount };
}
