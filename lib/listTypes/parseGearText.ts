import { weightKind } from '@/lib/fields/kinds/measurementKinds';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { Item } from '@/lib/model/item';
import type { FieldValue } from '@/lib/model/values';
import { FRACTION_SOURCE } from '@/lib/numbers/fractions';

import { defineField } from './defineField';

/** A longer text is prose. The limit also bounds the backtracking of the patterns below. */
const MAX_TEXT_LENGTH = 160;

const NUMBER = String.raw`(?:${FRACTION_SOURCE}|\d+(?:[.,]\d+)*|[.,]\d+)`;
/** Only pounds take a second term, so the capacity in "Bottle 32 oz 6 oz" stays in the title. */
const WEIGHT = `${NUMBER} ?lbs?,? ?${NUMBER} ?oz|${NUMBER} ?(?:k?g|grams?|oz|ounces?|lbs?|pounds?)`;
const SEPARATOR = '(?:,? | [-–] |: )';

const TRAILING_WEIGHT_PATTERN = new RegExp(`^(.+?)${SEPARATOR}(${WEIGHT})$`, 'i');
const TRAILING_FLAG_PATTERN = /^(.+?),? (worn|consumable)$/i;
/** After a number, "x 10" is a dimension, as in "Tarp 8 x 10". */
const TRAILING_COUNT_PATTERN = /^(.*?[^\d,]),? [x×] ?(\d{1,3})$/i;
/** A count needs its "x", because gear is often named like "20 degree quilt". */
const LEADING_COUNT_PATTERN = /^(\d{1,3}) ?[x×] (\D.*)$/i;

const weightField = defineField('weight', 'weight');

/**
 * Reads a title and then a weight, a count and "worn" or "consumable" in any order, as in
 * "Socks 45 g x2 worn". Returns undefined if `text` has none of these values.
 */
export function parseGearText(text: string, context: FormatContext): Partial<Item> | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const fields: Record<string, FieldValue> = {};
  let title = text.trim().replace(/\s+/g, ' ');

  let value = readTrailingValue(title, context);
  while (value && !(value.key in fields)) {
    fields[value.key] = value.value;
    title = value.remainingText;
    value = readTrailingValue(title, context);
  }

  const [, countText, countedTitle] = LEADING_COUNT_PATTERN.exec(title) ?? [];
  if (countedTitle && !('quantity' in fields)) {
    fields.quantity = Number(countText);
    title = countedTitle;
  }
  return Object.keys(fields).length > 0 ? { title, fields } : undefined;
}

interface TrailingValue {
  key: string;
  value: FieldValue;
  remainingText: string;
}

function readTrailingValue(text: string, context: FormatContext): TrailingValue | undefined {
  const [, beforeFlag, flag] = TRAILING_FLAG_PATTERN.exec(text) ?? [];
  if (beforeFlag && flag)
    return { key: flag.toLowerCase(), value: true, remainingText: beforeFlag };

  const [, beforeCount, countText] = TRAILING_COUNT_PATTERN.exec(text) ?? [];
  if (beforeCount) return { key: 'quantity', value: Number(countText), remainingText: beforeCount };

  const [, beforeWeight, weightText] = TRAILING_WEIGHT_PATTERN.exec(text) ?? [];
  if (!beforeWeight || !weightText) return undefined;
  const result = weightKind.parse(weightText, weightField, context);
  return result.isValid
    ? { key: 'weight', value: result.value, remainingText: beforeWeight }
    : undefined;
}
