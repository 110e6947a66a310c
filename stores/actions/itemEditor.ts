import type { EditorTarget } from '@/lib/itemForm/editedItem';
import { insertEditedItem, updateEditedItem } from '@/lib/itemForm/saveItemChanges';
import { createItemIndex } from '@/lib/items/itemIndex';
import type { ItemSource } from '@/lib/items/sectionItems';
import type { Item } from '@/lib/model/item';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';
import { expandAncestors, showLevelRefusal } from './outline';

/** The data as it is now, for reading outside an operation. A list that is not loaded is empty. */
export function getItemSource(store: AppStore): ItemSource {
  const { lists, sections, itemIndexesByListId } = store.getState();
  return {
    lists,
    sections,
    getItemIndex: (listId) => itemIndexesByListId.get(listId) ?? createItemIndex([]),
  };
}

/** Resolves to false if nothing was stored. The user has then been told why. */
export async function saveEditedItem(
  store: AppStore,
  { initialItem, isNew, position }: EditorTarget,
  editedItem: Item,
): Promise<boolean> {
  let isRefused = false;
  const changeSet = await runOperation(store, {
    listIds: [initialItem.listId],
    computeChanges(context) {
      if (isNew) return insertEditedItem(context, editedItem, position);
      const { refusal, changeSet: changes = {} } = updateEditedItem(
        context,
        initialItem,
        editedItem,
      );
      if (refusal) showLevelRefusal(store, refusal);
      isRefused = refusal !== undefined;
      return changes;
    },
  });
  if (!changeSet || isRefused) return false;

  if (isNew) store.services.haptics.play('add');
  const hasNewParent = editedItem.level > 1 && (isNew || editedItem.level !== initialItem.level);
  if (hasNewParent) await expandAncestors(store, editedItem);
  return true;
}
