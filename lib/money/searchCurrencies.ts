import currencies from 'currency-codes/data';

import { normalizeQuery, normalizeSearchText } from '@/lib/search/normalizeSearchText';

export interface Currency {
  code: string;
  name: string;
}

export function getCurrencyName(code: string): string | undefined {
  return currencies.find((currency) => currency.code === code)?.currency;
}

/**
 * Matches the code, the name or a country. Codes that start with `query` come first, then such
 * names, then `preferredCodes`.
 */
export function searchCurrencies(query: string, preferredCodes: readonly string[]): Currency[] {
  const normalizedQuery = normalizeQuery(query);
  const startsWithQuery = (text: string) => text.toLowerCase().startsWith(normalizedQuery);
  const getRank = ({ code, name }: Currency) =>
    (startsWithQuery(code) ? 0 : 4) +
    (startsWithQuery(name) ? 0 : 2) +
    (preferredCodes.includes(code) ? 0 : 1);
  return currencies
    .filter(({ code, currency, countries }) =>
      normalizeSearchText([code, currency, ...countries].join('\n')).includes(normalizedQuery),
    )
    .map(({ code, currency }) => ({ code, name: currency }))
    .sort((first, second) => getRank(first) - getRank(second));
}
