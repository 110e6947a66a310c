import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/contexts/OverlayContext';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { useNamePrompt } from '@/hooks/useNamePrompt';
import { useNavigator } from '@/hooks/useNavigator';
import { useShareActions } from '@/hooks/useShareActions';
import { useWatchActions } from '@/hooks/useWatchActions';
import { isChangeSetEmpty } from '@/lib/changes/changeSet';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { List } from '@/lib/model/list';
import { deleteCompletedItems, uncheckAllItems } from '@/stores/actions/items';
import { addItemSection } from '@/stores/actions/itemSections';
import { showNotice } from '@/stores/actions/notices';

/** The actions of the header's menu. Without `onStartSelecting` it offers no selection. */
export function useListMenuActions(list: List, onStartSelecting?: () => void): MenuAction[] {
  const { t } = useTranslation();
  const store = useAppStore();
  const { editList } = useNavigator();
  const promptForName = useNamePrompt();
  const shareActions = useShareActions(list);
  const watchActions = useWatchActions(list);
  const hasCompletedItems = useAppState(
    (state) => !!state.totalsByListId.get(list.id)?.completedCount,
  );
  // The totals do not count ticked subitems.
  const canUncheck = hasCompletedItems || listTypes[list.type].subitemStyle !== undefined;
  const canDeleteCompleted = hasCompletedItems && !listTypes[list.type].keepsCompletedItems;

  async function deleteCompleted() {
    const changeSet = await deleteCompletedItems(store, list.id);
    if (changeSet && isChangeSetEmpty(changeSet)) {
      showNotice(store, { message: t('listDetail.menu.nothingDeleted') });
    }
  }

  const actions: (MenuAction | false)[] = [
    {
      key: 'edit',
      label: t('listDetail.menu.editList'),
      icon: 'pencil-outline',
      run: () => editList(list.id),
    },
    {
      key: 'addSection',
      label: t('listDetail.menu.addSection'),
      icon: 'format-list-group-plus',
      run: () =>
        promptForName({
          title: t('sections.new'),
          submit: (title) => addItemSection(store, list.id, title),
        }),
    },
    onStartSelecting !== undefined && {
      key: 'select',
      label: t('listDetail.menu.select'),
      icon: 'drag-horizontal-variant',
      run: onStartSelecting,
    },
    ...shareActions,
    ...watchActions,
    canUncheck && {
      key: 'uncheckAll',
      label: t('listDetail.menu.uncheckAll'),
      icon: 'checkbox-multiple-blank-outline',
      run: () => void uncheckAllItems(store, list.id),
    },
    canDeleteCompleted && {
      key: 'deleteCompleted',
      label: t('listDetail.menu.deleteCompleted'),
      icon: 'delete-sweep-outline',
      isDestructive: true,
      run: () => void deleteCompleted(),
    },
  ];
  return actions.filter((action) => action !== false);
}
