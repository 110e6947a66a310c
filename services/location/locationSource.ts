import type { Position } from '@/lib/geo/fix';

/** The location receiver. Only `createGps` uses it. */
export interface LocationSource {
  /** Asks for permission if the system still allows that. False if it is denied or switched off. */
  requestAccess(): Promise<boolean>;
  /** Starts the receiver, and resolves to the function that stops it. */
  watchPosition(onPosition: (position: Position) => void): Promise<() => void>;
}
