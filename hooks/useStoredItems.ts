import { useMemo } from 'react';

import { getOrderedItems } from '@/lib/items/itemIndex';
import type { Item } from '@/lib/model/item';

import { useItemIndex, useItemLoading } from './useListData';

/** All items of a list, to say what an edit does to them. Undefined until they have loaded. */
export function useStoredItems(listId: string): Item[] | undefined {
  useItemLoading(listId);
  const index = useItemIndex(listId);
  return useMemo(() => (index?.isComplete ? getOrderedItems(index) : undefined), [index]);
}
