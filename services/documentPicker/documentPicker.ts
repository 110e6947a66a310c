export interface PickedFile {
  /** The name that the file has outside the app. It may be anything, so never use it as a path. */
  name: string;
  /** For `FileStore.importFile`. */
  uri: string;
  byteCount?: number;
}

export interface DocumentPicker {
  /** Offers every file unless `mimeTypes` is given. Resolves to no files on Cancel. */
  pickFiles(options?: { mimeTypes?: readonly string[] }): Promise<PickedFile[]>;
}
