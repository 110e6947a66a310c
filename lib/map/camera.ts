import type { Point, Size } from '@/lib/geometry/geometry';
import type { Coordinate } from '@/lib/model/values';
import { clamp } from '@/lib/numbers/clamp';

import { projectCoordinate, unprojectPoint, wrapNear } from './projection';
import { TILE_SIZE } from './tileFormat';

/** The center of the view in world units, and a zoom that may be fractional. */
export interface Camera extends Point {
  zoom: number;
}

/** The parts of the view that controls cover, in points. */
export interface Padding {
  top: number;
  bottom: number;
  horizontal: number;
}

const MIN_ZOOM = 0;
const MAX_ZOOM = 19;
/** Fitting a single point stops here, where a phone shows about a kilometer. */
const MAX_FIT_ZOOM = 15;

const WORLD_CAMERA: Camera = { x: 0.42, y: 0.42, zoom: 1.5 };

/** The side of the whole world in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** The position in the view of a point in world units, without wrapping. */
export function convertWorldToView({ x, y }: Point, camera: Camera, size: Size): Point {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (x - camera.x) * worldSize + size.width / 2,
    y: (y - camera.y) * worldSize + size.height / 2,
  };
}

export function convertViewToWorld({ x, y }: Point, camera: Camera, size: Size): Point {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (x - size.width / 2) / worldSize,
    y: camera.y + (y - size.height / 2) / worldSize,
  };
}

/** The position in the view of the repetition of `point` that is nearest to the camera. */
export function locateInView(point: Point, camera: Camera, size: Size): Point {
  return convertWorldToView({ x: wrapNear(point.x, camera.x), y: point.y }, camera, size);
}

export function isInsideView({ x, y }: Point, { width, height }: Size): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

export function isClearOfPadding({ x, y }: Point, size: Size, padding: Padding): boolean {
  // The tolerance admits the outermost points of `fitCamera`, which lie on the padding's edge.
  const tolerance = 1;
  return (
    Math.abs(x - size.width / 2) <= size.width / 2 - padding.horizontal + tolerance &&
    y >= padding.top - tolerance &&
    y <= size.height - padding.bottom + tolerance
  );
}

/** Moves the map by `offset` points, as a finger does. */
export function panCamera(camera: Camera, offset: Point): Camera {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x - offset.x / worldSize,
    y: clamp(camera.y - offset.y / worldSize, 0, 1),
    zoom: camera.zoom,
  };
}

/** Scales the map by `factor`, keeping the position under `focus` in the view still. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, size: Size): Camera {
  const zoom = clamp(camera.zoom + Math.log2(factor), MIN_ZOOM, MAX_ZOOM);
  const centeredOnFocus = { ...convertViewToWorld(focus, camera, size), zoom };
  return panCamera(centeredOnFocus, { x: focus.x - size.width / 2, y: focus.y - size.height / 2 });
}

/** The coordinate of a pin at `point` after a drag of `offset` points. */
export function offsetPoint(point: Point, offset: Point, zoom: number): Coordinate {
  const worldSize = getWorldSize(zoom);
  return unprojectPoint({ x: point.x + offset.x / worldSize, y: point.y + offset.y / worldSize });
}

/** The closest camera that shows all `coordinates`, across the 180th meridian if that is closer. */
export function fitCamera(
  coordinates: readonly Coordinate[],
  size: Size,
  padding: Padding,
): Camera {
  if (coordinates.length === 0) return WORLD_CAMERA;
  const points = coordinates.map(projectCoordinate);
  const { left, width } = findNarrowestSpan(points.map(({ x }) => x));
  const top = points.reduce((min, { y }) => Math.min(min, y), 1);
  const bottom = points.reduce((max, { y }) => Math.max(max, y), 0);

  const worldSize = Math.min(
    Math.max(size.width - 2 * padding.horizontal, 1) / width,
    Math.max(size.height - padding.top - padding.bottom, 1) / (bottom - top),
  );
  const zoom = clamp(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, MAX_FIT_ZOOM);
  const center = { x: left + width / 2, y: (top + bottom) / 2, zoom };
  return panCamera(center, { x: 0, y: (padding.top - padding.bottom) / 2 });
}

/** On a circle of length 1, the narrowest span starts after the widest gap. */
function findNarrowestSpan(positions: number[]): { left: number; width: number } {
  const sortedPositions = positions.sort((first, second) => first - second);
  let span = { left: 0, width: Infinity };
  sortedPositions.forEach((left, index) => {
    const right = (sortedPositions.at(index - 1) ?? left) + (index === 0 ? 0 : 1);
    if (right - left < span.width) span = { left, width: right - left };
  });
  return span;
}
