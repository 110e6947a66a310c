import type { DriveDirectory } from '@/lib/cloud/cloudRecord';

/** A directory of the user's choice, reached through the system's document provider. */
export interface Drive {
  /** False where access to a picked directory ends with the process, as on iOS. */
  canRememberDirectory: boolean;
  /** Resolves to undefined on Cancel. */
  pickDirectory(): Promise<DriveDirectory | undefined>;
  /**
   * Copies the local file at `sourceUri` under its own name, and resolves to the URI of the copy.
   * Rejects unless the directory then lists a complete copy.
   */
  addFile(directoryUri: string, sourceUri: string): Promise<string>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileUri: string): Promise<void>;
}
