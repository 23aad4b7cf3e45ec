export interface FileEntry {
  name: string;
  sizeBytes: number;
}

/** App-private files that are excluded from backups. Paths are relative to the store's root. */
export interface FileStore {
  createDirectory(path: string): Promise<void>;
  /** Returns an empty array when the directory does not exist. */
  listDirectory(path: string): Promise<FileEntry[]>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns the URI that `FileUploader` accepts for `path`. */
  getUri(path: string): string;
}
