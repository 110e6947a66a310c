import { useCallback, useState } from 'react';

import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { useList } from '@/hooks/useListData';
import type { List } from '@/lib/model/list';

import { BrowseView } from './BrowseView';
import { SelectionView } from './selection/SelectionView';
import { useItemReveal } from './useItemReveal';
import { useListRows } from './useListRows';
import { useSearch } from './useSearch';

interface ListDetailPaneProps {
  listId: string;
  /** The pane scrolls to this item and highlights it. */
  itemId?: string;
}

export function ListDetailPane({ listId, itemId }: ListDetailPaneProps) {
  const list = useList(listId);
  if (!list) return <NotFoundScreen subject="list" />;
  return <ListDetail key={listId} list={list} linkedItemId={itemId} />;
}

function ListDetail({ list, linkedItemId }: { list: List; linkedItemId?: string }) {
  // Defined in the "Select and reorder" mode, which opens at the row that was at the top.
  const [selectionRowIndex, setSelectionRowIndex] = useState<number>();
  const search = useSearch();
  const listRows = useListRows(list, search.query, linkedItemId);
  const reveal = useItemReveal(list.id, listRows, linkedItemId);
  const { listRef } = reveal;
  const startSelecting = useCallback(
    () => setSelectionRowIndex(listRef.current?.getFirstVisibleIndex() ?? 0),
    [listRef],
  );

  if (selectionRowIndex !== undefined && listRows.loading.status === 'complete') {
    return (
      <SelectionView
        list={list}
        rows={listRows.rows}
        query={search.query}
        initialRowIndex={selectionRowIndex}
        onTopRowChange={reveal.setInitialRowIndex}
        onClose={() => setSelectionRowIndex(undefined)}
      />
    );
  }
  return (
    <BrowseView
      list={list}
      listRows={listRows}
      search={search}
      reveal={reveal}
      onStartSelecting={startSelecting}
    />
  );
}
