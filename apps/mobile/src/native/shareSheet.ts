export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** The system share sheet. Dismissing it is not an error. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}
