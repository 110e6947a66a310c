import type { Coordinate } from '@/lib/model/values';

import { convertToDegrees, convertToRadians, normalizeBearing } from './angles';

/** The IUGG mean radius. A sphere differs from the WGS 84 ellipsoid by at most 0.6 %. */
export const EARTH_RADIUS_METERS = 6_371_008.8;

/** The great-circle distance in meters, by the haversine formula. */
export function calculateDistance(from: Coordinate, to: Coordinate): number {
  const fromLatitude = convertToRadians(from.latitude);
  const toLatitude = convertToRadians(to.latitude);
  const longitudeDelta = convertToRadians(to.longitude - from.longitude);
  const haversine =
    Math.sin((toLatitude - fromLatitude) / 2) ** 2 +
    Math.cos(fromLatitude) * Math.cos(toLatitude) * Math.sin(longitudeDelta / 2) ** 2;
  // Rounding can raise the haversine of antipodal points above 1.
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The initial great-circle bearing in degrees clockwise from true north, in [0, 360). */
export function calculateBearing(from: Coordinate, to: Coordinate): number {
  const fromLatitude = convertToRadians(from.latitude);
  const toLatitude = convertToRadians(to.latitude);
  const longitudeDelta = convertToRadians(to.longitude - from.longitude);
  const east = Math.sin(longitudeDelta) * Math.cos(toLatitude);
  const north =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
  return normalizeBearing(convertToDegrees(Math.atan2(east, north)));
}
