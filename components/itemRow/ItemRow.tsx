import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatContext } from '@/contexts/FormatContext';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, spacing } from '@/lib/design/metrics';
import type { ColorRole } from '@/lib/design/theme';
import { describeItemRow } from '@/lib/listTypes/describeItemRow';
import { describeRowForScreenReader } from '@/lib/listTypes/describeRowForScreenReader';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { RowOptions } from '@/lib/listTypes/rowDescription';
import { selectShownSubitems } from '@/lib/listTypes/selectShownSubitems';
import type { Item } from '@/lib/model/item';
import { findHiddenMatch } from '@/lib/search/findHiddenMatch';

import { RowThumbnail } from '../attachments/RowThumbnail';
import { HighlightedText } from '../HighlightedText';
import { Icon } from '../Icon';
import type { RowActionProps } from '../SwipeableRow';
import { CallButton } from './CallButton';
import { DueDateCheckBox } from './DueDateCheckBox';
import { isMarkerVisible, ItemMarker } from './ItemMarker';
import { RowContent } from './RowContent';
import { RowControl } from './RowControl';
import { GRAPHIC_SIZE, RowLeadingGraphic } from './RowLeadingGraphic';
import { MARKER_INSET, MARKER_TARGET_SIZE, TEXT_INDENT } from './rowMetrics';
import { RowSubitems } from './RowSubitems';
import { TimelineRail } from './TimelineRail';
import { useRowExpansion } from './useRowExpansion';

const TRAILING_THUMBNAIL_SIZE = 64;

export interface ItemRowProps extends RowOptions {
  item: Item;
  /** The position that the number marker and a waypoint's pin show. */
  number?: number;
  query?: string;
  onPress?(item: Item): void;
  actionProps?: RowActionProps;
  /** For an item that is not saved: the row has no controls. */
  isReadOnly?: boolean;
  background?: ColorRole;
}

/** The row of any list type. Its controls are siblings, because screen readers skip nested ones. */
export const ItemRow = memo(function ItemRow({
  list,
  item,
  number,
  query,
  derived,
  isGrouped,
  onPress,
  actionProps,
  isReadOnly,
  background = 'background',
}: ItemRowProps) {
  const context = useFormatContext(list);
  const { colors, shadows } = useTheme();
  const isLargeText = useIsLargeText();
  const { isExpanded, toggleExpansion } = useRowExpansion(item.id);

  const row = describeItemRow(item, { list, derived, isGrouped }, context);
  const { shownSubitems, isExpandable, overflowCount } = selectShownSubitems(
    item,
    list,
    isExpanded,
  );
  const isSteps = listTypes[list.type].subitemStyle === 'steps';
  const hasProgressBar = isSteps && item.state === 'normal' && item.subitems.length > 0;
  const expandedText = isExpanded ? row.expandedText : undefined;
  const hasMarker = isMarkerVisible(list, item);
  const hiddenMatch =
    query &&
    findHiddenMatch(item, list, query, [
      row.title,
      row.overline,
      row.detail,
      expandedText,
      ...[...(row.pairs ?? []), ...shownSubitems].map(({ text }) => text),
    ]);
  const openItem = () => onPress?.(item);
  const thumbnail = item.mediaIds.length > 0 ? row.thumbnail : undefined;
  const leadingGraphic = row.leading && (
    <RowLeadingGraphic
      leading={row.leading}
      pinNumber={derived?.pinNumber ?? number}
      isCompact={row.isCompact}
    />
  );
  const dueDateCheckBox = row.dueDate && (
    <DueDateCheckBox item={item} title={row.title} dueDate={row.dueDate} isReadOnly={isReadOnly} />
  );

  return (
    <View style={[styles.row, { backgroundColor: colors[background] }]}>
      <View style={[styles.mainLine, hasMarker && styles.mainLineWithMarker]}>
        <ItemMarker list={list} item={item} number={number} isReadOnly={isReadOnly} />
        {row.timeline && <TimelineRail timeline={row.timeline} />}
        <RowControl
          {...actionProps}
          isReadOnly={isReadOnly}
          aria-label={describeRowForScreenReader(row, context)}
          onPress={openItem}
          style={[
            styles.button,
            row.isCompact && styles.compactButton,
            row.timeline && [
              styles.card,
              { backgroundColor: colors.card, boxShadow: shadows.card },
            ],
          ]}
        >
          {thumbnail === 'leading' ? (
            <RowThumbnail mediaIds={item.mediaIds} size={GRAPHIC_SIZE} fallback={leadingGraphic} />
          ) : (
            leadingGraphic
          )}
          <RowContent row={row} query={query} hiddenMatch={hiddenMatch} />
          {thumbnail === 'trailing' && (
            <RowThumbnail mediaIds={item.mediaIds} size={TRAILING_THUMBNAIL_SIZE} />
          )}
        </RowControl>
        {row.phone && !isReadOnly ? <CallButton title={row.title} phone={row.phone} /> : null}
        {dueDateCheckBox && !isLargeText && <View style={styles.dueDate}>{dueDateCheckBox}</View>}
        {(isExpandable || Boolean(row.expandedText)) && (
          <RowControl
            isReadOnly={isReadOnly}
            aria-label={context.t(`listTypes.row.${isExpanded ? 'collapse' : 'expand'}`, {
              title: row.title,
            })}
            aria-expanded={isExpanded}
            onPress={toggleExpansion}
            style={styles.expandButton}
          >
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} />
          </RowControl>
        )}
      </View>
      {dueDateCheckBox && isLargeText && (
        <View style={styles.stackedDueDate}>{dueDateCheckBox}</View>
      )}
      {expandedText ? (
        <HighlightedText
          text={expandedText}
          query={query}
          color="secondaryText"
          style={[styles.expandedText, hasMarker && styles.indented]}
        />
      ) : null}
      {(hasProgressBar || shownSubitems.length > 0) && (
        <RowSubitems
          item={item}
          shownSubitems={shownSubitems}
          isSteps={isSteps}
          overflowCount={overflowCount}
          query={query}
          isReadOnly={isReadOnly}
          onShowAll={openItem}
        />
      )}
      {!row.timeline && <View style={[styles.divider, { backgroundColor: colors.hairline }]} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter },
  mainLine: { flexDirection: 'row', alignItems: 'center' },
  mainLineWithMarker: { marginLeft: -MARKER_INSET },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  compactButton: { minHeight: MARKER_TARGET_SIZE, paddingVertical: spacing.xs },
  card: {
    marginVertical: 5,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  expandButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -MARKER_INSET,
  },
  dueDate: { maxWidth: '45%', paddingLeft: spacing.sm },
  stackedDueDate: { alignItems: 'flex-start', paddingLeft: TEXT_INDENT, paddingBottom: spacing.sm },
  expandedText: { paddingBottom: spacing.lg },
  indented: { paddingLeft: TEXT_INDENT },
  divider: { height: 1 },
});
