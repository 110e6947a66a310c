import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { MenuAction } from '@/contexts/OverlayContext';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { useItemIndex } from '@/hooks/useListData';
import { useListPicker } from '@/hooks/useListPicker';
import { spacing } from '@/lib/design/metrics';
import type { List } from '@/lib/model/list';
import { deleteItems, moveItemsToList, setItemStates } from '@/stores/actions/items';

interface SelectionBarProps {
  list: List;
  itemIds: ReadonlySet<string>;
  /** Called once an action has been stored. After a failure the selection stays. */
  onDone(): void;
}

export function SelectionBar({ list, itemIds, onDone }: SelectionBarProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const pickList = useListPicker();
  const index = useItemIndex(list.id);
  const hasOtherLists = useAppState((state) => state.lists.size > 1);
  const ids = [...itemIds];
  const isEmpty = ids.length === 0;
  const items = ids.flatMap((id) => index?.itemsById.get(id) ?? []);
  const areAllCompleted = !isEmpty && items.every(({ state }) => state === 'completed');

  async function finishAfter(operation: Promise<unknown>) {
    if (await operation) onDone();
  }

  return (
    <View style={styles.bar}>
      <BarButton
        label={t(`listDetail.selection.${areAllCompleted ? 'uncheck' : 'complete'}`)}
        icon={areAllCompleted ? 'checkbox-blank-outline' : 'checkbox-marked-outline'}
        disabled={isEmpty}
        run={() =>
          void finishAfter(
            setItemStates(store, list.id, ids, areAllCompleted ? 'normal' : 'completed'),
          )
        }
      />
      {hasOtherLists && (
        <BarButton
          label={t('listDetail.actions.moveToList')}
          icon="file-move-outline"
          disabled={isEmpty}
          run={() =>
            pickList(list, items, (targetList) => {
              void finishAfter(moveItemsToList(store, list.id, ids, targetList));
            })
          }
        />
      )}
      <BarButton
        label={t('common.delete')}
        icon="trash-can-outline"
        isDestructive
        disabled={isEmpty}
        run={() => void finishAfter(deleteItems(store, list.id, ids))}
      />
    </View>
  );
}

type BarButtonProps = Omit<MenuAction, 'key'> & { disabled: boolean };

function BarButton({ label, icon, isDestructive, disabled, run }: BarButtonProps) {
  const color = isDestructive ? 'destructiveText' : 'text';
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={run} style={styles.button}>
      <Icon name={icon} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  button: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.md },
  label: { textAlign: 'center' },
});
