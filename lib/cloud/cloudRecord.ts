import type { List } from '@/lib/model/list';
import type { Instant } from '@/lib/model/values';

export interface DriveDirectory {
  uri: string;
  /** Undefined for a drive whose URIs are opaque. */
  name?: string;
}

export interface SavedCopy {
  /** The list's update time when it was exported. */
  updatedAt?: Instant;
  /** The list's file in the drive directory, which the next copy replaces. */
  fileUri?: string;
}

/** What is known to have left this device. Backups do not contain it. */
export interface CloudRecord {
  directory?: DriveDirectory;
  copiesByListId: Readonly<Record<string, SavedCopy | undefined>>;
  listsSavedAt?: Instant;
  fullBackupSavedAt?: Instant;
}

export const EMPTY_CLOUD_RECORD: CloudRecord = { copiesByListId: {} };

interface ListState {
  lists: ReadonlyMap<string, List>;
  updatedAtByListId: ReadonlyMap<string, Instant>;
}

/** Update times are compared for equality and not for order, because the clock can be set back. */
export function findPendingLists(
  { lists, updatedAtByListId }: ListState,
  { copiesByListId }: CloudRecord,
): List[] {
  return [...lists.values()].filter(({ id }) => {
    const copy = copiesByListId[id];
    return !copy || copy.updatedAt !== updatedAtByListId.get(id);
  });
}

export function getLastCopyTime(record: CloudRecord): Instant | undefined {
  return [record.listsSavedAt, record.fullBackupSavedAt].filter(Boolean).sort().at(-1);
}
