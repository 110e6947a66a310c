import isEqual from 'fast-deep-equal';
import { memo } from 'react';

import { ItemRow } from '@/components/itemRow/ItemRow';
import { OutlineRow } from '@/components/itemRow/OutlineRow';
import { SwipeableRow } from '@/components/SwipeableRow';
import { useFormatContext } from '@/contexts/FormatContext';
import { useItemActions } from '@/hooks/useItemActions';
import { useItem } from '@/hooks/useListData';
import { useNavigator } from '@/hooks/useNavigator';
import { formatItemLabel } from '@/lib/items/itemLabel';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { DerivedRowValues } from '@/lib/listTypes/rowDescription';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { EntryRow } from '@/lib/rows/row';

interface EntryRowViewProps {
  list: List;
  entry: Omit<EntryRow, 'ordinal'>;
  /** The entry's ordinal, if the row shows it. An insertion changes it for all following rows. */
  number?: number;
  query: string;
  derived?: DerivedRowValues;
  onAddBelow?(itemId: string): void;
}

/** Compares its props by value, because `entry` and `derived` are rebuilt when another item changes. */
export const EntryRowView = memo(function EntryRowView(props: EntryRowViewProps) {
  const item = useItem(props.list.id, props.entry.id);
  return item && <SwipeableEntry {...props} item={item} />;
}, isEqual);

function SwipeableEntry({
  list,
  item,
  query,
  derived,
  onAddBelow,
  entry,
  number,
}: EntryRowViewProps & { item: Item }) {
  const { t } = useFormatContext();
  const { openQuickLook } = useNavigator();
  const actions = useItemActions(list, item, {
    onAddBelow: onAddBelow && (() => onAddBelow(item.id)),
  });
  const rowProps = { list, item, query, onPress: () => openQuickLook(item) };

  return (
    <SwipeableRow subjectId={item.id} title={formatItemLabel(item, t)} actions={actions}>
      {(actionProps) =>
        listTypes[list.type].hasLevels ? (
          <OutlineRow {...rowProps} entry={entry} actionProps={actionProps} />
        ) : (
          <ItemRow
            {...rowProps}
            number={number}
            derived={derived}
            isGrouped={entry.isGrouped}
            actionProps={actionProps}
          />
        )
      }
    </SwipeableRow>
  );
}
