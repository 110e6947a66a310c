import type { Point, Size } from '@/lib/geometry/geometry';

import {
  convertViewToWorld,
  convertWorldToView,
  getWorldSize,
  isInsideView,
  locateInView,
  type Camera,
} from './camera';
import { wrapNear } from './projection';

/** A grid cell is between 64 and 128 points wide. */
const GRID_CELLS_PER_TILE = 4;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** The SVG path of the grid, which is fixed to the world and subdivides at each zoom level. */
export function createGridPath(camera: Camera, size: Size): string {
  const cellCount = GRID_CELLS_PER_TILE * 2 ** Math.floor(camera.zoom);
  const cellSize = getWorldSize(camera.zoom) / cellCount;
  const corner = convertViewToWorld({ x: 0, y: 0 }, camera, size);
  const getFirstLine = (position: number) =>
    (Math.ceil(position * cellCount) - position * cellCount) * cellSize;

  let path = '';
  for (let x = getFirstLine(corner.x); x <= size.width; x += cellSize) {
    path += `M${formatPoint({ x, y: 0 })}V${size.height}`;
  }
  for (let y = getFirstLine(corner.y); y <= size.height; y += cellSize) {
    path += `M${formatPoint({ x: 0, y })}H${size.width}`;
  }
  return path;
}

/** The SVG path through `points`. Each leg takes the shorter way around the world. */
export function createRoutePath(points: readonly Point[], camera: Camera, size: Size): string {
  let path = '';
  points.forEach((end, index) => {
    const start = points[index - 1];
    if (!start) return;
    const startX = wrapNear(start.x, camera.x);
    const leg = clipSegment(
      convertWorldToView({ x: startX, y: start.y }, camera, size),
      convertWorldToView({ x: wrapNear(end.x, startX), y: end.y }, camera, size),
      size,
    );
    if (leg) path += `M${formatPoint(leg[0])}L${formatPoint(leg[1])}`;
  });
  return path;
}

/** An SVG path that a round line cap turns into one dot per visible point. */
export function createDotsPath(points: readonly Point[], camera: Camera, size: Size): string {
  return points
    .map((point) => locateInView(point, camera, size))
    .filter((position) => isInsideView(position, size))
    .map((position) => `M${formatPoint(position)}h0.1`)
    .join('');
}

/** Liang-Barsky clipping. Unclipped, a dashed leg can be millions of dashes long. */
function clipSegment(start: Point, end: Point, size: Size): [Point, Point] | undefined {
  let entry = 0;
  let exit = 1;
  for (const [from, to, limit] of [
    [start.x, end.x, size.width],
    [start.y, end.y, size.height],
  ] as const) {
    if (from === to) {
      if (from < 0 || from > limit) return undefined;
      continue;
    }
    const atZero = -from / (to - from);
    const atLimit = (limit - from) / (to - from);
    entry = Math.max(entry, Math.min(atZero, atLimit));
    exit = Math.min(exit, Math.max(atZero, atLimit));
  }
  const interpolate = (fraction: number) => ({
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  });
  return entry < exit ? [interpolate(entry), interpolate(exit)] : undefined;
}
