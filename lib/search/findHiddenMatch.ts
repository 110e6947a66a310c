import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import { getExcerpt } from './getExcerpt';
import { createItemTextsReader } from './itemSearchText';
import { includesQuery, normalizeQuery } from './normalizeSearchText';

/** About one line of a row on a phone. A match after it may be cut off. */
const VISIBLE_LENGTH = 40;

/** An excerpt of the item's text that matches `query`, unless one of `shownTexts` shows a match. */
export function findHiddenMatch(
  item: Item,
  list: List,
  query: string,
  shownTexts: readonly (string | undefined)[],
): string | undefined {
  const normalizedQuery = normalizeQuery(query);
  const containsQuery = (text = '') => includesQuery(text, normalizedQuery);
  if (!normalizedQuery) return undefined;
  if (shownTexts.some((text) => containsQuery(text?.slice(0, VISIBLE_LENGTH)))) return undefined;

  const text = createItemTextsReader(list)(item).find(containsQuery);
  return text && getExcerpt(text, query);
}
