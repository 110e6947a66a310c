import {
  Accuracy,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type { LocationSource } from './locationSource';

/** The first report can be the system's cached position, from wherever the phone last had one. */
const MAX_POSITION_AGE_MS = 15_000;

export const deviceLocationSource: LocationSource = {
  async requestAccess() {
    const { granted } = await requestForegroundPermissionsAsync();
    return granted && hasServicesEnabledAsync();
  },

  // `getCurrentPositionAsync` cannot be cancelled, so it would outlast the timeout.
  async watchPosition(onPosition) {
    const subscription = await watchPositionAsync(
      {
        accuracy: Accuracy.Highest,
        timeInterval: 500,
        distanceInterval: 0,
        // That Android dialog would pause the app, which cancels the request.
        mayShowUserSettingsDialog: false,
      },
      ({ coords: { latitude, longitude, accuracy }, timestamp }) => {
        if (Date.now() - timestamp > MAX_POSITION_AGE_MS) return;
        onPosition({ coordinate: { latitude, longitude }, accuracyMeters: accuracy ?? undefined });
      },
    );
    return () => subscription.remove();
  },
};
