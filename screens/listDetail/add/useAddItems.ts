import { useAppStore } from '@/contexts/StoreContext';
import type { ItemPosition } from '@/lib/items/insertItems';
import type { Item } from '@/lib/model/item';
import { addItems } from '@/stores/actions/items';

/**
 * Returns a function that adds items to the list and passes the id of the last one to `onAdded`.
 * It resolves to false if they could not be stored.
 */
export function useAddItems(listId: string, onAdded: (itemId: string) => void) {
  const store = useAppStore();
  return async (itemValues: readonly Partial<Item>[], position?: ItemPosition) => {
    const changeSet = await addItems(store, listId, itemValues, position);
    const lastInsertion = changeSet?.items?.findLast(({ before }) => !before);
    if (lastInsertion) onAdded(lastInsertion.id);
    return changeSet !== undefined;
  };
}
