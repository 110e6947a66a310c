import { useOverlays } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { getMoveWarnings } from '@/lib/items/moveWarnings';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { getFormatContext } from '@/stores/getFormatContext';

/**
 * Returns a function that offers every other list as the destination of `items`. It asks for
 * confirmation before `onPick` if the move hides values or changes their currency.
 */
export function useListPicker() {
  const store = useAppStore();
  const { showActionSheet, showDialog } = useOverlays();

  return (sourceList: List, items: readonly Item[], onPick: (list: List) => void) => {
    const context = getFormatContext(store);
    const { t } = context;

    async function confirmMove(targetList: List) {
      const warnings = getMoveWarnings(items, sourceList, targetList, context);
      const isConfirmed =
        warnings.length === 0 ||
        (await showDialog({
          title: t('listDetail.move.title', { listName: targetList.name }),
          message: warnings.join('\n\n'),
          buttons: [{ label: t('listDetail.move.confirm'), value: true }],
        }));
      if (isConfirmed) onPick(targetList);
    }

    const { lists, bundles } = store.getState();
    const actions = [...lists.values()]
      .filter(({ id }) => id !== sourceList.id)
      .sort((first, second) => first.name.localeCompare(second.name))
      .map((list) => ({
        key: list.id,
        label: list.name,
        detail: list.bundleId && bundles.get(list.bundleId)?.name,
        icon: list.icon,
        run: () => void confirmMove(list),
      }));
    showActionSheet(t('listDetail.actions.moveToList'), actions);
  };
}
