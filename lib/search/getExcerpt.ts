import { includesQuery, normalizeQuery } from './normalizeSearchText';
import { splitByMatches } from './splitByMatches';

/** How many characters of a long text are kept before and after the start of its first match. */
const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_TAIL_LENGTH = 200;

/** The line of `text` that has the first match, shortened so that the match is near its start. */
export function getExcerpt(text: string, query: string): string {
  const normalizedQuery = normalizeQuery(query);
  const line = text.split('\n').find((part) => includesQuery(part, normalizedQuery)) ?? text;
  const [firstSegment, matchSegment] = splitByMatches(line, query);
  const matchIndex =
    firstSegment && matchSegment && !firstSegment.isMatch ? firstSegment.text.length : 0;
  const end = matchIndex + EXCERPT_TAIL_LENGTH;
  if (matchIndex <= EXCERPT_LEAD_LENGTH) return line.slice(0, end);
  const lead = line.slice(matchIndex - EXCERPT_LEAD_LENGTH, matchIndex);
  return `…${lead.slice(lead.indexOf(' ') + 1)}${line.slice(matchIndex, end)}`;
}
