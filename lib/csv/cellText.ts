import type { Repeat } from '@/lib/model/item';
import type { LocalDate } from '@/lib/model/values';

/** The empty column that identifies the export of a Data list that has no columns of its own. */
export const NO_DATA_COLUMNS_NAME = 'noColumns';

/** Includes text that already starts with apostrophes, so that the escape is reversible. */
const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula. */
export function escapeFormula(text: string): string {
  return text !== '' && FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Joins with " | ". A backslash escapes a pipe or a backslash inside a part. */
export function joinParts(parts: readonly string[]): string {
  return parts.map((part) => part.replace(/[\\|]/g, '\\$&')).join(' | ');
}

export function splitParts(text: string): string[] {
  const parts = [''];
  for (const token of text.split(/(\\[\\|]| ?\| ?)/)) {
    if (/^ ?\| ?$/.test(token)) parts.push('');
    else parts[parts.length - 1] += /^\\[\\|]$/.test(token) ? token.slice(1) : token;
  }
  return parts;
}

/** Returns "monthly", or "monthly from 2027-01-31" where the series did not start on `date`. */
export function formatRepeat({ frequency, anchorDate }: Repeat, date?: LocalDate): string {
  return anchorDate === date ? frequency : `${frequency} from ${anchorDate}`;
}
