import { useEffect, useMemo, useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { useItemLoading, useManualItems, type ItemLoading } from '@/hooks/useListData';
import { getOwnedSections } from '@/lib/changes/operationContext';
import type { List } from '@/lib/model/list';
import { buildRows } from '@/lib/rows/buildRows';
import { groupItems } from '@/lib/rows/groupItems';
import { createItemMatcher } from '@/lib/rows/itemMatcher';
import type { EntryGroup, Row } from '@/lib/rows/row';
import { createItemSorter } from '@/lib/rows/sortItems';
import {
  MAX_SINGLE_LOAD_ITEM_COUNT,
  OPENING_ITEM_COUNT,
  saveOpeningItemIds,
} from '@/stores/itemLoading';

export interface ListRows {
  loading: ItemLoading;
  /** All shown items, before the search, collapsing and the Completed section apply. */
  groups: readonly EntryGroup[];
  rows: Row[];
  /** The number of loaded items, hidden ones included. */
  itemCount: number;
}

/** Loads the list's rows. A tick renders the caller again only in a list with a Completed section. */
export function useListRows(list: List, query: string, revealedItemId?: string): ListRows {
  const { id: listId, type, sortMode, categories, collapsedGroupKeys } = list;
  const { languageTag } = useServices().locale.getLocale();
  const loading = useItemLoading(listId);
  const manualItems = useManualItems(listId);
  const allSections = useAppState((state) => state.sections);
  const completionIndex = useAppState((state) =>
    list.completedSection ? state.itemIndexesByListId.get(listId) : undefined,
  );

  const sortItems = useMemo(
    () => createItemSorter({ type, sortMode, categories }, languageTag),
    [type, sortMode, categories, languageTag],
  );
  const sortedItems = useMemo(() => sortItems(manualItems), [sortItems, manualItems]);
  const groups = useMemo(() => {
    const sections = getOwnedSections(allSections, list.id);
    return groupItems({ list, sections, manualItems, sortedItems, revealedItemId });
  }, [list, allSections, manualItems, sortedItems, revealedItemId]);

  const findMatchingIds = useMemo(() => createItemMatcher(list), [list]);
  const matchingIds = useMemo(
    () => (query ? findMatchingIds(manualItems, query) : undefined),
    [findMatchingIds, manualItems, query],
  );
  const rows = useMemo(
    () => buildRows(groups, { collapsedGroupKeys, completionIndex, matchingIds }),
    [groups, collapsedGroupKeys, completionIndex, matchingIds],
  );

  const itemCount = manualItems.length;
  useOpeningItemsSaving(listId, rows, !query && itemCount > MAX_SINGLE_LOAD_ITEM_COUNT);
  return { loading, groups, rows, itemCount };
}

function useOpeningItemsSaving(listId: string, rows: readonly Row[], isEnabled: boolean) {
  const store = useAppStore();
  const savedKey = useRef<string>(undefined);

  useEffect(() => {
    if (!isEnabled) return;
    // One item of a collapsed group is enough to show its header.
    const itemIds = rows.slice(0, OPENING_ITEM_COUNT).flatMap((row) => {
      if (row.kind === 'entry') return [row.id];
      return row.isCollapsed ? row.entries.slice(0, 1).map(({ id }) => id) : [];
    });
    if (savedKey.current === itemIds.join()) return;
    savedKey.current = itemIds.join();
    saveOpeningItemIds(store, listId, itemIds).catch((error: unknown) => {
      console.warn(`Saving the opening items of list ${listId} failed`, error);
    });
  }, [store, listId, rows, isEnabled]);
}
