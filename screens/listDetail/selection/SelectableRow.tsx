import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useItem } from '@/hooks/useListData';
import { sizes, spacing } from '@/lib/design/metrics';
import { formatItemLabel } from '@/lib/items/itemLabel';
import type { List } from '@/lib/model/list';
import type { EntryRow } from '@/lib/rows/row';

interface SelectableRowProps {
  list: List;
  entry: EntryRow;
  height: number;
  isSelected: boolean;
  /** An ancestor is selected, so this row counts as selected and cannot be toggled. */
  isInSelectedRow: boolean;
  canReorder: boolean;
  onToggle(): void;
  /** The screen reader's alternatives to dragging. */
  onMoveUp(): void;
  onMoveDown(): void;
}

export function SelectableRow({
  list,
  entry,
  height,
  isSelected,
  isInSelectedRow,
  canReorder,
  onToggle,
  onMoveUp,
  onMoveDown,
}: SelectableRowProps) {
  const { t } = useTranslation();
  const { colors, tints, shadows } = useTheme();
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const item = useItem(list.id, entry.id);
  if (!item) return null;

  const label = formatItemLabel(item, t);
  const isChecked = isSelected || isInSelectedRow;
  const toggleIcon = isSelected ? 'check-circle' : 'circle-outline';
  const surface = isDragged
    ? { backgroundColor: colors.card, boxShadow: shadows.floating }
    : { backgroundColor: isChecked ? tints.teal.fill : colors.background };

  return (
    <View
      style={[
        styles.row,
        surface,
        { height, borderColor: isChecked ? colors.background : colors.hairline },
      ]}
    >
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={isInSelectedRow ? undefined : onToggle}
        style={[styles.main, { paddingStart: spacing.gutter + (entry.level - 1) * spacing.xl }]}
      >
        <Icon
          name={isInSelectedRow ? 'check-circle-outline' : toggleIcon}
          color={isChecked ? 'focus' : 'controlOutline'}
        />
        <AppText
          numberOfLines={2}
          color={item.state === 'normal' ? 'text' : 'secondaryText'}
          style={[styles.label, item.state === 'completed' && styles.completed]}
        >
          {label}
        </AppText>
        {entry.isCollapsed && entry.descendantCount > 0 && (
          <Pill tint="teal" text={entry.descendantCount.toLocaleString()} />
        )}
      </Touchable>
      {canReorder && (
        <Pressable
          role="button"
          aria-label={t('listDetail.selection.reorder', { label })}
          accessibilityActions={[
            { name: 'moveUp', label: t('sections.moveUp') },
            { name: 'moveDown', label: t('sections.moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            if (actionName === 'moveUp') onMoveUp();
            if (actionName === 'moveDown') onMoveDown();
          }}
          onPressIn={() => {
            haptics.play('drag');
            startDrag();
          }}
          style={styles.handle}
        >
          <Icon name="drag-horizontal-variant" />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingEnd: spacing.sm,
  },
  label: { flex: 1 },
  completed: { textDecorationLine: 'line-through' },
  handle: {
    width: sizes.touchTarget + spacing.gutter,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
