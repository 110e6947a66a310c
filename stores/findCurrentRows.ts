import type { ChangeSet } from '@/lib/changes/changeSet';
import type { RowFinders } from '@/lib/changes/invertChangeSet';
import { indexById } from '@/lib/collections/indexById';
import type { Item } from '@/lib/model/item';

import type { AppStore } from './appStore';

/**
 * Finds the rows of `changeSet` as they are now. It reads only those items that are not in memory,
 * so that undoing a large change holds no second copy. Call it only from a queued task.
 */
export async function findCurrentRows(store: AppStore, changeSet: ChangeSet): Promise<RowFinders> {
  const { repository } = store.services;
  const { bundles, lists, sections, media, settings, itemIndexesByListId } = store.getState();
  const itemIndexes = [...itemIndexesByListId.values()];

  function findLoadedItem(itemId: string): Item | undefined {
    return itemIndexes.find(({ itemsById }) => itemsById.has(itemId))?.itemsById.get(itemId);
  }

  const itemIds = changeSet.items?.map(({ id }) => id) ?? [];
  const storedItemsById = indexById(
    await repository.loadItemsById(itemIds.filter((id) => !findLoadedItem(id))),
  );

  // A trash entry never changes, so it is enough to know that it exists.
  const trashChangesById = indexById(changeSet.trashEntries ?? []);
  const trashSummariesById = indexById(
    trashChangesById.size > 0 ? await repository.loadTrashSummaries() : [],
  );
  function findTrashEntry(entryId: string) {
    const change = trashSummariesById.has(entryId) ? trashChangesById.get(entryId) : undefined;
    return change?.after ?? change?.before;
  }

  return {
    bundles: (id) => bundles.get(id),
    lists: (id) => lists.get(id),
    sections: (id) => sections.get(id),
    items: (id) => findLoadedItem(id) ?? storedItemsById.get(id),
    media: (id) => media.get(id),
    trashEntries: findTrashEntry,
    settings: () => settings,
  };
}
