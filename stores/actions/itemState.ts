import { changeItemStates, getToggledState } from '@/lib/items/itemState';
import type { Item } from '@/lib/model/item';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';

export function toggleItem(store: AppStore, { id, listId }: Pick<Item, 'id' | 'listId'>) {
  store.services.haptics.play('tick');
  return runOperation(store, {
    listIds: [listId],
    computeChanges(context) {
      const item = context.getItemIndex(listId).itemsById.get(id);
      return item ? changeItemStates(context, [item], getToggledState(item.state)) : {};
    },
  });
}
