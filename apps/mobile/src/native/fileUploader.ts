export interface FileUploadRequest {
  method: 'POST' | 'PUT';
  url: string;
  headers: Record<string, string>;
  fileUri: string;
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
