import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useAppStore } from '@/contexts/StoreContext';
import { useItem } from '@/hooks/useListData';
import { useNavigator } from '@/hooks/useNavigator';
import { spacing } from '@/lib/design/metrics';
import { getItemLabel } from '@/lib/items/itemLabel';
import type { List } from '@/lib/model/list';
import { getNewRowRefusal } from '@/lib/outline/changeLevel';
import { clampLevel, getMaxLevelAfter } from '@/lib/outline/levels';
import { getNextOutlineNumber } from '@/lib/outline/outlineTree';
import { getNewRowContext } from '@/lib/rows/newOutlineRow';
import type { EntryGroup } from '@/lib/rows/row';
import { showLevelRefusal } from '@/stores/actions/outline';

import { AddField } from './AddField';
import { useAddFieldText } from './useAddFieldText';
import { useAddItems } from './useAddItems';

interface OutlineAddBarProps {
  inputRef: Ref<TextInput>;
  list: List;
  groups: readonly EntryGroup[];
  /** New rows follow this one. Without it they go to the end. */
  afterItemId: string | undefined;
  onChangeAfterItemId(itemId: string | undefined): void;
  onAdded(itemId: string): void;
}

export function OutlineAddBar({
  inputRef,
  list,
  groups,
  afterItemId,
  onChangeAfterItemId,
  onAdded,
}: OutlineAddBarProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { createItem } = useNavigator();
  const [text, setText] = useAddFieldText(list.id);
  // A chosen level holds for one position. The row after that copies it from the new row.
  const [choice, setChoice] = useState<{ previousRowId?: string; level: number }>();
  const anchorItem = useItem(list.id, afterItemId ?? '');
  const addItems = useAddItems(list.id, (itemId) => {
    if (anchorItem) onChangeAfterItemId(itemId);
    onAdded(itemId);
  });

  const isManual = list.sortMode === 'manual';
  const position = { afterItemId: anchorItem?.id };
  const context = getNewRowContext(groups, anchorItem?.id);
  const { previousRow, previousNumber } = context;
  const chosenLevel = choice?.previousRowId === previousRow?.id ? choice?.level : undefined;
  const level = clampLevel(Math.min(chosenLevel ?? context.level, getMaxLevelAfter(previousRow)));

  function shiftLevel(difference: 1 | -1) {
    const refusal = isManual ? getNewRowRefusal(previousRow, level + difference) : 'sorted';
    if (refusal) showLevelRefusal(store, refusal);
    else setChoice({ previousRowId: previousRow?.id, level: level + difference });
  }

  // In another sort the end of the manual order is not in view, so a row there must have no parent.
  const newRowLevel = isManual || anchorItem ? level : 1;
  const levelText =
    list.marker === 'number' && isManual
      ? getNextOutlineNumber(previousNumber, level)
      : '›'.repeat(newRowLevel);

  return (
    <View style={styles.bar}>
      {anchorItem && (
        <View style={[styles.row, styles.anchor]}>
          <Icon name="subdirectory-arrow-right" size={18} />
          <AppText variant="secondary" color="secondaryText" numberOfLines={1} style={styles.fill}>
            {t('listDetail.outline.addingBelow', {
              label: getItemLabel(anchorItem) ?? t('common.untitled'),
            })}
          </AppText>
          <IconButton
            icon="close"
            label={t('listDetail.outline.addAtEnd')}
            onPress={() => onChangeAfterItemId(undefined)}
          />
        </View>
      )}
      <View style={styles.row}>
        <IconButton
          icon="format-indent-decrease"
          color="accentIcon"
          label={t('listDetail.outline.outdentNewRow')}
          onPress={() => shiftLevel(-1)}
        />
        <IconButton
          icon="format-indent-increase"
          color="accentIcon"
          label={t('listDetail.outline.indentNewRow')}
          onPress={() => shiftLevel(1)}
        />
        <View style={styles.fill}>
          <AddField
            listId={list.id}
            inputRef={inputRef}
            label={t('listDetail.outline.addLabel')}
            placeholder={t('listDetail.outline.addPlaceholder')}
            text={text}
            setText={setText}
            onSubmit={(lines) =>
              addItems(
                lines.map((title) => ({ title, level: newRowLevel })),
                position,
              )
            }
            leading={
              <AppText
                aria-label={t('listDetail.outline.newRowLevel', { level: newRowLevel })}
                accessibilityLiveRegion="polite"
                variant="amount"
                tint={list.tint}
              >
                {levelText}
              </AppText>
            }
            emptyTrailing={
              <IconButton
                icon="plus"
                color="accentIcon"
                label={t('listDetail.outline.newRow')}
                onPress={() => createItem(list.id, position)}
              />
            }
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingStart: spacing.sm, paddingEnd: spacing.gutter, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  anchor: { marginTop: -spacing.md, paddingStart: spacing.md },
  fill: { flex: 1, marginStart: spacing.xs },
});
