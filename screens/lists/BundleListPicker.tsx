import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckMark } from '@/components/CheckMark';
import { IconTile } from '@/components/IconTile';
import { PickerOverlay } from '@/components/overlays/PickerOverlay';
import { Touchable } from '@/components/Touchable';
import { VirtualList } from '@/components/VirtualList';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { spacing } from '@/lib/design/metrics';
import type { List } from '@/lib/model/list';
import { sortByOrder } from '@/lib/ordering/order';
import { moveEntries } from '@/stores/actions/lists';

import { cardListProps } from './cardListProps';

/** Chooses existing lists and moves them into the bundle. */
export function BundleListPicker({ bundleId, onClose }: { bundleId: string; onClose(): void }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const lists = useAppState((state) => state.lists);
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const otherLists = sortByOrder(lists.values()).filter((list) => list.bundleId !== bundleId);

  function moveSelectedLists() {
    onClose();
    void moveEntries(store, selectedIds, { bundleId });
  }

  function renderList({ item: { id, name, icon, tint } }: { item: List }) {
    const isSelected = selectedIds.includes(id);
    return (
      <Card style={styles.card}>
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={isSelected}
          onPress={() =>
            setSelectedIds(
              isSelected ? selectedIds.filter((otherId) => otherId !== id) : [...selectedIds, id],
            )
          }
          style={styles.row}
        >
          <IconTile icon={icon} tint={tint} size={36} />
          <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <CheckMark state={isSelected ? 'completed' : 'normal'} subjectId={id} />
        </Touchable>
      </Card>
    );
  }

  return (
    <PickerOverlay
      title={t('lists.bundle.pickerTitle')}
      onClose={onClose}
      headerButton={
        <Button
          isRound
          label={t('lists.bundle.addSelected')}
          disabled={selectedIds.length === 0}
          onPress={moveSelectedLists}
        />
      }
    >
      <VirtualList {...cardListProps} data={otherLists} renderItem={renderList} />
    </PickerOverlay>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingEnd: spacing.lg,
  },
  name: { flex: 1 },
});
