import { useEffect, useState } from 'react';

import { useAppState, useAppStore } from '@/contexts/StoreContext';
import type { ItemIndex } from '@/lib/items/itemIndex';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { EMPTY_TOTALS, type Totals } from '@/lib/totals/totals';
import { openList, retainItems } from '@/stores/itemLoading';

export function useList(listId: string): List | undefined {
  return useAppState((state) => state.lists.get(listId));
}

export function useListTotals(listId: string): Totals {
  return useAppState((state) => state.totalsByListId.get(listId) ?? EMPTY_TOTALS);
}

/** Renders again only when this item changes. A parent must call `useItemLoading`. */
export function useItem(listId: string, itemId: string): Item | undefined {
  return useAppState((state) => state.itemIndexesByListId.get(listId)?.itemsById.get(itemId));
}

/** Renders again on every change to the list's items. A parent must call `useItemLoading`. */
export function useItemIndex(listId: string): ItemIndex | undefined {
  return useAppState((state) => state.itemIndexesByListId.get(listId));
}

export interface ItemLoading {
  /** `partial` means that the opening items of a long list are there and the rest is loading. */
  status: 'loading' | 'partial' | 'complete' | 'failed';
  retry(): void;
}

/**
 * Loads the list's items and keeps them in memory while the component is mounted. A long list
 * stays `partial` until `firstRowsShown` resolves or times out.
 */
export function useItemLoading(listId: string, firstRowsShown?: Promise<void>): ItemLoading {
  const store = useAppStore();
  const [failedListId, setFailedListId] = useState<string>();
  const hasFailed = failedListId === listId;
  const listExists = useAppState((state) => state.lists.has(listId));
  const isComplete = useAppState((state) => state.itemIndexesByListId.get(listId)?.isComplete);
  const needsLoading = listExists && !isComplete && !hasFailed;

  useEffect(() => retainItems(store, listId), [store, listId]);

  useEffect(() => {
    if (!needsLoading) return;
    const controller = new AbortController();
    openList(store, listId, { signal: controller.signal, firstRowsShown }).catch(
      (error: unknown) => {
        console.warn(`Loading the items of list ${listId} failed`, error);
        setFailedListId(listId);
      },
    );
    return () => controller.abort();
  }, [store, listId, needsLoading, firstRowsShown]);

  const retry = () => setFailedListId(undefined);
  if (isComplete) return { status: 'complete', retry };
  if (hasFailed) return { status: 'failed', retry };
  return { status: isComplete === false ? 'partial' : 'loading', retry };
}

const NO_ITEMS: readonly Item[] = [];

/** The items in manual order. A tick neither renders the caller again nor replaces the array. */
export function useManualItems(listId: string): readonly Item[] {
  return useAppState((state) => state.itemIndexesByListId.get(listId)?.orderedItems ?? NO_ITEMS);
}
