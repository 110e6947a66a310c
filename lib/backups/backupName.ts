import { APP_FILE_EXTENSION } from '@/lib/files/fileNames';
import type { Instant } from '@/lib/model/values';

const BACKUP_KINDS = ['daily', 'beforeRestore'] as const;
export type BackupKind = (typeof BACKUP_KINDS)[number];

/** These values are in the file name, because they are needed when the database is unreadable. */
export interface BackupName {
  kind: BackupKind;
  createdAt: Instant;
  /** Equal for two backups with no commit between them. */
  fingerprint: string;
}

const FILE_NAME_PATTERN = /^(\w+)-(\d{1,15})-([\da-f]+)\.puffling$/;

export function formatBackupName({ kind, createdAt, fingerprint }: BackupName): string {
  return `${kind}-${Date.parse(createdAt)}-${fingerprint}${APP_FILE_EXTENSION}`;
}

export function parseBackupName(fileName: string): BackupName | undefined {
  const [, kindText, timestamp, fingerprint] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  const kind = BACKUP_KINDS.find((candidate) => candidate === kindText);
  if (!kind || !fingerprint) return undefined;
  return { kind, createdAt: new Date(Number(timestamp)).toISOString(), fingerprint };
}
