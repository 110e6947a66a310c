import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useItem } from '@/hooks/useListData';
import { useNavigator } from '@/hooks/useNavigator';
import { spacing } from '@/lib/design/metrics';
import { formatItemLabel } from '@/lib/items/itemLabel';
import type { EntryGroup } from '@/lib/rows/row';

import { AddField } from './AddField';
import type { ListAddFieldProps } from './ListAddField';
import { useAddFieldText } from './useAddFieldText';
import { useNewOutlineRow } from './useNewOutlineRow';

interface OutlineAddBarProps extends ListAddFieldProps {
  inputRef: Ref<TextInput>;
  groups: readonly EntryGroup[];
  /** New rows follow this one. Without it they go to the end. */
  afterItemId: string | undefined;
  onChangeAfterItemId(itemId: string | undefined): void;
}

export function OutlineAddBar({
  inputRef,
  list,
  groups,
  afterItemId,
  onChangeAfterItemId,
  onStartTyping,
  onAdded,
}: OutlineAddBarProps) {
  const { t } = useTranslation();
  const { createItem } = useNavigator();
  const fieldText = useAddFieldText(list.id);
  const anchorItem = useItem(list.id, afterItemId ?? '');
  const { level, outlineNumber, shiftLevel, addRows } = useNewOutlineRow(
    list,
    groups,
    anchorItem?.id,
    (itemId) => {
      if (anchorItem) onChangeAfterItemId(itemId);
      onAdded(itemId);
    },
  );
  const levelText = list.marker === 'number' && outlineNumber ? outlineNumber : '›'.repeat(level);

  return (
    <View style={styles.bar}>
      {anchorItem && (
        <View style={[styles.row, styles.anchor]}>
          <Icon name="subdirectory-arrow-right" size={18} />
          <AppText variant="secondary" color="secondaryText" numberOfLines={1} style={styles.fill}>
            {t('listDetail.outline.addingBelow', {
              label: formatItemLabel(anchorItem, t),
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
            inputRef={inputRef}
            label={t('listDetail.outline.addLabel')}
            placeholder={t('listDetail.outline.addPlaceholder')}
            fieldText={fieldText}
            onStartTyping={anchorItem ? undefined : onStartTyping}
            onSubmit={addRows}
            leading={
              <AppText
                aria-label={t('listDetail.outline.newRowLevel', { level })}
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
                onPress={() => createItem(list.id, { afterItemId: anchorItem?.id })}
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
