import { useTranslation } from 'react-i18next';

import { useOverlays, type MenuAction } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { getBundleLists } from '@/lib/bundles/bundleChanges';
import type { Bundle } from '@/lib/model/bundle';
import { deleteBundle, duplicateBundle, renameBundle } from '@/stores/actions/bundles';

import { createDeleteAction } from './createDeleteAction';
import { useDuplicateAction } from './useDuplicateAction';
import { useMoveActions } from './useMoveActions';
import { useNamePrompt } from './useNamePrompt';
import { useNavigator } from './useNavigator';
import { useShareActions } from './useShareActions';

/** The actions on a bundle. `onDelete` is called when the user confirms its deletion. */
export function useBundleActions(bundle: Bundle, onDelete?: () => void): MenuAction[] {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showDialog } = useOverlays();
  const { openBundle } = useNavigator();
  const { moveToSectionAction } = useMoveActions(bundle);
  const promptForName = useNamePrompt();
  const getLists = () => getBundleLists(store.getState().lists, bundle.id);
  const shareActions = useShareActions(bundle);
  const duplicateAction = useDuplicateAction({
    name: bundle.name,
    getCopiedLists: getLists,
    duplicate: (options) => duplicateBundle(store, bundle.id, options),
    openCopy: openBundle,
  });

  function askIfListsAreKept() {
    const title = t('lists.delete.title', { name: bundle.name });
    const count = getLists().length;
    if (count === 0) {
      return showDialog({
        title,
        message: t('lists.delete.emptyBundleMessage'),
        buttons: [{ label: t('lists.delete.bundle'), value: true, isDestructive: true }],
      });
    }
    return showDialog({
      title,
      message: t('lists.delete.bundleMessage', { count }),
      buttons: [
        { label: t('lists.delete.keepLists', { count }), value: true },
        { label: t('lists.delete.withLists', { count }), value: false, isDestructive: true },
      ],
    });
  }

  async function confirmDeletion() {
    const keepsLists = await askIfListsAreKept();
    if (keepsLists === undefined) return;
    onDelete?.();
    await deleteBundle(store, bundle, { keepsLists });
  }

  return [
    {
      key: 'rename',
      label: t('common.rename'),
      icon: 'pencil-outline',
      swipeTint: 'teal',
      run: () =>
        promptForName({
          title: t('lists.bundle.renameTitle'),
          initialText: bundle.name,
          submit: (name) => renameBundle(store, bundle.id, name),
        }),
    },
    duplicateAction,
    ...shareActions,
    moveToSectionAction,
    createDeleteAction(t, () => void confirmDeletion()),
  ];
}
