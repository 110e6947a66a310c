import { isCurrencyCode } from '@/lib/money/money';

/** The currencies that each symbol can mean, the most common first. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN', 'ARS', 'CLP', 'COP', 'UYU'],
    US$: ['USD'],
    C$: ['CAD'],
    CA$: ['CAD'],
    A$: ['AUD'],
    AU$: ['AUD'],
    NZ$: ['NZD'],
    HK$: ['HKD'],
    R$: ['BRL'],
    '€': ['EUR'],
    '£': ['GBP'],
    '¥': ['JPY', 'CNY'],
    '₹': ['INR'],
    '₩': ['KRW'],
    '₽': ['RUB'],
    '₺': ['TRY'],
    '₪': ['ILS'],
    '₴': ['UAH'],
    '₱': ['PHP'],
    '₫': ['VND'],
    '฿': ['THB'],
    kr: ['SEK', 'NOK', 'DKK', 'ISK'],
    zł: ['PLN'],
    Kč: ['CZK'],
  }),
);

/** True for a currency symbol or an upper-case ISO 4217 code. */
export function isCurrencyMarker(text: string): boolean {
  return CURRENCIES_BY_SYMBOL.has(text) || isCurrencyCode(text);
}

/** Returns the code that `marker` means. A shared symbol means `preferredCurrency` if it can. */
export function resolveCurrency(marker: string, preferredCurrency: string): string | undefined {
  const currencies = CURRENCIES_BY_SYMBOL.get(marker);
  if (currencies) return currencies.includes(preferredCurrency) ? preferredCurrency : currencies[0];
  const code = marker.toUpperCase();
  return isCurrencyCode(code) ? code : undefined;
}
