import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createSqlDriver } from '@/services/database/sqlDriver';
import { connectToSqlJs, createSqlJsDatabase } from '@/test/fakes/sqlJsConnection';

import { createSqlitePlaceSearch } from '../sqlitePlaceSearch';

const fileBytes = readFileSync(path.join(__dirname, '../../../assets/places.db'));
const connect = async () => connectToSqlJs(await createSqlJsDatabase(fileBytes));
const driver = createSqlDriver(connect);
const { searchPlaces } = createSqlitePlaceSearch(driver);

test('the place file has at most 12 MB', () => {
  expect(fileBytes.length).toBeLessThanOrEqual(12_000_000);
});

test('the place file has at least 100,000 towns', async () => {
  const [row] = await driver.query<{ townCount: number }>(
    'SELECT count(*) AS townCount FROM places WHERE kind = 0',
    [],
  );
  expect(row?.townCount).toBeGreaterThanOrEqual(100_000);
});

test.each([
  ['denver', 'Denver, Colorado, United States'],
  ['sao paulo', 'São Paulo, São Paulo, Brazil'],
  ['portland', 'Portland, Oregon, United States'],
  ['portland maine', 'Portland, Maine, United States'],
  ['Portland, ME', 'Portland, Maine, United States'],
  ['saint louis', 'St. Louis, Missouri, United States'],
  ['san fran', 'San Francisco, California, United States'],
  ['heathrow', 'London Heathrow Airport, England, United Kingdom'],
  ['lhr', 'London Heathrow Airport, England, United Kingdom'],
])('"%s" finds %s first', async (query, expectedAddress) => {
  expect((await searchPlaces(query))[0]?.address).toBe(expectedAddress);
});

test.each([
  ['starbucks', 'business', 'https://www.starbucks.com/'],
  ['mcdonalds', 'business', 'https://www.mcdonalds.com'],
  ['iceland', 'encyclopedia', 'https://en.wikipedia.org/wiki/Iceland'],
])('"%s" finds a result of kind %s with the URL %s first', async (query, kind, url) => {
  expect((await searchPlaces(query))[0]).toMatchObject({ kind, url });
});

test('a town has its coordinate', async () => {
  const [denver] = await searchPlaces('denver');
  expect(denver?.coordinate).toEqual({
    latitude: expect.closeTo(39.74),
    longitude: expect.closeTo(-104.98),
  });
});

test.each(['', 'a', '%_', 'zzqx', "'); DROP TABLE places; --"])(
  '"%s" finds nothing',
  async (query) => {
    expect(await searchPlaces(query)).toEqual([]);
  },
);

test('the file is not opened before a searchable query', async () => {
  const connectSpy = jest.fn(connect);

  await createSqlitePlaceSearch(createSqlDriver(connectSpy)).searchPlaces('d');

  expect(connectSpy).not.toHaveBeenCalled();
});
