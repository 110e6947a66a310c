import { COORDINATE_SCALE, PLACE_KINDS, type Place } from '@/lib/places/place';
import { rankPlaces, type RankedCandidate } from '@/lib/places/rankPlaces';
import { isSearchableQuery, splitIntoWords } from '@/lib/places/searchWords';
import type { SqlDriver } from '@/services/database/sqlDriver';

import type { PlaceSearch } from './placeSearch';

const MAX_QUERY_WORD_COUNT = 12;
const MAX_CANDIDATE_COUNT = 60;
const MAX_RESULT_COUNT = 30;
/** Sorts after every character, so it ends the range of the words with a given prefix. */
const LAST_CODE_POINT = '\u{10FFFF}';
/** In a query of several words, a first word this short is taken as complete. */
const MAX_COMPLETE_WORD_LENGTH = 3;

interface PlaceRow extends RankedCandidate {
  id: number;
  kind: number;
  description: string | null;
  region: string | null;
  latitude: number | null;
  longitude: number | null;
  url: string | null;
}

/** Searches the file that `scripts/buildPlaces.ts` writes. */
export function createSqlitePlaceSearch(driver: SqlDriver): PlaceSearch {
  /** The most prominent places with a keyword in the range that also match all `otherWords`. */
  function findCandidates(firstKeyword: string, lastKeyword: string, otherWords: string[]) {
    const keywords = 'coalesce(places.keywords, lower(places.name))';
    const wordCondition = `AND instr(' ' || ${keywords} || ' ' || coalesce(regions.keywords, ''), ' ' || ?)`;
    return driver.query<PlaceRow>(
      `SELECT places.id, kind, places.name, ${keywords} AS keywords, prominence, description,
         regions.name AS region, latitude, longitude, url
       FROM places LEFT JOIN regions ON regions.id = region_id
       WHERE places.id IN (SELECT place_id FROM words WHERE word BETWEEN ? AND ?)
       ${otherWords.map(() => wordCondition).join(' ')}
       ORDER BY places.id LIMIT ${MAX_CANDIDATE_COUNT}`,
      [firstKeyword, lastKeyword, ...otherWords],
    );
  }

  return {
    async searchPlaces(query) {
      const words = splitIntoWords(query).slice(0, MAX_QUERY_WORD_COUNT);
      const [firstWord, ...otherWords] = words;
      if (!firstWord || !isSearchableQuery(query)) return [];

      // Whole words have their own query, or prominent longer names would crowd them out.
      const wholeWordRows = await findCandidates(firstWord, firstWord, otherWords);
      const isComplete = otherWords.length > 0 && firstWord.length <= MAX_COMPLETE_WORD_LENGTH;
      const prefixRows = isComplete
        ? []
        : await findCandidates(`${firstWord} `, firstWord + LAST_CODE_POINT, otherWords);

      const rowsById = new Map([...wholeWordRows, ...prefixRows].map((row) => [row.id, row]));
      return rankPlaces([...rowsById.values()], words)
        .slice(0, MAX_RESULT_COUNT)
        .map(convertToPlace);
    },
    close: () => driver.close(),
  };
}

function convertToPlace(row: PlaceRow): Place {
  const { id, name, region, latitude, longitude } = row;
  const kind = PLACE_KINDS[row.kind] ?? 'town';
  const place = {
    id,
    kind,
    name,
    description: row.description ?? region ?? undefined,
    url: row.url ?? undefined,
  };
  if (latitude === null || longitude === null) return place;

  const address = region ? `${name}, ${region}` : name;
  return {
    ...place,
    address,
    coordinate: { latitude: latitude / COORDINATE_SCALE, longitude: longitude / COORDINATE_SCALE },
    url: place.url ?? createWikipediaSearchUrl(address),
  };
}

/** The source data has no article for a town, and a guessed title can be of another town. */
function createWikipediaSearchUrl(address: string): string {
  return `https://en.wikipedia.org/w/index.php?search=${encodeURIComponent(address)}`;
}
