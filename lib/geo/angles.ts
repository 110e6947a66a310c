export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** The equivalent angle in [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The equivalent angle in [-180, 180): a longitude, or the shortest rotation between bearings. */
export function normalizeSignedAngle(degrees: number): number {
  return normalizeBearing(degrees + 180) - 180;
}
