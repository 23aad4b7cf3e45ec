import { getErrorCode, getErrorStatus } from '../../api/errors';
import type { UploadRejection } from '../manifest';
import type { ManifestStore } from '../manifestStore';

/** `retry` waits for the backoff timer; `wait` for an event, such as sign-in or Retry. */
export type StepResult = 'continue' | 'retry' | 'wait';

/** Maps a failed request to a `StepResult`. Only a deletion by the owner removes local audio. */
export async function handleUploadError(
  manifestStore: ManifestStore,
  contextId: string,
  error: unknown
): Promise<StepResult> {
  const manifest = manifestStore.getManifest(contextId);
  const status = getErrorStatus(error);
  const code = getErrorCode(error);
  if (!manifest || status === 401) return 'wait';

  const isMissing = code === 'context_not_found';
  if (code === 'context_deleted' || (isMissing && manifest.stage === 'discarded')) {
    await manifestStore.removeManifest(contextId);
    return 'continue';
  }
  if (isMissing && manifest.isCreatedOnServer) {
    // The response to create distinguishes a deletion, an ended membership and a restored database.
    await manifestStore.updateManifest(contextId, { isCreatedOnServer: false });
    return 'continue';
  }
  if (code === 'space_not_found') {
    await manifestStore.updateManifest(contextId, {
      details: { ...manifest.details, spaceId: null },
    });
    return 'continue';
  }
  if (!isRejectionStatus(status)) return 'retry';

  if (manifest.stage !== 'processing') {
    await manifestStore.updateManifest(contextId, { rejection: getRejection(error) });
  }
  return 'wait';
}

function isRejectionStatus(status: number | undefined): boolean {
  return status !== undefined && status >= 400 && status < 500 && status !== 408 && status !== 429;
}

function getRejection(error: unknown): UploadRejection {
  if (getErrorCode(error) === 'workspace_not_found') return 'workspace_unavailable';
  return getErrorStatus(error) === 413 ? 'too_large' : 'refused';
}
