import { StyleSheet, View } from 'react-native';

import { useFormatContext } from '@/contexts/FormatContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/lib/design/metrics';
import { formatItemLabel } from '@/lib/items/itemLabel';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { toggleItem } from '@/stores/actions/itemState';

import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { RowControl } from './RowControl';
import { MARKER_SIZE, MARKER_TARGET_SIZE } from './rowMetrics';

interface ItemMarkerProps {
  list: Pick<List, 'marker' | 'tint'>;
  item: Item;
  /** The position that the number marker shows. */
  number?: number;
  isReadOnly?: boolean;
}

/** The plain marker appears only on a completed or inactive item, so that a tap can reset it. */
export function isMarkerVisible({ marker }: Pick<List, 'marker'>, { state }: Item): boolean {
  return marker !== 'plain' || state !== 'normal';
}

export function ItemMarker({ list, item, number, isReadOnly }: ItemMarkerProps) {
  const { t } = useFormatContext();
  const store = useAppStore();
  if (!isMarkerVisible(list, item)) return null;

  const label = formatItemLabel(item, t);
  return (
    <RowControl
      isReadOnly={isReadOnly}
      role="checkbox"
      aria-checked={item.state === 'completed'}
      aria-label={t(`listTypes.row.states.${item.state}`, { label })}
      onPress={() => void toggleItem(store, item)}
      style={styles.target}
    >
      <MarkerGlyph list={list} item={item} number={number} />
    </RowControl>
  );
}

function MarkerGlyph({ list, item, number }: ItemMarkerProps) {
  const { colors, tints } = useTheme();
  if (list.marker === 'checkbox' || list.marker === 'plain') {
    return <CheckMark state={item.state} subjectId={item.id} size={MARKER_SIZE} />;
  }

  const color = {
    normal: tints[list.tint].text,
    completed: colors.completed,
    inactive: colors.controlOutline,
  }[item.state];
  if (list.marker !== 'number' || number === undefined) {
    const shape = list.marker === 'dash' ? styles.dash : styles.bullet;
    return <View style={[shape, { backgroundColor: color }]} />;
  }
  return (
    <AppText
      variant="amount"
      color="secondaryText"
      tint={item.state === 'normal' ? list.tint : undefined}
    >{`${number}.`}</AppText>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MARKER_TARGET_SIZE,
    minHeight: MARKER_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  bullet: { width: 8, height: 8, borderRadius: radii.round },
  dash: { width: 14, height: 2.5, borderRadius: radii.round },
});
