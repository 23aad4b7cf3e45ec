export interface FileUploadRequest {
  method: 'POST' | 'PUT';
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  /** React Native sets no timeout, so the caller aborts an upload that makes no progress. */
  signal?: AbortSignal;
  onProgress?: (sentFraction: number) => void;
}

export interface FileUploadResponse {
  status: number;
  body: string;
}

export interface FileUploader {
  /** Sends the file as `application/octet-stream`. Rejects only when no response arrives. */
  uploadFile(request: FileUploadRequest): Promise<FileUploadResponse>;
}
