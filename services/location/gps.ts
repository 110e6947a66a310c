import { createStore, type StoreApi } from 'zustand/vanilla';

import { roundCoordinate, type Fix, type Position } from '@/lib/geo/fix';

import type { LocationSource } from './locationSource';

const FIX_TIMEOUT_MS = 5000;
/** A position this accurate ends the wait early. */
const SUFFICIENT_ACCURACY_METERS = 15;

export interface Gps extends Pick<LocationSource, 'requestAccess'> {
  /**
   * Runs the receiver for at most `FIX_TIMEOUT_MS` and resolves to its most accurate position.
   * Resolves to undefined if there was none or `signal` aborted. Rejects if it cannot start.
   */
  acquireFix(signal: AbortSignal): Promise<Fix | undefined>;
  /** The latest result of `acquireFix`. It is never written to storage. */
  lastFixStore: StoreApi<Fix | undefined>;
}

export function createGps(source: LocationSource, getNow: () => Date): Gps {
  const lastFixStore = createStore<Fix | undefined>(() => undefined);
  return {
    requestAccess: source.requestAccess,
    lastFixStore,
    async acquireFix(signal) {
      const position = signal.aborted ? undefined : await watchForBestPosition(source, signal);
      if (!position || signal.aborted) return undefined;
      const coordinate = roundCoordinate(position.coordinate);
      const fix = { ...position, coordinate, takenAt: getNow() };
      lastFixStore.setState(fix, true);
      return fix;
    },
  };
}

function getAccuracy(position: Position | undefined): number {
  return position?.accuracyMeters ?? Infinity;
}

async function watchForBestPosition(source: LocationSource, signal: AbortSignal) {
  let bestPosition: Position | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let watch: Promise<() => void> | undefined;

  try {
    await new Promise<void>((resolve, reject) => {
      timeout = setTimeout(resolve, FIX_TIMEOUT_MS);
      signal.addEventListener('abort', () => resolve());
      watch = source.watchPosition((position) => {
        if (getAccuracy(position) <= getAccuracy(bestPosition)) bestPosition = position;
        if (getAccuracy(position) <= SUFFICIENT_ACCURACY_METERS) resolve();
      });
      watch.catch(reject);
    });
    return bestPosition;
  } finally {
    clearTimeout(timeout);
    // This also stops a receiver that starts after the wait has ended.
    watch?.then((stopWatching) => stopWatching()).catch(() => undefined);
  }
}
