import { useFormatContext } from '@/contexts/FormatContext';
import { useOverlays, type MenuAction } from '@/contexts/OverlayContext';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { getOwnedSections } from '@/lib/changes/operationContext';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import {
  deleteItems,
  duplicateItem,
  moveItem,
  moveItemsToList,
  setItemStates,
} from '@/stores/actions/items';
import { addSectionAbove } from '@/stores/actions/itemSections';
import { shiftItemLevel } from '@/stores/actions/outline';

import { createDeleteAction } from './createDeleteAction';
import { useListPicker } from './useListPicker';
import { useNamePrompt } from './useNamePrompt';
import { useNavigator } from './useNavigator';

interface ItemActionOptions {
  /** Replaces the editor as the way to add a row below. */
  onAddBelow?(): void;
  /** Called just before the item is deleted or moved out of `list`. */
  onRemove?(): void;
}

/** The actions of an item's swipes, long-press sheet and menus. */
export function useItemActions(
  list: List,
  item: Item,
  { onAddBelow, onRemove }: ItemActionOptions = {},
): MenuAction[] {
  const { t } = useFormatContext();
  const store = useAppStore();
  const { editItem, createItem } = useNavigator();
  const { showActionSheet } = useOverlays();
  const pickList = useListPicker();
  const promptForName = useNamePrompt();
  const hasOtherLists = useAppState((state) => state.lists.size > 1);
  const allSections = useAppState((state) => state.sections);

  const hasLevels = listTypes[list.type].hasLevels === true;
  const isInactive = item.state === 'inactive';
  const sections = getOwnedSections(allSections, list.id);

  const pickSection = () =>
    showActionSheet(
      t('listDetail.actions.moveToSection'),
      [undefined, ...sections].map((section) => ({
        key: section?.id ?? 'none',
        label: section?.title ?? t('listDetail.sections.none'),
        icon: section ? 'format-list-group' : 'format-list-bulleted',
        isSelected: section?.id === item.sectionId,
        run: () => void moveItem(store, item, { sectionId: section?.id }),
      })),
    );

  const actions: (MenuAction | false)[] = [
    {
      key: 'edit',
      label: t('common.edit'),
      icon: 'pencil-outline',
      swipeTint: hasLevels ? undefined : 'teal',
      run: () => editItem(item),
    },
    hasLevels && {
      key: 'outdent',
      label: t('listDetail.actions.outdent'),
      icon: 'format-indent-decrease',
      swipeTint: 'teal',
      run: () => void shiftItemLevel(store, item, -1),
    },
    hasLevels && {
      key: 'indent',
      label: t('listDetail.actions.indent'),
      icon: 'format-indent-increase',
      swipeTint: 'yellow',
      run: () => void shiftItemLevel(store, item, 1),
    },
    (list.threeState || isInactive) && {
      key: 'toggleActive',
      label: t(isInactive ? 'listDetail.actions.markActive' : 'listDetail.actions.markInactive'),
      icon: isInactive ? 'checkbox-blank-outline' : 'minus-box-outline',
      run: () => void setItemStates(store, list.id, [item.id], isInactive ? 'normal' : 'inactive'),
    },
    (hasLevels || list.sortMode === 'manual') && {
      key: 'addBelow',
      label: t('listDetail.actions.addRowBelow'),
      icon: 'playlist-plus',
      run: onAddBelow ?? (() => createItem(list.id, { afterItemId: item.id })),
    },
    {
      key: 'addSectionAbove',
      label: t('listDetail.actions.addSectionAbove'),
      icon: 'format-list-group-plus',
      run: () =>
        promptForName({
          title: t('sections.new'),
          submit: (title) => addSectionAbove(store, item, title),
        }),
    },
    {
      key: 'duplicate',
      label: t('common.duplicate'),
      icon: 'content-copy',
      swipeTint: hasLevels ? undefined : 'yellow',
      run: () => void duplicateItem(store, item),
    },
    sections.length > 0 && {
      key: 'moveToSection',
      label: t('listDetail.actions.moveToSection'),
      icon: 'format-list-group',
      run: pickSection,
    },
    hasOtherLists && {
      key: 'moveToList',
      label: t('listDetail.actions.moveToList'),
      icon: 'file-move-outline',
      run: () =>
        pickList(list, [item], (targetList) => {
          onRemove?.();
          void moveItemsToList(store, list.id, [item.id], targetList);
        }),
    },
    createDeleteAction(t, () => {
      onRemove?.();
      void deleteItems(store, list.id, [item.id]);
    }),
  ];
  return actions.filter((action) => action !== false);
}
