export interface PickedDocument {
  /** A URI that `FileUploader` accepts. */
  uri: string;
  name: string;
  sizeBytes: number | null;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
