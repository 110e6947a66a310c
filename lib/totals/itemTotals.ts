import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import type { Totals } from './totals';

/** What one item adds to its list's totals. An inactive item counts only in `itemCount`. */
export function getItemTotals(item: Item, list: List): Totals {
  if (item.state === 'inactive') return { itemCount: 1 };
  return {
    itemCount: 1,
    activeCount: 1,
    completedCount: item.state === 'completed' ? 1 : 0,
    ...listTypes[list.type].getItemTotals?.(item, list),
  };
}
