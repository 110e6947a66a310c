import { SlidingList } from '@/components/SlidingList';
import type { ListsTabRow } from '@/lib/lists/listsTabRows';

import { BundleCard } from './BundleCard';
import { cardListProps } from './cardListProps';
import { ListCard } from './ListCard';
import { TabSectionHeader } from './TabSectionHeader';
import { useSelectedCardReveal } from './useSelectedCardReveal';

interface CardListProps {
  rows: readonly ListsTabRow[];
  selectedListId?: string;
}

export function CardList({ rows, selectedListId }: CardListProps) {
  const revealProps = useSelectedCardReveal(rows, selectedListId);

  function renderRow({ item: row }: { item: ListsTabRow }) {
    switch (row.kind) {
      case 'section':
        return <TabSectionHeader section={row.section} entryCount={row.entryCount} />;
      case 'bundle':
        return <BundleCard bundle={row.bundle} listCount={row.listCount} />;
      case 'list':
        return <ListCard list={row.list} isSelected={row.id === selectedListId} />;
    }
  }

  return (
    <SlidingList
      {...cardListProps}
      {...revealProps}
      data={rows}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
    />
  );
}
