import { updateRow } from '@/lib/changes/changeSet';
import type { Item } from '@/lib/model/item';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';

function commitTick(
  store: AppStore,
  { id, listId }: Item,
  getValues: (item: Item) => Partial<Item>,
) {
  store.services.haptics.play('tick');
  return runOperation(store, {
    listIds: [listId],
    computeChanges(context) {
      const item = context.getItemIndex(listId).itemsById.get(id);
      return item ? { items: [updateRow(item, getValues(item))] } : {};
    },
  });
}

export function toggleSubitem(store: AppStore, item: Item, subitemId: string) {
  return commitTick(store, item, ({ subitems }) => ({
    subitems: subitems.map((subitem) =>
      subitem.id === subitemId ? { ...subitem, done: !subitem.done } : subitem,
    ),
  }));
}

export function toggleDueDone(store: AppStore, item: Item) {
  return commitTick(store, item, ({ fields }) => ({
    fields: { ...fields, dueDone: fields.dueDone !== true },
  }));
}
