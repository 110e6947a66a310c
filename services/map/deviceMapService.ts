import { lazy } from 'react';
import { Platform } from 'react-native';

import { createTaskQueue } from '@/lib/async/createTaskQueue';
import { readDeviceAsset } from '@/services/assets/readDeviceAsset';

import type { MapService } from './mapService';

/** The imports are dynamic to keep the map's libraries off the start-up path. */
export function createDeviceMapService(): MapService {
  if (Platform.OS === 'ios') {
    // Two extractions at once would delete each other's files.
    const enqueue = createTaskQueue();
    return {
      loadTiles: (scheme) =>
        enqueue(async () => (await import('./extractedTiles')).loadExtractedTiles(scheme)),
      NativeView: lazy(() => import('./AppleMapView')),
    };
  }
  // On Android, react-native-maps crashes without a Google API key.
  return {
    loadTiles: async (scheme) =>
      (await import('./inMemoryTiles')).loadInMemoryTiles(readDeviceAsset, scheme),
  };
}
