import { isCurrencyMarker } from './currencyMarkers';

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** A number whose points and commas have not been assigned a meaning yet. */
export interface NumberParts {
  isNegative: boolean;
  /** True if "CR" follows the number. */
  isCredit?: boolean;
  /** Digits, points and commas. */
  digits: string;
  exponent?: string;
  /** The text beside the number, such as "€", "EUR" or "kg". */
  unit?: string;
}

const MAX_NUMBER_TEXT_LENGTH = 60;
const SIMPLE_PATTERN = /^(-?)([$€£]?)(\d+(?:[.,]\d+)*)$/;
const NUMBER_PATTERN =
  /^([^\d.,]*)([.,]?\d+(?:[.,]\d+|[ '’]\d{3}(?!\d))*)(e[+-]?\d\d?)?[.,]?(\D*)$/i;
const GROUPED_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?$/,
  ',': /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/,
};

/** Accepts a currency or unit on either side, and "-5", "5-", "(5)" and "5 DR" as negative. */
export function splitNumberText(text: string): NumberParts | undefined {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return undefined;
  const match = SIMPLE_PATTERN.exec(text);
  if (match)
    return { isNegative: match[1] === '-', digits: match[3] ?? '', unit: match[2] || undefined };

  // NFKC would turn the "½" of "1½" into more digits.
  if (/\p{No}/u.test(text)) return undefined;
  const plainText = text.normalize('NFKC').replace(/[−–]/g, '-').replace(/^'/, '');
  const [, prefix = '', digits, exponent, suffix = ''] = NUMBER_PATTERN.exec(plainText) ?? [];
  if (!digits) return undefined;

  const prefixUnit = prefix.replace(/[-+( ]/g, '');
  if (prefixUnit && !isCurrencyMarker(prefixUnit)) return undefined;
  const suffixUnit = suffix.replace(/\b[CD]R\b|[-+).]/gi, '').trim();
  // "12,-" is a whole amount in German, not a negative one.
  const hasMinusSuffix = /-|\bDR\b/i.test(suffix) && !plainText.includes(',-');
  return {
    isNegative: /[-(]/.test(prefix) || hasMinusSuffix,
    isCredit: /\bCR\b/i.test(suffix),
    digits: digits.replace(/[ '’]/g, ''),
    exponent,
    unit: suffixUnit || prefixUnit || undefined,
  };
}

export function fitsDecimalSeparator(
  { digits }: NumberParts,
  separator: DecimalSeparator,
): boolean {
  return GROUPED_PATTERNS[separator].test(digits);
}

/** Returns digits with a decimal point, or undefined if `parts` does not fit `separator`. */
export function joinNumberParts(
  parts: NumberParts,
  separator: DecimalSeparator,
): string | undefined {
  if (!fitsDecimalSeparator(parts, separator)) return undefined;
  const digits =
    separator === '.'
      ? parts.digits.replaceAll(',', '')
      : parts.digits.replaceAll('.', '').replace(',', '.');
  const magnitude = parts.exponent ? String(Number(digits + parts.exponent)) : digits;
  return parts.isNegative ? `-${magnitude}` : magnitude;
}
