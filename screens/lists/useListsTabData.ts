import { useShallow } from 'zustand/react/shallow';

import { useAppState } from '@/contexts/StoreContext';
import type { ListsTabData } from '@/lib/lists/placement';

/** Keeps its identity while only items change, so a tick does not render the Lists tab. */
export function useListsTabData(): ListsTabData {
  return useAppState(useShallow(({ lists, bundles, sections }) => ({ lists, bundles, sections })));
}
