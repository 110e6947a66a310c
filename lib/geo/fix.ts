import type { Coordinate } from '@/lib/model/values';

export interface Position {
  coordinate: Coordinate;
  /** The radius of uncertainty. It is absent if the receiver does not report one. */
  accuracyMeters?: number;
}

export interface Fix extends Position {
  takenAt: Date;
}

/** Six decimals resolve about 11 cm, and more would be noise in the editor and in files. */
export function roundCoordinate({ latitude, longitude }: Coordinate): Coordinate {
  return { latitude: Number(latitude.toFixed(6)), longitude: Number(longitude.toFixed(6)) };
}
