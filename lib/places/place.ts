import type { Coordinate } from '@/lib/model/values';

/** The index of a kind is its code in the place file. */
export const PLACE_KINDS = ['town', 'airport', 'business', 'encyclopedia'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** The place file stores degrees multiplied by this factor, which resolves about 11 m. */
export const COORDINATE_SCALE = 10_000;

export interface Place {
  id: number;
  kind: PlaceKind;
  name: string;
  /** The region and country, or what a business does. */
  description?: string;
  address?: string;
  coordinate?: Coordinate;
  url?: string;
}
