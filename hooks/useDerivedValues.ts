import { useMemo } from 'react';

import { useAppState } from '@/contexts/StoreContext';
import { getOwnedSections } from '@/lib/changes/operationContext';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { DerivedListValues } from '@/lib/listTypes/rowDescription';
import type { List } from '@/lib/model/list';
import { sortBySection } from '@/lib/sections/sortBySection';

import { useManualItems } from './useListData';

/**
 * The values that depend on several items, such as running balances. They are undefined until all
 * items are loaded. A tick does not compute them again.
 */
export function useDerivedValues(list: List): DerivedListValues | undefined {
  const items = useManualItems(list.id);
  const isComplete = useAppState((state) => state.itemIndexesByListId.get(list.id)?.isComplete);
  const sections = useAppState((state) => state.sections);
  return useMemo(() => {
    const { deriveValues } = listTypes[list.type];
    if (!isComplete || !deriveValues) return undefined;
    return deriveValues(sortBySection(items, getOwnedSections(sections, list.id)), list);
  }, [isComplete, items, sections, list]);
}
