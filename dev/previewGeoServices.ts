import { Asset } from 'expo-asset';

import type { Compass } from '@/services/compass/compass';
import { createGps } from '@/services/location/gps';
import type { LocationSource } from '@/services/location/locationSource';
import { loadInMemoryTiles } from '@/services/map/inMemoryTiles';
import { createBundledPlaceSearch } from '@/services/places/bundledPlaceSearch';
import type { Services } from '@/services/services';

import { createFixedPlaceSearch } from './fixedPlaceSearch';

const FIX_DELAY_MS = 600;
/** Near Bear Lake, Colorado. */
const POSITION = { coordinate: { latitude: 40.3092, longitude: -105.6468 }, accuracyMeters: 8 };
const HEADING_INTERVAL_MS = 100;

/**
 * States: `?location=denied` or `noSignal`, `?compass=none`, `?tiles=missing`, and `?places=fixed`
 * or `failing`.
 */
export function createPreviewGeoServices(
  parameters: URLSearchParams,
  getNow: () => Date,
): Pick<Services, 'gps' | 'compass' | 'map' | 'places'> {
  const placesState = parameters.get('places');
  return {
    gps: createGps(createLocationSource(parameters.get('location')), getNow),
    compass: createCompass(parameters.get('compass') !== 'none'),
    map: {
      async loadTiles(scheme) {
        if (parameters.get('tiles') === 'missing') throw new Error('The map tiles are missing');
        return loadInMemoryTiles(fetchAsset, scheme);
      },
    },
    places: placesState
      ? createFixedPlaceSearch({ isFailing: placesState === 'failing' })
      : createBundledPlaceSearch(fetchAsset),
  };
}

async function fetchAsset(assetId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`${response.url} responded with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

function createLocationSource(state: string | null): LocationSource {
  return {
    requestAccess: async () => state !== 'denied',
    async watchPosition(onPosition) {
      if (state === 'noSignal') return () => undefined;
      const timeout = setTimeout(() => onPosition(POSITION), FIX_DELAY_MS);
      return () => clearTimeout(timeout);
    },
  };
}

/** Sways around north, like a phone in a hand. */
function createCompass(isAvailable: boolean): Compass {
  return {
    isAvailable: async () => isAvailable,
    watchHeading(onHeading) {
      const interval = setInterval(
        () => onHeading(5 + 4 * Math.sin(performance.now() / 1500)),
        HEADING_INTERVAL_MS,
      );
      return () => clearInterval(interval);
    },
  };
}
