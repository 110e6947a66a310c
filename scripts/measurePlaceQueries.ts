import { readFileSync } from 'node:fs';

import { createSqlDriver } from '@/services/database/sqlDriver';
import { createSqlitePlaceSearch } from '@/services/places/sqlitePlaceSearch';
import { connectToSqlJs, createSqlJsDatabase } from '@/test/fakes/sqlJsConnection';

const REPETITION_COUNT = 21;
/** Typical queries, then the prefixes that match the most words. */
const QUERIES = [
  'denver',
  'sao paulo',
  'portland maine',
  'heathrow',
  'starbucks',
  'sa',
  'ma',
  'san f',
];

async function measurePlaceQueries(): Promise<void> {
  const database = await createSqlJsDatabase(readFileSync('assets/places.db'));
  const driver = createSqlDriver(async () => connectToSqlJs(database));
  const { searchPlaces } = createSqlitePlaceSearch(driver);

  // The first runs include the compilation of SQLite's WebAssembly.
  for (const query of QUERIES) await searchPlaces(query);

  for (const query of QUERIES) {
    const durations: number[] = [];
    while (durations.length < REPETITION_COUNT) {
      const startTime = performance.now();
      await searchPlaces(query);
      durations.push(performance.now() - startTime);
    }
    const median = durations.sort((first, second) => first - second)[REPETITION_COUNT >> 1];
    console.log(`${query}: median ${median?.toFixed(1)} ms`);
  }
}

void measurePlaceQueries();
