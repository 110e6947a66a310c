import type { Coordinate } from '@/lib/model/values';

const DECIMAL_DEGREES_PATTERN = /^([+-]?\d+(?:\.\d+)?)\s*[,;\s]\s*([+-]?\d+(?:\.\d+)?)$/;

/** Reads a latitude and a longitude in decimal degrees. It does not check their range. */
export function parseCoordinateText(text: string): Coordinate | undefined {
  const match = DECIMAL_DEGREES_PATTERN.exec(text.trim().replaceAll('−', '-'));
  return match ? { latitude: Number(match[1]), longitude: Number(match[2]) } : undefined;
}
