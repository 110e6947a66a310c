import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useAppStore } from '@/contexts/StoreContext';
import type { HeaderRow, Row } from '@/lib/rows/row';
import { setGroupCollapsed } from '@/stores/actions/listView';
import { showNotice } from '@/stores/actions/notices';
import { expandAncestors } from '@/stores/actions/outline';

import { HIGHLIGHT_DURATION_MS } from './RowHighlight';
import { scrollIntoView } from './scrollIntoView';
import type { ListRows } from './useListRows';

export interface ItemReveal {
  listRef: RefObject<FlashListRef<Row> | null>;
  highlightedItemId: string | undefined;
  /** Expands whatever hides the item, scrolls to it and highlights it. */
  revealItem(itemId: string): void;
  /** The list reports here that it has measured its first rows and can scroll. */
  onListLoad(): void;
  /** Sets the row that the list scrolls to its top when it next mounts. */
  setInitialRowIndex(rowIndex: number): void;
}

export function useItemReveal(
  listId: string,
  { rows, loading, onFirstRowsShown }: ListRows,
  linkedItemId: string | undefined,
): ItemReveal {
  const { t } = useTranslation();
  const store = useAppStore();
  const listRef = useRef<FlashListRef<Row>>(null);
  const scrolledItemId = useRef<string>(undefined);
  const initialRowIndex = useRef(0);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [itemId, setItemId] = useState(linkedItemId);
  const [previousLinkedItemId, setPreviousLinkedItemId] = useState(linkedItemId);
  if (linkedItemId !== previousLinkedItemId) {
    setPreviousLinkedItemId(linkedItemId);
    setItemId(linkedItemId);
  }

  const isComplete = loading.status === 'complete';
  const isMissing = useAppState(
    (state) => !!itemId && !state.itemIndexesByListId.get(listId)?.itemsById.has(itemId),
  );
  const isReady = isComplete && isListLoaded && !isMissing;

  useEffect(() => {
    if (!isComplete || !isMissing || scrolledItemId.current === itemId) return;
    showNotice(store, { message: t('common.notFound.item') });
  }, [store, t, isComplete, isMissing, itemId]);

  useEffect(() => {
    if (!itemId || !isReady || scrolledItemId.current === itemId) return;
    const rowIndex = rows.findLastIndex(({ id }) => id === itemId);
    if (rowIndex >= 0) {
      scrolledItemId.current = itemId;
      scrollIntoView(listRef, rowIndex);
      return;
    }
    // Each of these changes the rows, which runs this effect again.
    const header = findCollapsedHeader(rows, itemId);
    if (header) void setGroupCollapsed(store, listId, header, false);
    else void expandAncestors(store, { id: itemId, listId });
  }, [store, listId, rows, itemId, isReady]);

  useEffect(() => {
    if (!itemId || !isReady) return;
    const timeout = setTimeout(() => {
      scrolledItemId.current = undefined;
      setItemId(undefined);
    }, HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [itemId, isReady]);

  const setInitialRowIndex = useCallback((rowIndex: number) => {
    initialRowIndex.current = rowIndex;
  }, []);

  const handleListLoad = useCallback(() => {
    const rowCount = listRef.current?.props.data?.length ?? 0;
    const index = Math.min(initialRowIndex.current, rowCount - 1);
    if (index > 0) void listRef.current?.scrollToIndex({ index });
    initialRowIndex.current = 0;
    setIsListLoaded(true);
    onFirstRowsShown();
  }, [onFirstRowsShown]);

  return {
    listRef,
    setInitialRowIndex,
    highlightedItemId: isReady ? itemId : undefined,
    revealItem: setItemId,
    onListLoad: handleListLoad,
  };
}

function findCollapsedHeader(rows: readonly Row[], itemId: string): HeaderRow | undefined {
  return rows
    .filter((row) => row.kind === 'header')
    .find(({ isCollapsed, entries }) => isCollapsed && entries.some(({ id }) => id === itemId));
}
