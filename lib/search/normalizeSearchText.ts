/** Letters that Unicode decomposition leaves unchanged, and typographic quotes. */
const REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ß: 'ss',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. */
const ACCENT_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]/g;
const NON_ASCII_PATTERN = /[^\n -~]/;

/** Removes letter case and accents. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_PATTERN, (letter) => REPLACEMENTS[letter] ?? letter);
}

export function normalizeQuery(query: string): string {
  return normalizeSearchText(query.trim());
}

export function includesQuery(text: string, normalizedQuery: string): boolean {
  return normalizeSearchText(text).includes(normalizedQuery);
}
