import { useMemo } from 'react';

import { useItemIndex, useItemLoading } from '@/hooks/useListData';
import { getOrderedItems } from '@/lib/items/itemIndex';
import type { Item } from '@/lib/model/item';

/** All items of a list, to say what an edit does to them. Undefined until they have loaded. */
export function useStoredItems(listId: string): Item[] | undefined {
  useItemLoading(listId);
  const index = useItemIndex(listId);
  return useMemo(() => (index?.isComplete ? getOrderedItems(index) : undefined), [index]);
}
