import initSqlJs, { type Database } from 'sql.js';

import { COORDINATE_SCALE, PLACE_KINDS } from '@/lib/places/place';
import { ABBREVIATIONS, splitIntoWords } from '@/lib/places/searchWords';

import {
  readAirports,
  readArticles,
  readBusinesses,
  readTowns,
  type SourcePlace,
} from './data/placeSources';
import { writeAsset } from './data/writeAsset';

const MAX_BYTE_COUNT = 12_000_000;

/** Ids ascend as prominence descends. `places.keywords` is null where it equals lower(name). */
const SCHEMA = `
  CREATE TABLE regions (id INTEGER PRIMARY KEY, name TEXT NOT NULL, keywords TEXT NOT NULL);
  CREATE TABLE places (
    id INTEGER PRIMARY KEY, kind INTEGER NOT NULL, name TEXT NOT NULL, keywords TEXT,
    prominence INTEGER NOT NULL, region_id INTEGER, description TEXT,
    latitude INTEGER, longitude INTEGER, url TEXT
  );
  CREATE TABLE words (word TEXT, place_id INTEGER, PRIMARY KEY (word, place_id)) WITHOUT ROWID;
`;

const SYNONYMS = new Map(
  [...ABBREVIATIONS].flatMap(([word, abbreviation]): [string, string][] => [
    [word, abbreviation],
    [abbreviation, word],
  ]),
);

function getKeywords(texts: readonly string[]): string[] {
  const words = texts.flatMap(splitIntoWords);
  return [...new Set([...words, ...words.flatMap((word) => SYNONYMS.get(word) ?? [])])];
}

function scaleDegrees(degrees: number | undefined): number | null {
  return degrees === undefined ? null : Math.round(degrees * COORDINATE_SCALE);
}

function insertPlaces(database: Database, places: readonly SourcePlace[]): void {
  const insertRegion = database.prepare('INSERT INTO regions VALUES (?, ?, ?)');
  const insertPlace = database.prepare('INSERT INTO places VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const insertWord = database.prepare('INSERT INTO words VALUES (?, ?)');
  const regionIdsByName = new Map<string, number>();

  function ensureRegion({ names, aliases }: NonNullable<SourcePlace['region']>): number {
    const name = [...new Set(names.filter(Boolean))].join(', ');
    const existingId = regionIdsByName.get(name);
    if (existingId !== undefined) return existingId;
    const id = regionIdsByName.size;
    regionIdsByName.set(name, id);
    insertRegion.run([id, name, getKeywords([name, ...aliases]).join(' ')]);
    return id;
  }

  places.forEach((place, id) => {
    const keywords = getKeywords([place.name, ...(place.aliases ?? [])]);
    const keywordText = keywords.join(' ');
    // SQLite's lower() changes only ASCII letters.
    const lowerCaseName = place.name.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
    insertPlace.run([
      id,
      PLACE_KINDS.indexOf(place.kind),
      place.name,
      keywordText === lowerCaseName ? null : keywordText,
      place.prominence,
      place.region ? ensureRegion(place.region) : null,
      place.description ?? null,
      scaleDegrees(place.coordinate?.latitude),
      scaleDegrees(place.coordinate?.longitude),
      place.url ?? null,
    ]);
    for (const keyword of keywords) insertWord.run([keyword, id]);
  });
}

async function buildPlaces(): Promise<void> {
  const places = [readTowns(), readAirports(), readBusinesses(), readArticles()]
    .flat()
    .sort((first, second) => second.prominence - first.prominence);

  const database = new (await initSqlJs()).Database();
  database.exec(`${SCHEMA} BEGIN;`);
  insertPlaces(database, places);
  database.exec('COMMIT; VACUUM;');
  for (const kind of PLACE_KINDS) {
    console.log(`${kind}: ${places.filter((place) => place.kind === kind).length}`);
  }
  writeAsset('places.db', database.export(), MAX_BYTE_COUNT);
}

void buildPlaces();
