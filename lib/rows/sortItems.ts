import { getItemLabel } from '@/lib/items/itemLabel';
import { listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY, type Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { compareOrder } from '@/lib/ordering/order';

type CompareItems = (first: Item, second: Item) => number;

/** Takes items in manual order and returns them in the list's sort order. */
export type ItemSorter = (items: readonly Item[]) => readonly Item[];

type SortOptions = Pick<List, 'type' | 'sortMode' | 'categories'>;

/**
 * The sorter remembers its last result and merges only new and changed items into it, because
 * collation is too slow to repeat for a long list after every edit.
 */
export function createItemSorter(options: SortOptions, languageTag: string): ItemSorter {
  if (options.sortMode === 'manual') return (items) => items;

  const compareItems = createComparator(options, languageTag);
  let sortedItems: readonly Item[] = [];
  let previousItems = new Set<Item>();
  return (items) => {
    const currentItems = new Set(items);
    const keptItems = sortedItems.filter((item) => currentItems.has(item));
    const newItems = items.filter((item) => !previousItems.has(item)).sort(compareItems);
    sortedItems = mergeSorted(keptItems, newItems, compareItems);
    previousItems = currentItems;
    return sortedItems;
  };
}

function createComparator(
  { type, sortMode, categories }: SortOptions,
  languageTag: string,
): CompareItems {
  if (sortMode === 'title') {
    const collator = new Intl.Collator(languageTag, { numeric: true, sensitivity: 'base' });
    return (first, second) =>
      compareOptional(getItemLabel(first), getItemLabel(second), collator.compare) ||
      compareOrder(first, second);
  }

  if (sortMode === 'category') {
    const indexesByCategory = new Map(categories.map((category, index) => [category, index]));
    indexesByCategory.delete(NO_CATEGORY);
    const getIndex = ({ category }: Item) => indexesByCategory.get(category) ?? categories.length;
    return (first, second) => getIndex(first) - getIndex(second) || compareOrder(first, second);
  }

  const direction = listTypes[type].hasLogDates ? -1 : 1;
  const compareDates = (first: string, second: string) => (first < second ? -1 : 1) * direction;
  return (first, second) =>
    compareOptional(first.date, second.date, compareDates) ||
    compareOrder(first, second) * direction;
}

/** Sorts a missing value last. `compareValues` gets only values that differ. */
function compareOptional(
  first: string | undefined,
  second: string | undefined,
  compareValues: (first: string, second: string) => number,
): number {
  if (first === second) return 0;
  if (first === undefined) return 1;
  return second === undefined ? -1 : compareValues(first, second);
}

/** Finds the index of each of `newItems` by binary search, so it compares few of `keptItems`. */
function mergeSorted(keptItems: Item[], newItems: Item[], compareItems: CompareItems): Item[] {
  if (keptItems.length === 0) return newItems;
  const runs: Item[][] = [];
  let runStart = 0;
  for (const newItem of newItems) {
    let low = runStart;
    let high = keptItems.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (compareItems(keptItems[middle] ?? newItem, newItem) < 0) low = middle + 1;
      else high = middle;
    }
    runs.push(keptItems.slice(runStart, low), [newItem]);
    runStart = low;
  }
  runs.push(keptItems.slice(runStart));
  return runs.flat();
}
