import { findSortedIndex } from '@/lib/collections/findSortedIndex';
import { getItemLabel } from '@/lib/items/itemLabel';
import { listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY, type Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { compareOrder } from '@/lib/ordering/order';

/** Takes items in manual order and returns them in the list's sort order. */
export type ItemSorter = (items: readonly Item[]) => readonly Item[];

interface SortRule<Key> {
  /** An item without a key sorts last. */
  getKey(item: Item): Key | undefined;
  /** Gets only keys that differ. */
  compareKeys(first: Key, second: Key): number;
  /** -1 puts items with equal keys in reverse manual order. */
  tieDirection: 1 | -1;
}

export function createItemSorter(
  { type, sortMode, categories }: Pick<List, 'type' | 'sortMode' | 'categories'>,
  languageTag: string,
): ItemSorter {
  switch (sortMode) {
    case 'manual':
      return (items) => items;
    case 'title': {
      const { compare } = new Intl.Collator(languageTag, { numeric: true, sensitivity: 'base' });
      return createMergingSorter({ getKey: getItemLabel, compareKeys: compare, tieDirection: 1 });
    }
    case 'category': {
      const indexesByCategory = new Map(categories.map((category, index) => [category, index]));
      indexesByCategory.delete(NO_CATEGORY);
      return createMergingSorter({
        getKey: ({ category }) => indexesByCategory.get(category),
        compareKeys: (first, second) => first - second,
        tieDirection: 1,
      });
    }
    case 'date': {
      const direction = listTypes[type].hasLogDates ? -1 : 1;
      return createMergingSorter({
        getKey: ({ date }) => date,
        compareKeys: (first, second) => (first < second ? -1 : 1) * direction,
        tieDirection: direction,
      });
    }
  }
}

/**
 * The sorter remembers its last result and merges only new and changed items into it, because
 * collation is too slow to repeat for a long list after every edit.
 */
function createMergingSorter<Key>({
  getKey,
  compareKeys,
  tieDirection,
}: SortRule<Key>): ItemSorter {
  type KeyedItem = { item: Item; key: Key | undefined };

  function compareItems(first: KeyedItem, second: KeyedItem): number {
    if (first.key === second.key) return compareOrder(first.item, second.item) * tieDirection;
    if (first.key === undefined) return 1;
    if (second.key === undefined) return -1;
    return (
      compareKeys(first.key, second.key) || compareOrder(first.item, second.item) * tieDirection
    );
  }

  let previousItems: readonly Item[] = [];
  let sortedItems: KeyedItem[] = [];
  return (items) => {
    const { removedItems, addedItems } = diffItems(previousItems, items);
    sortedItems = mergeSorted(
      removedItems.size > 0
        ? sortedItems.filter(({ item }) => !removedItems.has(item))
        : sortedItems,
      addedItems.map((item) => ({ item, key: getKey(item) })).sort(compareItems),
      compareItems,
    );
    // A copy, because a tick updates `items` in place.
    previousItems = items.slice();
    return sortedItems.map(({ item }) => item);
  };
}

/** Both arrays are in manual order. A changed item counts as removed and added. */
function diffItems(previousItems: readonly Item[], items: readonly Item[]) {
  const removedItems = new Set<Item>();
  const addedItems: Item[] = [];
  let index = 0;
  for (const previousItem of previousItems) {
    let item = items[index];
    while (item && item !== previousItem && compareOrder(item, previousItem) < 0) {
      addedItems.push(item);
      item = items[++index];
    }
    if (item === previousItem) index++;
    else removedItems.add(previousItem);
  }
  return { removedItems, addedItems: addedItems.concat(items.slice(index)) };
}

/** Finds the index of each of `newValues` by binary search, so it compares few of `keptValues`. */
function mergeSorted<Value>(
  keptValues: Value[],
  newValues: Value[],
  compareValues: (first: Value, second: Value) => number,
): Value[] {
  if (keptValues.length === 0) return newValues;
  const mergedValues: Value[] = [];
  let runStart = 0;
  for (const newValue of newValues) {
    const runEnd = findSortedIndex(keptValues, newValue, compareValues);
    for (const keptValue of keptValues.slice(runStart, runEnd)) mergedValues.push(keptValue);
    mergedValues.push(newValue);
    runStart = runEnd;
  }
  return mergedValues.concat(keptValues.slice(runStart));
}
