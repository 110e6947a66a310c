import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import type { DeviceBackup } from './deviceBackup';

export const DAILY_BACKUP_COUNT = 7;
export const BEFORE_RESTORE_DAY_COUNT = 30;

function isReadableDaily({ kind, overview }: DeviceBackup): boolean {
  return kind === 'daily' && overview !== undefined;
}

/** False once today has a backup, and while the data is the same as in an existing one. */
export function isDailyBackupDue(
  backups: readonly DeviceBackup[],
  fingerprint: string,
  now: Date,
): boolean {
  return !backups
    .filter(isReadableDaily)
    .some((backup) => backup.fingerprint === fingerprint || isSameDay(backup.createdAt, now));
}

/**
 * The backups to delete once a new daily one has been verified. `olderBackups` is newest first and
 * excludes the new one, so that a clock set back cannot expire it. A damaged backup is not counted.
 */
export function findExpiredBackups(
  olderBackups: readonly DeviceBackup[],
  now: Date,
): DeviceBackup[] {
  const oldestKept = olderBackups.filter(isReadableDaily)[DAILY_BACKUP_COUNT - 2];
  return olderBackups.filter(({ kind, createdAt }) =>
    kind === 'daily'
      ? oldestKept !== undefined && createdAt < oldestKept.createdAt
      : differenceInCalendarDays(now, createdAt) > BEFORE_RESTORE_DAY_COUNT,
  );
}
