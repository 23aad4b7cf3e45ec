import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import { selectSessionToken, sessionRejected } from '../auth/authSlice';
import type { FileUploadRequest } from '../native/fileUploader';
import type { AppThunk } from '../state/store';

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
export function uploadFile({ path, ...request }: UploadFileOptions): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, { fileUploader, serverUrl }) => {
    const sessionToken = selectSessionToken(getState());
    if (sessionToken === null) throw new FileUploadError(401, null);

    const headers = { Authorization: `Bearer ${sessionToken}` };
    const { status, body } = await fileUploader
      .uploadFile({ ...request, url: serverUrl + path, headers })
      .catch((error: unknown) => Promise.reject(new FileUploadError('FETCH_ERROR', error)));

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
