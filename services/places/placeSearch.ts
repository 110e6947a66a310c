import type { Place } from '@/lib/places/place';

export interface PlaceSearch {
  /** Resolves to the best matches first. Rejects if the place file cannot be loaded. */
  searchPlaces(query: string): Promise<Place[]>;
  /** Releases the memory of the place file. The next search opens it again. */
  close(): Promise<void>;
}
