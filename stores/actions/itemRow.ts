import { setFieldValue } from '@/lib/fields/fieldAccess';
import { dueDoneField, isDueDone } from '@/lib/items/dueState';
import { updateItem } from '@/lib/items/updateItem';
import type { Item } from '@/lib/model/item';

import type { AppStore } from '../appStore';
import { runOptimisticOperation } from '../runOperation';

function commitTick(store: AppStore, item: Item, getChangedValues: (item: Item) => Partial<Item>) {
  store.services.haptics.play('tick');
  return runOptimisticOperation(store, {
    listId: item.listId,
    computeChanges: (context) => updateItem(context, item, getChangedValues),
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
  return commitTick(store, item, (storedItem) =>
    setFieldValue(storedItem, dueDoneField, !isDueDone(storedItem)),
  );
}
