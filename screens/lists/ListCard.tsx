import { memo } from 'react';

import { ProgressRing } from '@/components/ProgressRing';
import { useFormatContext } from '@/contexts/FormatContext';
import { useListActions } from '@/hooks/useListActions';
import { useListTotals } from '@/hooks/useListData';
import { useNavigator } from '@/hooks/useNavigator';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { List } from '@/lib/model/list';

import { EntryCard } from './EntryCard';

interface ListCardProps {
  list: List;
  query?: string;
  isSelected?: boolean;
}

/** Reads only the stored totals of its own list, so it never loads items. */
export const ListCard = memo(function ListCard({ list, query, isSelected }: ListCardProps) {
  const { openList } = useNavigator();
  const actions = useListActions(list);
  const totals = useListTotals(list.id);
  const formatContext = useFormatContext(list);
  const summary = listTypes[list.type].summarize(totals, list, formatContext);

  return (
    <EntryCard
      id={list.id}
      name={list.name}
      icon={list.icon}
      tint={list.tint}
      summary={summary}
      trailing={
        summary.progress !== undefined && (
          <ProgressRing progress={summary.progress} subjectId={list.id} />
        )
      }
      actions={actions}
      query={query}
      isSelected={isSelected}
      onPress={() => openList(list.id)}
    />
  );
});
