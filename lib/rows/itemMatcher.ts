import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { createSearchTextReader } from '@/lib/search/itemSearchText';
import { normalizeQuery } from '@/lib/search/normalizeSearchText';

/** Returns a function that finds the ids matching a query. It normalizes each item only once. */
export function createItemMatcher(list: List) {
  const readSearchText = createSearchTextReader(list);
  const searchTextsByItem = new WeakMap<Item, string>();

  return (items: readonly Item[], query: string): Set<string> => {
    const normalizedQuery = normalizeQuery(query);
    const matchingIds = new Set<string>();
    for (const item of items) {
      const searchText = searchTextsByItem.get(item) ?? readSearchText(item);
      searchTextsByItem.set(item, searchText);
      if (searchText.includes(normalizedQuery)) matchingIds.add(item.id);
    }
    return matchingIds;
  };
}
