import { useMemo } from 'react';

import { useAppState } from '@/contexts/StoreContext';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { DerivedListValues } from '@/lib/listTypes/rowDescription';
import type { List } from '@/lib/model/list';

/**
 * The values that depend on several items, such as running balances. They are undefined until all
 * items are loaded. A tick keeps `orderedIds` and `itemsById`, so it computes nothing.
 */
export function useDerivedValues(list: List): DerivedListValues | undefined {
  const orderedIds = useAppState(({ itemIndexesByListId }) => {
    const index = itemIndexesByListId.get(list.id);
    return index?.isComplete && listTypes[list.type].deriveValues ? index.orderedIds : undefined;
  });
  const itemsById = useAppState((state) => state.itemIndexesByListId.get(list.id)?.itemsById);

  return useMemo(() => {
    if (!orderedIds || !itemsById) return undefined;
    const items = orderedIds.flatMap((itemId) => itemsById.get(itemId) ?? []);
    return listTypes[list.type].deriveValues?.(items, list);
  }, [orderedIds, itemsById, list]);
}
