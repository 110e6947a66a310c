import { abbreviateWord, splitIntoWords } from './searchWords';

export interface RankedCandidate {
  name: string;
  /** The normalized words of the name and its aliases, separated by spaces. */
  keywords: string;
  /** Ten times the decimal logarithm of a town's population, or an equivalent for other kinds. */
  prominence: number;
}

/** Each bonus is in units of `prominence`: 10 equals a tenfold population. */
const WHOLE_NAME_BONUS = 15;
const WHOLE_WORDS_BONUS = 15;
const NAME_PREFIX_BONUS = 5;

/** Orders `candidates` by prominence and by how closely their names match `queryWords`. */
export function rankPlaces<Candidate extends RankedCandidate>(
  candidates: readonly Candidate[],
  queryWords: readonly string[],
): Candidate[] {
  return candidates
    .map((candidate) => ({ candidate, score: calculateScore(candidate, queryWords) }))
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);
}

function calculateScore(
  { name, keywords, prominence }: RankedCandidate,
  queryWords: readonly string[],
): number {
  const nameWords = splitIntoWords(name);
  const keywordList = keywords.split(' ');
  // Words after the whole name are a region or a country, as in "portland maine".
  const hasWholeName = nameWords.every(
    (word, index) => abbreviateWord(word) === abbreviateWord(queryWords[index] ?? ''),
  );
  const hasWholeWords = hasWholeName || queryWords.every((word) => keywordList.includes(word));
  const isNamePrefix = !hasWholeName && nameWords.join(' ').startsWith(queryWords.join(' '));
  return (
    prominence +
    (hasWholeName ? WHOLE_NAME_BONUS : 0) +
    (hasWholeWords ? WHOLE_WORDS_BONUS : 0) +
    (isNamePrefix ? NAME_PREFIX_BONUS : 0)
  );
}
