import type { BackupName } from './backupName';

export interface BackupOverview {
  listCount: number;
  itemCount: number;
  /** The attachments whose files must stay in the media directory. */
  mediaIds: readonly string[];
}

/** A file in the backups directory. */
export interface DeviceBackup extends BackupName {
  fileName: string;
  byteCount: number;
  /** Undefined if the file is damaged or from a newer version. */
  overview?: BackupOverview;
}
