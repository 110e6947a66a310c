import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import type { List } from '@/lib/model/list';

/** Returns a function that offers every list except `excludedListId` as a move's destination. */
export function useListPicker() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showActionSheet } = useOverlays();

  return (excludedListId: string, onPick: (list: List) => void) => {
    const { lists, bundles } = store.getState();
    const actions = [...lists.values()]
      .filter(({ id }) => id !== excludedListId)
      .sort((first, second) => first.name.localeCompare(second.name))
      .map((list) => ({
        key: list.id,
        label: list.name,
        detail: list.bundleId && bundles.get(list.bundleId)?.name,
        icon: list.icon,
        run: () => onPick(list),
      }));
    showActionSheet(t('listDetail.actions.moveToList'), actions);
  };
}
