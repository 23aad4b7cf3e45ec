import { uploadFile } from '../../api/uploadFile';
import type { AppThunk } from '../../state/store';
import { getChunkPath } from '../chunkFiles';

/** Long enough for a slow connection to drain the socket's send buffer, which reports no progress. */
export const CHUNK_IDLE_TIMEOUT_MS = 120_000;

/** Aborts a request that makes no progress, which would otherwise block the upload queue. */
export function uploadChunk(contextId: string, chunkIndex: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStore }) => {
    const abortController = new AbortController();
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    function resetIdleTimer(): void {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => abortController.abort(), CHUNK_IDLE_TIMEOUT_MS);
    }

    resetIdleTimer();
    await dispatch(
      uploadFile({
        method: 'PUT',
        path: `/contexts/${contextId}/chunks/${chunkIndex}`,
        fileUri: fileStore.getUri(getChunkPath(contextId, chunkIndex)),
        signal: abortController.signal,
        onProgress: resetIdleTimer,
      })
    ).finally(() => clearTimeout(idleTimer));
  };
}
