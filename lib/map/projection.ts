import { convertToDegrees, convertToRadians, normalizeSignedAngle } from '@/lib/geo/angles';
import type { Point } from '@/lib/geometry/geometry';
import type { Coordinate } from '@/lib/model/values';
import { clamp } from '@/lib/numbers/clamp';

/** Web Mercator is a square between these latitudes. */
const MAX_LATITUDE = 85.051129;

/** Web Mercator in world units: (0, 0) is the northwest corner and (1, 1) the southeast one. */
export function projectCoordinate({ latitude, longitude }: Coordinate): Point {
  const radians = convertToRadians(clamp(latitude, -MAX_LATITUDE, MAX_LATITUDE));
  return { x: longitude / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

/** The inverse of `projectCoordinate`. The world repeats, so `x` may be outside [0, 1]. */
export function unprojectPoint({ x, y }: Point): Coordinate {
  return {
    latitude: convertToDegrees(Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI))),
    longitude: normalizeSignedAngle((x - 0.5) * 360),
  };
}

/** The repetition of the world position `x` that is nearest to `referenceX`. */
export function wrapNear(x: number, referenceX: number): number {
  return x - Math.round(x - referenceX);
}
