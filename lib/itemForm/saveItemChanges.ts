import isEqual from 'fast-deep-equal';

import { type ChangeSet } from '@/lib/changes/changeSet';
import { copyChangedValues } from '@/lib/changes/copyChangedValues';
import type { OperationContext } from '@/lib/changes/operationContext';
import { insertItems, type ItemPosition } from '@/lib/items/insertItems';
import { getCategoryChanges } from '@/lib/lists/categories';
import type { Item } from '@/lib/model/item';
import { changeLevel, type LevelChange } from '@/lib/outline/changeLevel';

import { mergeSubitems } from './mergeSubitems';

export function insertEditedItem(
  context: OperationContext,
  item: Item,
  position?: ItemPosition,
): ChangeSet {
  const list = context.lists.get(item.listId);
  if (!list) throw new Error(`List ${item.listId} of the new item does not exist`);
  const values = { ...item, createdAt: context.now.toISOString() };
  return {
    ...insertItems(context, list.id, [values], position),
    lists: getCategoryChanges(list, [item.category]),
  };
}

/**
 * Writes what differs between `initialItem` and `editedItem` onto the stored item, so that a
 * change made while the editor was open stays.
 */
export function updateEditedItem(
  context: OperationContext,
  initialItem: Item,
  editedItem: Item,
): LevelChange {
  const { id, listId } = initialItem;
  const list = context.lists.get(listId);
  const storedItem = context.getItemIndex(listId).itemsById.get(id);
  if (!list || !storedItem) throw new Error(`Item ${id} is no longer in list ${listId}`);

  const item: Item = {
    ...copyChangedValues(storedItem, initialItem, editedItem),
    subitems: mergeSubitems(storedItem.subitems, initialItem.subitems, editedItem.subitems),
  };
  if (isEqual(item, storedItem)) return { changeSet: {} };

  const lists =
    item.category === storedItem.category ? [] : getCategoryChanges(list, [item.category]);
  if (item.level === storedItem.level) {
    return { changeSet: { lists, items: [{ id, before: storedItem, after: item }] } };
  }
  const levelChange = changeLevel(context, item, item.level);
  return levelChange.refusal ? levelChange : { changeSet: { ...levelChange.changeSet, lists } };
}
