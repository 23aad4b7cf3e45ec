import type { FileUploader, FileUploadRequest, FileUploadResponse } from '../fileUploader';

/** Uses XMLHttpRequest because `uploadFiles` of react-native-fs hides 4xx statuses on Android. */
export const xhrFileUploader: FileUploader = { uploadFile };

function uploadFile(request: FileUploadRequest): Promise<FileUploadResponse> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();

    function failUpload(reason: string): void {
      reject(new Error(`${request.method} ${request.url} ${reason}`));
    }

    function abortUpload(): void {
      xhr.abort();
      failUpload('was aborted');
    }

    if (request.signal?.aborted) return abortUpload();
    request.signal?.addEventListener('abort', abortUpload);

    xhr.upload.onprogress = event => {
      if (event.total > 0) request.onProgress?.(event.loaded / event.total);
    };
    xhr.onerror = () => failUpload('received no response');
    xhr.ontimeout = () => failUpload('timed out');
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });

    xhr.open(request.method, request.url);
    const headers = { ...request.headers, 'Content-Type': 'application/octet-stream' };
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    // The native networking layer reads the file; its bytes never enter JavaScript.
    xhr.send({ uri: request.fileUri });
  });
}
