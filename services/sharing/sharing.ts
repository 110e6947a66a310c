export interface OutgoingFile {
  /** From `FileStore.getUri`. */
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  /** Resolves when the share sheet closes. The system does not say whether the file was sent. */
  shareFile(file: OutgoingFile): Promise<void>;
}
