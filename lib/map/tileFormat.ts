/** The side of a tile on screen at its own zoom level, in points. */
export const TILE_SIZE = 256;
/** The side of a tile's image, which has two pixels per point. */
export const TILE_PIXEL_SIZE = 512;
export const MAX_TILE_ZOOM = 5;
/** The deepest tiles are enlarged up to this zoom. The grid replaces them beyond it. */
export const MAX_ENLARGED_ZOOM = 7;

/** The image of the plain grid, for map views that can draw only tiles. */
export const GRID_TILE_NAME = 'grid';
/** The archive entry with the PNG palette chunk that turns a light tile into a dark one. */
export const DARK_PALETTE_ENTRY = 'darkPalette';
/** The palette chunk follows the 8-byte PNG signature and the 25-byte header chunk. */
export const PALETTE_CHUNK_OFFSET = 33;

/** The arguments are numbers, or the placeholders of a URL template. */
export function getTileName(zoom: number | string, x: number | string, y: number | string): string {
  return `${zoom}-${x}-${y}`;
}
