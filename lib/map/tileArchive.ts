import { unzipSync } from 'fflate';

import type { ColorScheme } from '@/lib/design/theme';

import { DARK_PALETTE_ENTRY, PALETTE_CHUNK_OFFSET } from './tileFormat';

const TILE_EXTENSION = '.png';

/** The PNG images in the archive that `scripts/buildMapTiles.ts` writes, by tile name. */
export function readTileArchive(archive: Uint8Array, scheme: ColorScheme): Map<string, Uint8Array> {
  const { [DARK_PALETTE_ENTRY]: darkPalette, ...images } = unzipSync(archive);
  if (!darkPalette) throw new Error(`The tile archive has no entry ${DARK_PALETTE_ENTRY}`);

  const tiles = new Map<string, Uint8Array>();
  for (const [entryName, image] of Object.entries(images)) {
    // Both schemes have the same pixels, so the archive holds each image once.
    if (scheme === 'dark') image.set(darkPalette, PALETTE_CHUNK_OFFSET);
    tiles.set(entryName.slice(0, -TILE_EXTENSION.length), image);
  }
  return tiles;
}
