import type { Item } from '@/lib/model/item';

/** Oldest first, with undated items before all others. Ties keep the order of `items`. */
export function sortChronologically(items: readonly Item[]): Item[] {
  return [...items].sort(({ date: first = '' }, { date: second = '' }) => {
    if (first === second) return 0;
    return first < second ? -1 : 1;
  });
}
