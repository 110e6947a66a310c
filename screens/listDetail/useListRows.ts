import { useMemo, useState } from 'react';

import { useFormatContext } from '@/contexts/FormatContext';
import { useAppState } from '@/contexts/StoreContext';
import { useItemLoading, useManualItems, type ItemLoading } from '@/hooks/useListData';
import { createDeferred } from '@/lib/async/createDeferred';
import { getOwnedSections } from '@/lib/changes/operationContext';
import type { List } from '@/lib/model/list';
import { buildRows } from '@/lib/rows/buildRows';
import { createItemGrouper } from '@/lib/rows/groupItems';
import { createItemMatcher } from '@/lib/rows/itemMatcher';
import type { EntryGroup, Row } from '@/lib/rows/row';
import { createItemSorter } from '@/lib/rows/sortItems';
import { MAX_SINGLE_LOAD_ITEM_COUNT } from '@/stores/itemLoading';

import { useOpeningItemsSaving } from './useOpeningItemsSaving';

export interface ListRows {
  loading: ItemLoading;
  /** All shown items, before the search, collapsing and the Completed section apply. */
  groups: readonly EntryGroup[];
  rows: Row[];
  /** The number of loaded items, hidden ones included. */
  itemCount: number;
  /** Call once the first rows are on screen. A long list then loads the rest. */
  onFirstRowsShown(): void;
}

/** Loads the list's rows. A tick renders the caller again only in a list with a Completed section. */
export function useListRows(list: List, query: string, revealedItemId?: string): ListRows {
  const { id: listId, type, sortMode, categories, collapsedGroupKeys } = list;
  const { languageTag } = useFormatContext();
  const [firstRowsShown] = useState(createDeferred);
  const loading = useItemLoading(listId, firstRowsShown.promise);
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
  const [groupItems] = useState(createItemGrouper);
  const groups = useMemo(() => {
    const sections = getOwnedSections(allSections, list.id);
    return groupItems({ list, sections, manualItems, sortedItems, revealedItemId });
  }, [groupItems, list, allSections, manualItems, sortedItems, revealedItemId]);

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
  return { loading, groups, rows, itemCount, onFirstRowsShown: firstRowsShown.resolve };
}
