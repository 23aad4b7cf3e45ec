import type { FileUploader } from '../../src/native/fileUploader';
import { readBrowserFile } from './browserFileStore';

export const browserFileUploader: FileUploader = {
  async uploadFile({ method, url, headers, fileUri, signal, onProgress }) {
    const response = await fetch(url, {
      method,
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      body: await readBrowserFile(fileUri),
      signal,
    });
    onProgress?.(1);
    return { status: response.status, body: await response.text() };
  },
};
