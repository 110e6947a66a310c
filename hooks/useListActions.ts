import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/contexts/OverlayContext';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import type { List } from '@/lib/model/list';
import { deleteList, duplicateList } from '@/stores/actions/lists';

import { createDeleteAction } from './createDeleteAction';
import { useConfirmation } from './useConfirmation';
import { useDuplicateAction } from './useDuplicateAction';
import { useMoveActions } from './useMoveActions';
import { useNavigator } from './useNavigator';
import { useShareActions } from './useShareActions';
import { useWatchActions } from './useWatchActions';

/** The actions on a whole list. `onDelete` is called when the user confirms its deletion. */
export function useListActions(list: List, onDelete?: () => void): MenuAction[] {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { editList, openList } = useNavigator();
  const { moveToSectionAction, moveToBundleAction, removeFromBundleAction } = useMoveActions(list);
  const isInBundle = useAppState((state) => state.bundles.has(list.bundleId ?? ''));
  const watchActions = useWatchActions(list);
  const shareActions = useShareActions(list);
  const duplicateAction = useDuplicateAction({
    name: list.name,
    getCopiedLists: () => [list],
    duplicate: (options) => duplicateList(store, list.id, options),
    openCopy: openList,
  });

  async function confirmDeletion() {
    const itemCount = store.getState().totalsByListId.get(list.id)?.itemCount;
    const isConfirmed = await requestConfirmation({
      title: t('lists.delete.title', { name: list.name }),
      message: itemCount
        ? t('lists.delete.listMessage', { count: itemCount })
        : t('lists.delete.emptyListMessage'),
      confirmLabel: t('lists.delete.list'),
    });
    if (!isConfirmed) return;
    onDelete?.();
    await deleteList(store, list);
  }

  return [
    {
      key: 'edit',
      label: t('common.edit'),
      icon: 'pencil-outline',
      swipeTint: 'teal',
      run: () => editList(list.id),
    },
    duplicateAction,
    ...shareActions,
    moveToSectionAction,
    moveToBundleAction,
    ...(isInBundle ? [removeFromBundleAction] : []),
    ...watchActions,
    createDeleteAction(t, () => void confirmDeletion()),
  ];
}
