import { useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAppStore } from '@/contexts/StoreContext';
import type { Row } from '@/lib/rows/row';
import {
  OPENING_ITEM_COUNT,
  removeOpeningItemIdsOfDeletedLists,
  saveOpeningItemIds,
} from '@/stores/itemLoading';

/** With a Completed section every tick changes the first rows, and must not cost another write. */
const SAVE_DELAY_MS = 3000;

/** Stores which items the first rows show, so that the list can open with them next time. */
export function useOpeningItemsSaving(listId: string, rows: readonly Row[], isEnabled: boolean) {
  const store = useAppStore();
  const savedKey = useRef<string>(undefined);

  const scheduleSave = useDebouncedCallback(
    async (itemIds: string[]) => {
      try {
        await saveOpeningItemIds(store, listId, itemIds);
        await removeOpeningItemIdsOfDeletedLists(store);
      } catch (error) {
        console.warn(`Saving the opening items of list ${listId} failed`, error);
      }
    },
    SAVE_DELAY_MS,
    { flushOnExit: true },
  );

  useEffect(() => {
    if (!isEnabled) return;
    // One item of a collapsed group is enough to show its header.
    const itemIds = rows.slice(0, OPENING_ITEM_COUNT).flatMap((row) => {
      if (row.kind === 'entry') return [row.id];
      return row.isCollapsed ? row.entries.slice(0, 1).map(({ id }) => id) : [];
    });
    if (savedKey.current === itemIds.join()) return;
    savedKey.current = itemIds.join();
    void scheduleSave(itemIds);
  }, [scheduleSave, rows, isEnabled]);
}
