import type { ReportProgress } from '@/lib/async/progress';
import type { Commit } from '@/lib/changes/prepareCommit';
import type { Bundle } from '@/lib/model/bundle';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Media } from '@/lib/model/media';
import type { Section } from '@/lib/model/section';
import type { Settings } from '@/lib/model/settings';
import type { TrashEntry, TrashSummary } from '@/lib/model/trashEntry';
import type { Instant, LocalDate } from '@/lib/model/values';
import type { Totals } from '@/lib/totals/totals';

/** What start-up reads. It holds no items. */
export interface Overview {
  bundles: Bundle[];
  lists: List[];
  sections: Section[];
  media: Media[];
  /** Undefined before the first launch has stored them. */
  settings?: Settings;
  totalsByListId: Map<string, Totals>;
  /** When each list, its sections or its items last changed. */
  updatedAtByListId: Map<string, Instant>;
}

export interface ItemPage {
  limit: number;
  /** The last item of the previous page. */
  after?: Pick<Item, 'id' | 'order'>;
}

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} is newer than supported version ${supportedVersion}`);
  }
}

/** Recognizes SQLite's own messages for SQLITE_CORRUPT and SQLITE_NOTADB, which it never translates. */
export function isDatabaseCorruptError(error: unknown): boolean {
  return /database disk image is malformed|file is not a database/.test(String(error));
}

export interface ListRepository {
  /** Opens and migrates the store. It changes nothing in a newer or unreadable one, and rejects. */
  open(): Promise<void>;
  /** Stores all of `commits` in order or, on failure or if `reportProgress` rejects, none. */
  commit(commits: readonly Commit[], reportProgress?: ReportProgress): Promise<void>;

  loadOverview(): Promise<Overview>;
  /** The items of a list in manual order: one page, or all of them. */
  loadItems(listId: string, page?: ItemPage): Promise<Item[]>;
  /** Those of the items that exist, in no particular order. */
  loadItemsById(itemIds: readonly string[]): Promise<Item[]>;
  /** Items of any list whose search text contains `normalizedQuery`, in no particular order. */
  searchItems(normalizedQuery: string, limit: number): Promise<Item[]>;
  /** Items with a tagged date from `firstDay` on, and open items due before it, in date order. */
  loadDatedItems(firstDay: LocalDate): Promise<Item[]>;
  loadItemsWithMedia(): Promise<Item[]>;
  /** Newest first. */
  loadTrashSummaries(): Promise<TrashSummary[]>;
  loadTrashEntry(entryId: string): Promise<TrashEntry | undefined>;

  /** JSON values outside undo and backups, such as drafts and queues. */
  readValue(key: string): Promise<unknown>;
  readValues(keyPrefix: string): Promise<Map<string, unknown>>;
  /** An undefined `value` removes the key. */
  writeValue(key: string, value: unknown): Promise<void>;
}
