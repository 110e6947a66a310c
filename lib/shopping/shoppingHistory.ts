import type { Item } from '@/lib/model/item';
import { normalizeQuery } from '@/lib/search/normalizeSearchText';

const MAX_SUGGESTION_COUNT = 6;

/** One item for each title that the list has or had, by normalized title. */
export type ShoppingHistory = ReadonlyMap<string, Item>;

/** Of several items with the same title, the last one counts. */
export function createShoppingHistory(items: readonly Item[]): ShoppingHistory {
  const history = new Map<string, Item>();
  for (const item of items) if (item.title) history.set(normalizeQuery(item.title), item);
  return history;
}

export function findInHistory(history: ShoppingHistory, title: string): Item | undefined {
  return history.get(normalizeQuery(title));
}

/** The items whose title starts with `text`, then those with a later word that starts with it. */
export function findSuggestions(history: ShoppingHistory, text: string): Item[] {
  const query = normalizeQuery(text);
  if (!query) return [];
  const titleMatches: Item[] = [];
  const wordMatches: Item[] = [];
  for (const [title, item] of history) {
    if (title.startsWith(query)) titleMatches.push(item);
    else if (title.includes(` ${query}`)) wordMatches.push(item);
    if (titleMatches.length === MAX_SUGGESTION_COUNT) break;
  }
  return [...titleMatches, ...wordMatches].slice(0, MAX_SUGGESTION_COUNT);
}
