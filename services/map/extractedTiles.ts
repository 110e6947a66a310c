import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import tilesAssetId from '@/assets/mapTiles.zip';
import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';
import { splitIntoBatches } from '@/lib/collections/splitIntoBatches';
import type { ColorScheme } from '@/lib/design/theme';
import { readTileArchive } from '@/lib/map/tileArchive';
import { readDeviceAsset } from '@/services/assets/readDeviceAsset';

import type { MapTiles } from './mapService';

const FILES_PER_BATCH = 50;

/** MapKit reads tiles only from URLs, so this extracts them to the cache once per archive. */
export async function loadExtractedTiles(scheme: ColorScheme): Promise<MapTiles> {
  const directory = new Directory(Paths.cache, `mapTiles-${scheme}`);
  // It is written last and named after the archive, so an interrupted or older copy is replaced.
  const completionMarker = new File(directory, `complete-${Asset.fromModule(tilesAssetId).hash}`);

  if (!completionMarker.exists) {
    const images = readTileArchive(await readDeviceAsset(tilesAssetId), scheme);
    if (directory.exists) directory.delete();
    directory.create();
    for (const batch of splitIntoBatches([...images], FILES_PER_BATCH)) {
      for (const [tileName, image] of batch) new File(directory, `${tileName}.png`).write(image);
      await yieldToEventLoop();
    }
    completionMarker.create();
  }

  // Joining by hand keeps the braces of a URL template unescaped.
  const directoryUri = directory.uri.replace(/\/$/, '');
  return { getTileUri: (tileName) => `${directoryUri}/${tileName}.png` };
}
