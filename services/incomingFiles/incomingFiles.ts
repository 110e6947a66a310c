/** A file that another app sent, or text that it shared without a file. */
export type IncomingFile = { name: string; uri: string } | { text: string };

export interface IncomingFileListener {
  /** The URIs stay valid only until the returned promise settles. */
  onFiles(files: readonly IncomingFile[]): Promise<unknown>;
  onError(error: unknown): void;
}

export interface IncomingFiles {
  /** Reports the files that launched the app, and each later delivery. */
  subscribe(listener: IncomingFileListener): () => void;
}
