import { getBucket } from '@/lib/collections/getBucket';
import type { Item } from '@/lib/model/item';

/** Oldest first, with undated items before all others. Ties keep the order of `items`. */
export function sortChronologically(items: readonly Item[]): Item[] {
  // Sorting the distinct dates needs no comparator, which an interpreter is slow to call.
  const itemsByDate = new Map<string, Item[]>();
  for (const item of items) getBucket(itemsByDate, item.date ?? '').push(item);
  return [...itemsByDate.keys()].sort().flatMap((date) => itemsByDate.get(date) ?? []);
}
