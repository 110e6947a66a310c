import type { Instant } from '@/lib/model/values';

/** `temporary` is in the system's cache and loses its old files at start-up. The others persist. */
export type DirectoryName = 'documents' | 'inbox' | 'media' | 'backups' | 'temporary';

export interface FileAddress {
  directory: DirectoryName;
  fileName: string;
}

export interface FileInfo {
  fileName: string;
  byteCount: number;
  modifiedAt: Instant;
}

export type AppendChunk = (chunk: Uint8Array) => Promise<void>;

export class DiskFullError extends Error {
  constructor(options?: ErrorOptions) {
    super('The device has no free storage', options);
  }
}

/**
 * The app's own files. A `fileName` is never a path: a method given one throws. Each write goes to
 * a temporary name first, so a failed write leaves an existing file as it was and no partial file.
 * A write to a full disk rejects with `DiskFullError`.
 */
export interface FileStore {
  /** In no particular order. */
  listFiles(directory: DirectoryName): Promise<FileInfo[]>;
  getFileInfo(directory: DirectoryName, fileName: string): Promise<FileInfo | undefined>;
  readFile(directory: DirectoryName, fileName: string): Promise<Uint8Array>;
  /** Resolves to fewer than `byteCount` bytes at the end of the file. */
  readChunk(
    directory: DirectoryName,
    fileName: string,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array>;
  writeFile(directory: DirectoryName, fileName: string, bytes: Uint8Array): Promise<void>;
  /** The file appears when `produceChunks` resolves, and not at all if it rejects. */
  writeChunks(
    directory: DirectoryName,
    fileName: string,
    produceChunks: (appendChunk: AppendChunk) => Promise<void>,
  ): Promise<void>;
  /** Copies the file at a URI from a picker, a recorder, another app or `getUri`. */
  importFile(directory: DirectoryName, fileName: string, sourceUri: string): Promise<void>;
  /** Replaces an existing `destination`. */
  moveFile(source: FileAddress, destination: FileAddress): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(directory: DirectoryName, fileName: string): Promise<void>;
  /** A URI for an image view, a player or the share sheet. Never store it: it can change. */
  getUri(directory: DirectoryName, fileName: string): string;
}

export function assertPlainFileName(fileName: string): void {
  if (/^\.{0,2}$|[/\\\0]/.test(fileName)) {
    throw new Error(`fileName ${JSON.stringify(fileName)} is not a plain file name`);
  }
}
