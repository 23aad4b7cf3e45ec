import { CHUNK_BYTES } from './audioFormat';

/** What the user can set on the Capture screen. */
export interface CaptureDetails {
  spaceId: string | null;
  /** Null leaves the decision to the server's classifier. */
  isPrivate: boolean | null;
  note: string;
}

/** `processing` keeps the audio until the context is ready; `discarded` awaits a DELETE request. */
export type UploadStage = 'recording' | 'uploading' | 'processing' | 'discarded';

/** A response that holds the upload until the user acts. */
export type UploadRejection = 'workspace_unavailable' | 'too_large' | 'refused';

/** Everything needed to upload a capture after a relaunch. It is saved before any request. */
export interface CaptureManifest {
  contextId: string;
  userId: string;
  workspaceId: string;
  startedAt: string;
  timeZone: string;
  details: CaptureDetails;
  hasUnsentDetails: boolean;
  isCreatedOnServer: boolean;
  stage: UploadStage;
  /** Bytes on disk. While `stage` is `recording`, it counts complete chunks only. */
  byteCount: number;
  sentChunkIndexes: number[];
  rejection: UploadRejection | null;
}

export function getChunkCount(manifest: CaptureManifest): number {
  return Math.ceil(manifest.byteCount / CHUNK_BYTES);
}

export function isUnsent(manifest: CaptureManifest): boolean {
  return manifest.stage === 'recording' || manifest.stage === 'uploading';
}
