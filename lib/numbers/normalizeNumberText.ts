const PLAIN_NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const COMMA_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const SINGLE_POINT_GROUP_PATTERN = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;

/** The number pads of Arabic and Persian devices type their own digits. */
function toAsciiDigits(text: string): string {
  // The code of each of these digits ends in the digit's value.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/**
 * True for text such as "1.234" where the decimal separator is a comma: the point may be a
 * thousands separator or a decimal point.
 */
export function isAmbiguousNumberText(text: string, decimalSeparator: string): boolean {
  return decimalSeparator === ',' && SINGLE_POINT_GROUP_PATTERN.test(text.trim());
}

/**
 * Converts a typed number to digits with a decimal point, or returns undefined if `text` is not a
 * number or is ambiguous. Accepts `decimalSeparator`, the point and well-formed digit grouping.
 */
export function normalizeNumberText(text: string, decimalSeparator: string): string | undefined {
  if (decimalSeparator === '.' && PLAIN_NUMBER_PATTERN.test(text)) return text;
  if (isAmbiguousNumberText(text, decimalSeparator)) return undefined;

  let digits = toAsciiDigits(text)
    .trim()
    .replace('−', '-')
    .replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1');
  if (decimalSeparator === ',' && POINT_GROUPED_PATTERN.test(digits)) {
    digits = digits.replaceAll('.', '');
  } else if (decimalSeparator === '.' && COMMA_GROUPED_PATTERN.test(digits)) {
    digits = digits.replaceAll(',', '');
  }
  digits = digits.replace(decimalSeparator, '.');
  return PLAIN_NUMBER_PATTERN.test(digits) ? digits : undefined;
}
