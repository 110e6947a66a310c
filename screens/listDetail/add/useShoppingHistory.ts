import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { useCommitListener } from '@/hooks/useCommitListener';
import { useManualItems } from '@/hooks/useListData';
import type { Item } from '@/lib/model/item';
import { createShoppingHistory, type ShoppingHistory } from '@/lib/shopping/shoppingHistory';
import { loadDeletedItems } from '@/stores/actions/shopping';

/** The list's items and its recently deleted ones. */
export function useShoppingHistory(listId: string): ShoppingHistory {
  const store = useAppStore();
  // Indexing the titles of a long list must not delay the row that was just added.
  const items = useDeferredValue(useManualItems(listId));
  const [deletedItems, setDeletedItems] = useState<readonly Item[]>([]);
  const [trashVersion, setTrashVersion] = useState(0);

  useCommitListener(({ trashEntries }) => {
    if (trashEntries?.length) setTrashVersion((version) => version + 1);
  });

  useEffect(() => {
    loadDeletedItems(store, listId).then(setDeletedItems, (error: unknown) => {
      console.warn(`Loading the deleted items of list ${listId} failed`, error);
    });
  }, [store, listId, trashVersion]);

  return useMemo(() => createShoppingHistory([...deletedItems, ...items]), [deletedItems, items]);
}
