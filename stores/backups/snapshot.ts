import type { BackupSource } from '@/lib/archive/writeArchive';
import type { ChangeSet, RowChange } from '@/lib/changes/changeSet';
import { splitIntoBatches } from '@/lib/collections/splitIntoBatches';
import type { ExportSource } from '@/lib/files/exportSource';
import type { Item } from '@/lib/model/item';
import { LISTS_TAB_OWNER_ID } from '@/lib/model/section';
import type { TrashEntry } from '@/lib/model/trashEntry';

import type { AppStore } from '../appStore';
import { createExportSource } from '../exportSource';

const CHANGED_ITEM_PAGE_SIZE = 200;

/** `embedded` puts the bytes of every attachment in the archive. `linked` only names used ones. */
export type MediaMode = 'embedded' | 'linked';

export interface Snapshot {
  source: ExportSource;
  backup: BackupSource;
}

/** The rows that commits have changed since the snapshot, as they were. Undefined if inserted. */
type Originals<Row> = Map<string, Row | undefined>;

/**
 * Runs `task` on the data as it is now, while commits go on. It is copy-on-write: items are read
 * from the database page by page, and one that has changed since is taken from its first change.
 */
export async function withSnapshot(
  store: AppStore,
  mediaMode: MediaMode,
  task: (snapshot: Snapshot) => Promise<void>,
): Promise<void> {
  const originalItems: Originals<Item> = new Map();
  const originalEntries: Originals<TrashEntry> = new Map();
  function handleCommit({ items, trashEntries }: ChangeSet) {
    recordOriginals(originalItems, items);
    recordOriginals(originalEntries, trashEntries);
  }

  try {
    const { source, backup } = await store.enqueue(() => {
      store.commitListeners.add(handleCommit);
      return captureOverview(store, mediaMode);
    });
    const loadTrashEntry = (entryId: string) =>
      store.enqueue(
        async () =>
          originalEntries.get(entryId) ?? store.services.repository.loadTrashEntry(entryId),
      );
    await task({
      source: { ...source, readItemPages: createPageReader(store, source, originalItems) },
      backup: { ...backup, loadTrashEntry },
    });
  } finally {
    store.commitListeners.delete(handleCommit);
  }
}

function recordOriginals<Row>(originals: Originals<Row>, changes: readonly RowChange<Row>[] = []) {
  for (const { id, before } of changes) {
    if (!originals.has(id)) originals.set(id, before);
  }
}

async function captureOverview(store: AppStore, mediaMode: MediaMode) {
  const { repository } = store.services;
  const { bundles, lists, sections, media, settings } = store.getState();
  const trashSummaries = await repository.loadTrashSummaries();
  const source = await createExportSource(store, {
    bundles: [...bundles.values()],
    lists: [...lists.values()],
    media: mediaMode === 'embedded' ? [...media.values()] : [],
  });

  const mediaOwners = [...(await repository.loadItemsWithMedia()), ...trashSummaries];
  const linkedIds = new Set(mediaOwners.flatMap(({ mediaIds }) => mediaIds));
  for (const attachment of source.attachments) linkedIds.delete(attachment.media.id);

  const backup = {
    settings,
    listsTabSections: [...sections.values()].filter(
      ({ ownerId }) => ownerId === LISTS_TAB_OWNER_ID,
    ),
    trashEntryIds: trashSummaries.map(({ id }) => id),
    linkedMedia: [...media.values()].filter(({ id }) => linkedIds.has(id)),
  };
  return { source, backup };
}

/** Changed items come last, out of manual order. The archive's reader sorts them. */
function createPageReader(
  store: AppStore,
  source: ExportSource,
  originalItems: Originals<Item>,
): ExportSource['readItemPages'] {
  return async (listId, onPage) => {
    const passedIds = new Set<string>();
    await source.readItemPages(listId, async (page) => {
      // The queue waits for a commit that `page` already shows but that is not yet recorded.
      const items = await store.enqueue(async () =>
        page.filter(({ id }) => !originalItems.has(id)),
      );
      for (const { id } of items) passedIds.add(id);
      if (items.length > 0) await onPage(items);
    });

    // The same holds for a deletion that left the last page empty.
    const changedItems = await store.enqueue(async () =>
      [...originalItems.values()].flatMap((item) =>
        item?.listId === listId && !passedIds.has(item.id) ? item : [],
      ),
    );
    for (const items of splitIntoBatches(changedItems, CHANGED_ITEM_PAGE_SIZE)) await onPage(items);
  };
}
