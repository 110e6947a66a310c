import { useMemo } from 'react';

import { useFormatContext } from '@/contexts/FormatContext';
import { useAppState } from '@/contexts/StoreContext';
import { listTypes } from '@/lib/listTypes/listTypes';
import { sumSubtotal } from '@/lib/listTypes/sumSubtotal';
import type { List } from '@/lib/model/list';

/** The subtotal of a group, or undefined if it has none. `entries` must stay the same on a tick. */
export function useSubtotalText(
  list: List,
  entries: readonly { id: string }[],
): string | undefined {
  const context = useFormatContext(list);
  const itemsById = useAppState((state) => state.itemIndexesByListId.get(list.id)?.itemsById);
  const { subtotal } = listTypes[list.type];
  const sum = useMemo(() => {
    if (!subtotal || !itemsById) return 0;
    return sumSubtotal(
      subtotal,
      entries.flatMap(({ id }) => itemsById.get(id) ?? []),
    );
  }, [subtotal, itemsById, entries]);
  return sum === 0 ? undefined : subtotal?.format(sum, context);
}
