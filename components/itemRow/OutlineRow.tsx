import { StyleSheet, View } from 'react-native';

import { useFormatContext } from '@/contexts/FormatContext';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useTheme } from '@/contexts/ThemeContext';
import { sizes, spacing } from '@/lib/design/metrics';
import type { ColorRole } from '@/lib/design/theme';
import { describeItemRow } from '@/lib/listTypes/describeItemRow';
import { describeRowForScreenReader } from '@/lib/listTypes/describeRowForScreenReader';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { EntryRow } from '@/lib/rows/row';
import { findHiddenMatch } from '@/lib/search/findHiddenMatch';
import { toggleItem } from '@/stores/actions/itemState';
import { setRowCollapsed } from '@/stores/actions/outline';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import type { RowActionProps } from '../SwipeableRow';
import { ItemMarker } from './ItemMarker';
import { RowContent } from './RowContent';
import { RowControl } from './RowControl';
import { MARKER_INSET } from './rowMetrics';

const INDENT_WIDTH = 24;
const GUIDE_WIDTH = 2;

interface OutlineRowProps {
  list: List;
  item: Item;
  entry: Omit<EntryRow, 'kind' | 'id' | 'ordinal'>;
  query?: string;
  onPress?(): void;
  actionProps?: RowActionProps;
  /** For an item that is not saved: the row has no controls. */
  isReadOnly?: boolean;
  background?: ColorRole;
}

export function OutlineRow({
  list,
  item,
  entry,
  query,
  onPress,
  actionProps,
  isReadOnly,
  background = 'background',
}: OutlineRowProps) {
  const context = useFormatContext(list);
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const store = useAppStore();
  const { level, outlineNumber, descendantCount, isCollapsed } = entry;
  const row = describeItemRow(item, { list, isGrouped: entry.isGrouped }, context);
  const hiddenMatch = query && findHiddenMatch(item, list, query, [row.title, row.detail]);
  const isNumbered = list.marker === 'number';
  const positionText = isNumbered
    ? outlineNumber
    : context.t('listDetail.outline.rowLevel', { level });

  return (
    <View
      style={[styles.row, isLargeText && styles.centered, { backgroundColor: colors[background] }]}
    >
      {Array.from({ length: level - 1 }, (_, index) => (
        <View key={index} style={styles.indent}>
          <View style={[styles.guide, { backgroundColor: colors.hairline }]} />
        </View>
      ))}
      {isNumbered ? (
        <RowControl
          isReadOnly={isReadOnly}
          role="checkbox"
          aria-checked={item.state === 'completed'}
          aria-label={context.t(`listTypes.row.states.${item.state}`, { label: row.title })}
          onPress={() => void toggleItem(store, item)}
          style={styles.number}
        >
          <AppText
            variant="amount"
            color="secondaryText"
            tint={item.state === 'normal' ? list.tint : undefined}
          >
            {outlineNumber}
          </AppText>
        </RowControl>
      ) : (
        <ItemMarker list={list} item={item} isReadOnly={isReadOnly} />
      )}
      <RowControl
        isReadOnly={isReadOnly}
        {...actionProps}
        aria-label={`${positionText}, ${describeRowForScreenReader(row, context)}`}
        onPress={onPress}
        style={styles.button}
      >
        <RowContent
          row={row}
          titleVariant={level === 1 ? 'cardTitle' : 'body'}
          query={query}
          hiddenMatch={hiddenMatch}
        />
      </RowControl>
      {descendantCount > 0 && (
        <RowControl
          isReadOnly={isReadOnly}
          aria-label={context.t(`listTypes.row.${isCollapsed ? 'expand' : 'collapse'}`, {
            title: row.title,
          })}
          aria-expanded={!isCollapsed}
          onPress={() => void setRowCollapsed(store, item, !isCollapsed)}
          style={styles.disclosure}
        >
          {isCollapsed && <Pill tint="teal" text={descendantCount.toLocaleString()} />}
          <Icon name={isCollapsed ? 'chevron-right' : 'chevron-down'} size={22} />
        </RowControl>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingStart: spacing.gutter - MARKER_INSET,
    paddingEnd: spacing.gutter,
  },
  centered: { alignItems: 'center' },
  indent: { width: INDENT_WIDTH, alignSelf: 'stretch', alignItems: 'flex-end' },
  guide: { flex: 1, width: GUIDE_WIDTH },
  number: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingVertical: spacing.md,
  },
  disclosure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
  },
});
