import type { Size } from '@/lib/geometry/geometry';
import { clamp } from '@/lib/numbers/clamp';

import { convertViewToWorld, convertWorldToView, type Camera } from './camera';
import { getTileName, MAX_TILE_ZOOM } from './tileFormat';

export interface VisibleTile {
  /** Unlike `name`, it differs between the repetitions of the world. */
  key: string;
  name: string;
  frame: Size & { left: number; top: number };
}

export function listVisibleTiles(camera: Camera, size: Size): VisibleTile[] {
  const zoom = clamp(Math.round(camera.zoom), 0, MAX_TILE_ZOOM);
  const tileCount = 2 ** zoom;
  const start = convertViewToWorld({ x: 0, y: 0 }, camera, size);
  const end = convertViewToWorld({ x: size.width, y: size.height }, camera, size);

  // Neighbors share their rounded edges, so no seam shows between them.
  function locateCorner(column: number, row: number) {
    const corner = { x: column / tileCount, y: row / tileCount };
    const { x, y } = convertWorldToView(corner, camera, size);
    return { x: Math.round(x), y: Math.round(y) };
  }

  const tiles: VisibleTile[] = [];
  const firstRow = Math.max(Math.floor(start.y * tileCount), 0);
  for (let row = firstRow; row < Math.min(end.y, 1) * tileCount; row++) {
    for (let column = Math.floor(start.x * tileCount); column < end.x * tileCount; column++) {
      const { x: left, y: top } = locateCorner(column, row);
      const { x: right, y: bottom } = locateCorner(column + 1, row + 1);
      tiles.push({
        key: getTileName(zoom, column, row),
        name: getTileName(zoom, ((column % tileCount) + tileCount) % tileCount, row),
        frame: { left, top, width: right - left, height: bottom - top },
      });
    }
  }
  return tiles;
}
