import { createFixedPlaceSearch } from '@/dev/fixedPlaceSearch';
import type { Position } from '@/lib/geo/fix';
import { createGps } from '@/services/location/gps';

import { TEST_NOW } from '../builders';

export function createFakeLocationSource() {
  const listeners = new Set<(position: Position) => void>();
  const source = {
    isAllowed: true,
    accessRequestCount: 0,
    isReceiverRunning: () => listeners.size > 0,
    reportPosition: (position: Position) => listeners.forEach((listener) => listener(position)),
    async requestAccess() {
      source.accessRequestCount += 1;
      return source.isAllowed;
    },
    async watchPosition(listener: (position: Position) => void) {
      listeners.add(listener);
      return (): void => void listeners.delete(listener);
    },
  };
  return source;
}

function createFakeCompass() {
  const listeners = new Set<(heading: number) => void>();
  const compass = {
    hasSensor: true,
    reportHeading: (heading: number) => listeners.forEach((listener) => listener(heading)),
    isAvailable: async () => compass.hasSensor,
    watchHeading(listener: (heading: number) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return compass;
}

export function createFakeGeoServices() {
  const source = createFakeLocationSource();
  return {
    gps: { ...createGps(source, () => new Date(TEST_NOW)), source },
    compass: createFakeCompass(),
    map: { loadTiles: async () => ({ getTileUri: (tileName: string) => `file:///${tileName}` }) },
    places: createFixedPlaceSearch(),
  };
}
