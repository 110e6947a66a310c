/** Scripts from Latin to Cyrillic, which separate their words with spaces. */
const LONG_WORD_PATTERN = /[\u0021-\u052f]{20}/;

/** A name gets two lines, unless it has a word so long that a line would end in the middle of it. */
export function getNameLineCount(name: string): number {
  return LONG_WORD_PATTERN.test(name) ? 1 : 2;
}
