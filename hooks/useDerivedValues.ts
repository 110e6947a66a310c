import { useMemo } from 'react';

import { useAppState } from '@/contexts/StoreContext';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { DerivedListValues } from '@/lib/listTypes/rowDescription';
import type { List } from '@/lib/model/list';

import { useManualItems } from './useListData';

/**
 * The values that depend on several items, such as running balances. They are undefined until all
 * items are loaded. A tick does not compute them again.
 */
export function useDerivedValues(list: List): DerivedListValues | undefined {
  const items = useManualItems(list.id);
  const isComplete = useAppState((state) => state.itemIndexesByListId.get(list.id)?.isComplete);
  return useMemo(
    () => (isComplete ? listTypes[list.type].deriveValues?.(items, list) : undefined),
    [isComplete, items, list],
  );
}
