const GLYPHS = '¼-¾⅐-⅞';

/** A pattern without groups for "1/2", "1 1/2", "1-1/2", "½" and "1½". */
export const FRACTION_SOURCE = String.raw`(?:\d+[ -])?\d+[/⁄]\d+|(?:\d+ ?)?[${GLYPHS}]`;

const FRACTION_PATTERN = new RegExp(`^(?:${FRACTION_SOURCE})$`);
const GLYPH_PATTERN = new RegExp(`[${GLYPHS}]`);

/** Returns the value of a fraction or a mixed number, or undefined for any other text. */
export function parseFraction(text: string): number | undefined {
  if (!FRACTION_PATTERN.test(text.trim())) return undefined;
  // NFKC spells "½" as "1⁄2", which the space keeps apart from the whole number.
  const digitGroups = text.replace(GLYPH_PATTERN, ' $&').normalize('NFKC').match(/\d+/g) ?? [];
  const [denominator = 0, numerator = 0, wholeNumber = 0] = digitGroups.map(Number).reverse();
  const value = wholeNumber + numerator / denominator;
  return Number.isFinite(value) ? value : undefined;
}
