import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import { getItemTotals } from './itemTotals';
import { accumulateTotals, type Totals } from './totals';

/** The totals of items that are not stored, and so have no stored totals. */
export function sumItemTotals(items: readonly Item[], list: List): Totals {
  const totals = {};
  for (const item of items) accumulateTotals(totals, getItemTotals(item, list));
  return totals;
}
