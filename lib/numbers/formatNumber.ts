import type { LocaleConventions } from '@/lib/i18n/formatContext';

// Constructing an Intl.NumberFormat costs far more than using one, and every row formats numbers.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(
  value: number,
  { languageTag }: LocaleConventions,
  options: Intl.NumberFormatOptions = {},
): string {
  const cacheKey = languageTag + JSON.stringify(options);
  let numberFormat = numberFormats.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(languageTag, options);
    numberFormats.set(cacheKey, numberFormat);
  }
  return numberFormat.format(value).replace('-', '−');
}

/** Formats without grouping or an exponent, as a number is typed into a field. */
export function formatPlainNumber(value: number, decimalSeparator = '.'): string {
  const text = String(value).includes('e')
    ? value.toFixed(20).replace(/\.?0+$/, '')
    : String(value);
  return text.replace('.', decimalSeparator);
}
