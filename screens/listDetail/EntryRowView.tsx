import { memo } from 'react';

import { ItemRow } from '@/components/itemRow/ItemRow';
import { OutlineRow } from '@/components/itemRow/OutlineRow';
import { SwipeableRow } from '@/components/SwipeableRow';
import { useFormatContext } from '@/contexts/FormatContext';
import { useItemActions } from '@/hooks/useItemActions';
import { useItem } from '@/hooks/useListData';
import { useNavigator } from '@/hooks/useNavigator';
import { getItemLabel } from '@/lib/items/itemLabel';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { DerivedRowValues } from '@/lib/listTypes/rowDescription';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { EntryRow } from '@/lib/rows/row';

/** The entry's values are separate props, so a rebuilt but equal entry does not render the row. */
interface EntryRowViewProps extends EntryRow {
  list: List;
  query: string;
  derived?: DerivedRowValues;
  onAddBelow?(itemId: string): void;
}

export const EntryRowView = memo(function EntryRowView(props: EntryRowViewProps) {
  const item = useItem(props.list.id, props.id);
  return item && <SwipeableEntry {...props} item={item} />;
});

function SwipeableEntry({
  list,
  item,
  query,
  derived,
  onAddBelow,
  ...entry
}: EntryRowViewProps & { item: Item }) {
  const { t } = useFormatContext();
  const { openQuickLook } = useNavigator();
  const actions = useItemActions(list, item, {
    onAddBelow: onAddBelow && (() => onAddBelow(item.id)),
  });
  const label = getItemLabel(item) ?? t('common.untitled');
  const rowProps = { list, item, query, onPress: () => openQuickLook(item) };

  return (
    <SwipeableRow subjectId={item.id} title={label} actions={actions}>
      {(actionProps) =>
        listTypes[list.type].hasLevels ? (
          <OutlineRow {...rowProps} entry={entry} actionProps={actionProps} />
        ) : (
          <ItemRow
            {...rowProps}
            number={entry.ordinal}
            derived={derived}
            isGrouped={entry.isGrouped}
            actionProps={actionProps}
          />
        )
      }
    </SwipeableRow>
  );
}
