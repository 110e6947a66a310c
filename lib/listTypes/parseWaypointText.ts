import { commonFields } from '@/lib/fields/commonFields';
import { coordinateKind } from '@/lib/fields/kinds/coordinateKind';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { Item } from '@/lib/model/item';
import type { Coordinate } from '@/lib/model/values';

/** Leaves room for a map link, and bounds the number of word boundaries that are tried. */
const MAX_TEXT_LENGTH = 500;

/** Without a degree sign or decimals, two numbers are part of a name such as "Camp 2 3". */
const COORDINATE_HINT_PATTERN = /[°º]|\d[.,]\d{2}.+\d[.,]\d{2}/;
const MILE_MARKER_PATTERN = /^(.+?),? mile (\d{1,6}(?:[.,]\d{1,2})?)$/i;

/**
 * Reads a name, an optional mile marker and an optional coordinate, as in
 * "Hauser Creek mile 15.4 32.6629, -116.5442". Returns undefined if `text` is only a name.
 */
export function parseWaypointText(text: string, context: FormatContext): Partial<Item> | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const { name, coordinate } = splitTrailingCoordinate(text.trim().replace(/\s+/g, ' '), context);
  const [, title, mileText] = MILE_MARKER_PATTERN.exec(name) ?? [];
  if (mileText) {
    return { title, coordinate, fields: { mileMarker: Number(mileText.replace(',', '.')) } };
  }
  return coordinate && { title: name || undefined, coordinate };
}

/** The longest run of final words that is a coordinate wins, so degrees keep their minutes. */
function splitTrailingCoordinate(
  text: string,
  context: FormatContext,
): { name: string; coordinate?: Coordinate } {
  const words = text.split(' ');
  for (let index = 0; index < words.length; index++) {
    const candidate = words.slice(index).join(' ');
    if (!COORDINATE_HINT_PATTERN.test(candidate)) break;
    const result = coordinateKind.parse(candidate, commonFields.coordinate, context);
    if (!result.isValid) continue;
    return {
      name: words
        .slice(0, index)
        .join(' ')
        .replace(/[,:;]$/, ''),
      coordinate: result.value,
    };
  }
  return { name: text };
}
