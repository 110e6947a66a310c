import { FRACTION_SOURCE, parseFraction } from '@/lib/numbers/fractions';
import { isAmbiguousNumberText, normalizeNumberText } from '@/lib/numbers/normalizeNumberText';
import { convertPoundsAndOunces } from '@/lib/units/convertPoundsAndOunces';

import { isShoppingUnit, isWeightOrVolumeUnit } from './shoppingUnits';

export interface ShoppingEntry {
  title: string;
  quantity?: number;
  unit?: string;
}

/** A larger number is more likely a product code than a quantity. */
const MAX_QUANTITY = 99_999;
/** A longer text is prose. The limit also bounds the backtracking of the patterns below. */
const MAX_ENTRY_LENGTH = 120;

/** "1 1/2", "1/2", "1½", "1,5" or "3". */
const NUMBER = String.raw`${FRACTION_SOURCE}|\d*[.,]?\d+`;
const LEADING_NUMBER_PATTERN = new RegExp(`^(${NUMBER})(.+)$`);
const TRAILING_COUNT_PATTERN = /^(.+) [x×] ?(\d+)$/i;
const TRAILING_MEASURE_PATTERN = new RegExp(`^(.+?) (${NUMBER}) ?([a-z]+)$`, 'i');
/** A comma between two digits is part of a number. */
const SEPARATOR_PATTERN = /;|,(?!\d)|(?<!\d),/;

/**
 * Reads "3 oranges, 500 g rice" as two entries with quantities. A text for which `isKnownTitle`
 * is true stays as it is, so "7 Up" needs correcting only once.
 */
export function parseShoppingText(
  text: string,
  decimalSeparator: string,
  isKnownTitle: (title: string) => boolean = () => false,
): ShoppingEntry[] {
  const parts = isKnownTitle(text.trim()) ? [text] : text.split(SEPARATOR_PATTERN);
  return parts
    .map((part) => part.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .map((title) => {
      if (title.length > MAX_ENTRY_LENGTH || isKnownTitle(title)) return { title };
      const entryText = convertPoundsAndOunces(title);
      const reading = readLeadingQuantity(entryText) ?? readTrailingQuantity(entryText);
      const quantity = reading && parseQuantity(reading.numberText, decimalSeparator);
      const isUsable = quantity && quantity <= MAX_QUANTITY && isProductName(reading.title);
      return isUsable ? { title: reading.title, quantity, unit: reading.unit } : { title };
    });
}

interface QuantityReading {
  title: string;
  numberText: string;
  unit?: string;
}

function isProductName(text: string): boolean {
  return /\p{L}/u.test(text) && !isWeightOrVolumeUnit(text);
}

function readLeadingQuantity(text: string): QuantityReading | undefined {
  const [, numberText, rest] = LEADING_NUMBER_PATTERN.exec(text) ?? [];
  if (!numberText || !rest) return undefined;

  const [, unit = '', title = ''] = /^ ?(fl oz|\S+) (?:of )?(.+)$/i.exec(rest) ?? [];
  if (/^[x×]$/i.test(unit)) return { title, numberText };
  if (isShoppingUnit(unit)) return { title, numberText, unit };
  // Without a space, the number belongs to the name, as in "2% milk".
  return rest.startsWith(' ') ? { title: rest.trim(), numberText } : undefined;
}

function readTrailingQuantity(text: string): QuantityReading | undefined {
  const [, title, numberText, unit] =
    TRAILING_COUNT_PATTERN.exec(text) ?? TRAILING_MEASURE_PATTERN.exec(text) ?? [];
  if (!title || !numberText || (unit && !isShoppingUnit(unit))) return undefined;
  return { title, numberText, unit };
}

function parseQuantity(text: string, decimalSeparator: string): number | undefined {
  const fraction = parseFraction(text);
  if (fraction !== undefined) return fraction;
  if (isAmbiguousNumberText(text, decimalSeparator)) return undefined;
  // A decimal comma is accepted in every locale, unless it can be a thousands separator.
  return Number(normalizeNumberText(text, decimalSeparator) ?? text.replace(',', '.'));
}
