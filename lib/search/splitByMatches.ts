import { normalizeQuery, normalizeSearchText } from './normalizeSearchText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into the runs that match `query` and the runs between them. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const normalizedQuery = normalizeQuery(query);
  if (!normalizedQuery) return [{ text, isMatch: false }];

  // Normalization changes lengths ("ß" becomes "ss"), so record the source of each code unit.
  let normalizedText = '';
  const sourceOffsets: number[] = [];
  let sourceOffset = 0;
  for (const character of text) {
    normalizedText += normalizeSearchText(character);
    while (sourceOffsets.length < normalizedText.length) sourceOffsets.push(sourceOffset);
    sourceOffset += character.length;
  }

  const segments: TextSegment[] = [];
  let segmentStart = 0;
  let matchIndex = normalizedText.indexOf(normalizedQuery);
  while (matchIndex >= 0) {
    let endIndex = matchIndex + normalizedQuery.length;
    while (sourceOffsets[endIndex] === sourceOffsets[endIndex - 1]) endIndex++;
    const start = sourceOffsets[matchIndex] ?? text.length;
    const end = sourceOffsets[endIndex] ?? text.length;
    segments.push(
      { text: text.slice(segmentStart, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    segmentStart = end;
    matchIndex = normalizedText.indexOf(normalizedQuery, endIndex);
  }
  segments.push({ text: text.slice(segmentStart), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}
