import { zipSync } from 'fflate';

import { mapColors, type MapColors } from '@/lib/design/mapColors';
import {
  DARK_PALETTE_ENTRY,
  getTileName,
  GRID_TILE_NAME,
  MAX_TILE_ZOOM,
  TILE_PIXEL_SIZE,
} from '@/lib/map/tileFormat';

import { createTileRenderer, drawGridTile, PALETTE_INDEXES } from './data/drawWorld';
import { createPaletteChunk, encodeIndexedPng } from './data/indexedPng';
import { writeAsset } from './data/writeAsset';

const MAX_BYTE_COUNT = 5_000_000;
/** A fixed local time makes the archive the same on every run. */
const ENTRY_TIME = new Date(2020, 0, 1);
const PALETTE_ROLES = ['water', 'land', 'gridLine', 'border', 'townLabel'] as const;

/** The colors of the roles, with the blends between them that smooth the edges. */
function createPalette(colors: MapColors): number[][] {
  const palette: number[][] = [];
  for (const role of PALETTE_ROLES) {
    const end = [...Buffer.from(colors[role].slice(1), 'hex')];
    const start = palette.at(-1) ?? end;
    const stepCount = PALETTE_INDEXES[role] - palette.length + 1;
    for (let step = 1; step <= stepCount; step++) {
      palette.push(
        start.map((value, channel) =>
          Math.round(value + (((end[channel] ?? value) - value) * step) / stepCount),
        ),
      );
    }
  }
  return palette;
}

function buildMapTiles(): void {
  const lightPalette = createPaletteChunk(createPalette(mapColors.light));
  const encodeTile = (indexes: Uint8Array) =>
    encodeIndexedPng(indexes, TILE_PIXEL_SIZE, lightPalette);
  const entries: Record<string, Uint8Array> = {
    [DARK_PALETTE_ENTRY]: createPaletteChunk(createPalette(mapColors.dark)),
    [`${GRID_TILE_NAME}.png`]: encodeTile(drawGridTile()),
  };

  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) {
    const drawTile = createTileRenderer(zoom);
    for (let x = 0; x < 2 ** zoom; x++) {
      for (let y = 0; y < 2 ** zoom; y++) {
        entries[`${getTileName(zoom, x, y)}.png`] = encodeTile(drawTile(x, y));
      }
    }
  }
  // The images are compressed already, and stored entries need no inflating on the phone.
  writeAsset('mapTiles.zip', zipSync(entries, { level: 0, mtime: ENTRY_TIME }), MAX_BYTE_COUNT);
}

buildMapTiles();
