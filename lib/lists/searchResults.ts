import { getItemLabel } from '@/lib/items/itemLabel';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { sortByOrder } from '@/lib/ordering/order';
import { getExcerpt } from '@/lib/search/getExcerpt';
import { createItemTextsReader } from '@/lib/search/itemSearchText';
import { includesQuery, normalizeQuery } from '@/lib/search/normalizeSearchText';

import type { EntryRow } from './listsTabRows';
import { getEntries, type ListsTabData } from './placement';

export type SearchRow =
  | EntryRow
  | { kind: 'itemGroup'; id: string; list: List; itemCount: number }
  | { kind: 'item'; id: string; item: Item; title?: string; excerpt?: string };

function buildItemRows(list: List, items: readonly Item[], query: string): SearchRow[] {
  const normalizedQuery = normalizeQuery(query);
  const getItemTexts = createItemTextsReader(list);
  const itemRows = sortByOrder(items).map((item): SearchRow => {
    const label = getItemLabel(item);
    const matchingText = getItemTexts(item).find(
      (text) => text !== label && includesQuery(text, normalizedQuery),
    );
    const title = label && getExcerpt(label, query);
    const excerpt = matchingText && getExcerpt(matchingText, query);
    return {
      kind: 'item',
      id: item.id,
      item,
      title,
      excerpt: excerpt === title ? undefined : excerpt,
    };
  });
  return [
    { kind: 'itemGroup', id: `items:${list.id}`, list, itemCount: items.length },
    ...itemRows,
  ];
}

/** The bundles and lists whose name matches `query`, then `matchingItems` grouped by list. */
export function buildSearchRows(
  data: ListsTabData,
  matchingItems: readonly Item[],
  query: string,
): SearchRow[] {
  const normalizedQuery = normalizeQuery(query);
  const hasMatchingName = ({ name }: { name: string }) => includesQuery(name, normalizedQuery);
  const lists = sortByOrder(data.lists.values());

  const bundleRows = sortByOrder(data.bundles.values())
    .filter(hasMatchingName)
    .map((bundle): SearchRow => {
      const listCount = getEntries(data, { bundleId: bundle.id }).length;
      return { kind: 'bundle', id: bundle.id, bundle, listCount };
    });
  const listRows = lists
    .filter(hasMatchingName)
    .map((list): SearchRow => ({ kind: 'list', id: list.id, list }));
  const itemRows = lists.flatMap((list) => {
    const items = matchingItems.filter(({ listId }) => listId === list.id);
    return items.length > 0 ? buildItemRows(list, items, query) : [];
  });
  return [...bundleRows, ...listRows, ...itemRows];
}
