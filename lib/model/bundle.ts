import type { Instant } from './values';

/** A named group of lists. Each list refers to its bundle by `bundleId`. */
export interface Bundle {
  id: string;
  name: string;
  sectionId?: string;
  order: number;
  createdAt: Instant;
}
