import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import { createItemTextsReader } from './itemSearchText';
import { normalizeQuery, normalizeSearchText } from './normalizeSearchText';
import { splitByMatches } from './splitByMatches';

/** About one line of a row on a phone. A match after it may be cut off. */
const VISIBLE_LENGTH = 40;
const LEADING_CONTEXT_LENGTH = 16;
const EXCERPT_LENGTH = 160;

/** An excerpt of the item's text that matches `query`, unless one of `shownTexts` shows a match. */
export function findHiddenMatch(
  item: Item,
  list: List,
  query: string,
  shownTexts: readonly (string | undefined)[],
): string | undefined {
  const normalizedQuery = normalizeQuery(query);
  const containsQuery = (text = '') => normalizeSearchText(text).includes(normalizedQuery);
  if (!normalizedQuery) return undefined;
  if (shownTexts.some((text) => containsQuery(text?.slice(0, VISIBLE_LENGTH)))) return undefined;

  const text = createItemTextsReader(list)(item).find(containsQuery);
  if (text === undefined) return undefined;
  const [firstSegment] = splitByMatches(text, query);
  const matchOffset = firstSegment && !firstSegment.isMatch ? firstSegment.text.length : 0;
  const wordOffset = text.lastIndexOf(' ', matchOffset - LEADING_CONTEXT_LENGTH) + 1;
  const start = Math.max(wordOffset, matchOffset - 2 * LEADING_CONTEXT_LENGTH);
  const excerpt = text.slice(start, start + EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return start > 0 ? `…${excerpt}` : excerpt;
}
