import placesAssetId from '@/assets/places.db';
import { deserializeExpoSqlite } from '@/services/database/expoSqliteConnection';
import { createSqlDriver } from '@/services/database/sqlDriver';

import type { PlaceSearch } from './placeSearch';
import { createSqlitePlaceSearch } from './sqlitePlaceSearch';

/**
 * The first search loads the bundled file into memory. The app keeps no copy of its own, so it
 * always searches the file of the installed version.
 */
export function createBundledPlaceSearch(
  readAsset: (assetId: number) => Promise<Uint8Array>,
): PlaceSearch {
  const driver = createSqlDriver(async () => deserializeExpoSqlite(await readAsset(placesAssetId)));
  return createSqlitePlaceSearch(driver);
}
