import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import { selectSessionToken, sessionRejected } from '../auth/authSlice';
import type { FileUploadRequest } from '../native/fileUploader';
import type { AppThunk } from '../state/store';

/** An upload may take any time, but it is aborted after this long without progress. */
const STALL_TIMEOUT_MS = 60_000;

interface UploadFileOptions extends Omit<FileUploadRequest, 'url' | 'headers'> {
  /** Relative to the server's URL, with any query string. */
  path: string;
}

/** Has the fields of an RTK Query error, so the helpers in `errors.ts` read it. */
class FileUploadError extends Error {
  constructor(
    readonly status: FetchBaseQueryError['status'],
    readonly data: unknown
  ) {
    super(`File upload failed with status ${status}`);
  }
}

/** Streams a file from disk as the signed-in user, and resolves to the parsed response body. */
export function uploadFile(options: UploadFileOptions): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, { fileUploader, serverUrl }) => {
    const sessionToken = selectSessionToken(getState());
    if (sessionToken === null) throw new FileUploadError(401, null);

    const abortController = new AbortController();
    const abortUpload = (): void => abortController.abort();
    let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
    options.signal?.addEventListener('abort', abortUpload);

    const { status, body } = await fileUploader
      .uploadFile({
        method: options.method,
        url: serverUrl + options.path,
        headers: { Authorization: `Bearer ${sessionToken}` },
        fileUri: options.fileUri,
        signal: abortController.signal,
        onProgress(sentFraction) {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
          options.onProgress?.(sentFraction);
        },
      })
      .catch((error: unknown) => Promise.reject(new FileUploadError('FETCH_ERROR', error)))
      .finally(() => clearTimeout(stallTimer));

    if (status === 401) dispatch(sessionRejected({ sessionToken }));
    if (status < 200 || status >= 300) throw new FileUploadError(status, parseBody(body));
    return parseBody(body);
  };
}

/** A 204 has no body, and a proxy's error page is not JSON. */
function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}
