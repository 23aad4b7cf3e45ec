import type { FileUploader, FileUploadRequest, FileUploadResponse } from '../fileUploader';

/**
 * React Native sets no socket timeout on Android, and on iOS never settles a request whose file is
 * unreadable. The timeout restarts on progress, so a slow upload is not aborted.
 */
export const IDLE_TIMEOUT_MS = 120_000;

/** Uses XMLHttpRequest because `uploadFiles` of react-native-fs hides 4xx statuses on Android. */
export const xhrFileUploader: FileUploader = { uploadFile };

function uploadFile(request: FileUploadRequest): Promise<FileUploadResponse> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    function removeWatchers(): void {
      clearTimeout(idleTimer);
      request.signal?.removeEventListener('abort', handleAbort);
    }

    function failUpload(reason: string): void {
      removeWatchers();
      xhr.abort();
      reject(new Error(`${request.method} ${request.url} ${reason}`));
    }

    function handleAbort(): void {
      failUpload('was aborted');
    }

    function restartIdleTimer(): void {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(failUpload, IDLE_TIMEOUT_MS, `was idle for ${IDLE_TIMEOUT_MS} ms`);
    }

    if (request.signal?.aborted) return handleAbort();
    request.signal?.addEventListener('abort', handleAbort);

    xhr.upload.onprogress = event => {
      restartIdleTimer();
      if (event.total > 0) request.onProgress?.(event.loaded / event.total);
    };
    xhr.onerror = () => failUpload('received no response');
    xhr.ontimeout = () => failUpload('timed out');
    xhr.onload = () => {
      removeWatchers();
      resolve({ status: xhr.status, body: xhr.responseText });
    };

    xhr.open(request.method, request.url);
    const headers = { ...request.headers, 'Content-Type': 'application/octet-stream' };
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    restartIdleTimer();
    // The native networking layer reads the file; its bytes never enter JavaScript.
    xhr.send({ uri: request.fileUri });
  });
}
