import { useMemo, useState } from 'react';

import { useAppState } from '@/contexts/StoreContext';
import { useStoredItems } from '@/hooks/useStoredItems';
import type { ListContents } from '@/lib/files/listContents';
import { findDuplicateItemIds } from '@/lib/import/appendToList';
import { sortByOrder } from '@/lib/ordering/order';

export type Destination = ReturnType<typeof useDestination>;

const NO_IDS: ReadonlySet<string> = new Set();

/** Where the file's items go: into a new list, or after the items of a list of the same type. */
export function useDestination(contents: ListContents) {
  const lists = useAppState((state) => state.lists);
  const [listId, setListId] = useState<string>();
  const [name, setName] = useState<string>();
  const [skipsDuplicates, setSkipsDuplicates] = useState(true);

  const candidateLists = sortByOrder(lists.values()).filter(
    ({ type }) => type === contents.list.type,
  );
  const list = candidateLists.find(({ id }) => id === listId);
  const storedItems = useStoredItems(list?.id ?? '');
  const duplicateIds = useMemo(
    () => (list && storedItems ? findDuplicateItemIds(contents, list, storedItems) : NO_IDS),
    [contents, list, storedItems],
  );
  const itemsToLoad = useMemo(
    () =>
      skipsDuplicates ? contents.items.filter(({ id }) => !duplicateIds.has(id)) : contents.items,
    [contents, duplicateIds, skipsDuplicates],
  );

  return {
    candidateLists,
    /** Undefined for a new list. */
    list,
    setListId,
    name: name ?? contents.list.name,
    setName,
    duplicateIds,
    skipsDuplicates,
    setSkipsDuplicates,
    itemsToLoad,
    isReady: !list || storedItems !== undefined,
  };
}
