import { OUNCES_PER_POUND } from './units';

const POUNDS_AND_OUNCES_PATTERN = /(^| )(\d+) ?lbs?\.? ?(\d+)(?=(?:[.,]\d+)? ?oz\b)/i;

/** Rewrites "1 lb 4 oz" in `text` as "20 oz", for a quantity that has only one unit. */
export function convertPoundsAndOunces(text: string): string {
  return text.replace(
    POUNDS_AND_OUNCES_PATTERN,
    (_match, space: string, pounds: string, ounces: string) =>
      `${space}${Number(pounds) * OUNCES_PER_POUND + Number(ounces)}`,
  );
}
