import tilesAssetId from '@/assets/mapTiles.zip';
import type { ColorScheme } from '@/lib/design/theme';
import { encodeBytes } from '@/lib/files/bytes';
import { readTileArchive } from '@/lib/map/tileArchive';

import type { MapTiles } from './mapService';

/** Serves the bundled tiles as data URIs, which needs no disk space. */
export async function loadInMemoryTiles(
  readAsset: (assetId: number) => Promise<Uint8Array>,
  scheme: ColorScheme,
): Promise<MapTiles> {
  const images = readTileArchive(await readAsset(tilesAssetId), scheme);
  const urisByName = new Map<string, string>();
  return {
    getTileUri(tileName) {
      const image = images.get(tileName);
      if (image && !urisByName.has(tileName)) {
        urisByName.set(tileName, `data:image/png;base64,${encodeBytes(image, 'base64')}`);
      }
      return urisByName.get(tileName);
    },
  };
}
