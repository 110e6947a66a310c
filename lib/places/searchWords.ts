import { normalizeSearchText } from '@/lib/search/normalizeSearchText';

/** A single letter matches a tenth of the place file, and none of it usefully. */
const MIN_QUERY_LENGTH = 2;

export const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

export function abbreviateWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** The place file and queries are split by the same rule. "McDonald’s" is one word. */
export function splitIntoWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/['ʻʼ`]/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((word) => word !== '');
}

export function isSearchableQuery(query: string): boolean {
  return splitIntoWords(query).join(' ').length >= MIN_QUERY_LENGTH;
}
