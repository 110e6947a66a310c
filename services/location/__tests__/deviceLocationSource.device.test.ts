import * as Location from 'expo-location';

import { deviceLocationSource } from '../deviceLocationSource';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

async function startWatching() {
  const remove = jest.fn();
  const onPosition = jest.fn();
  const watchPositionAsync = jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });
  const stopWatching = await deviceLocationSource.watchPosition(onPosition);
  const reportLocation = (ageMs: number) =>
    watchPositionAsync.mock.lastCall?.[1]({
      coords: { latitude: 40, longitude: -105, accuracy: 8 },
      timestamp: Date.now() - ageMs,
    } as Location.LocationObject);
  return { remove, onPosition, stopWatching, reportLocation };
}

test.each([
  { granted: true, isSwitchedOn: true, expected: true },
  { granted: false, isSwitchedOn: true, expected: false },
  { granted: true, isSwitchedOn: false, expected: false },
])(
  'permission $granted and location services $isSwitchedOn give access $expected',
  async ({ granted, isSwitchedOn, expected }) => {
    const permission = { granted } as Location.LocationPermissionResponse;
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isSwitchedOn);

    expect(await deviceLocationSource.requestAccess()).toBe(expected);
  },
);

test('a current location is reported with its accuracy', async () => {
  const { onPosition, reportLocation } = await startWatching();

  reportLocation(0);

  expect(onPosition).toHaveBeenCalledWith({
    coordinate: { latitude: 40, longitude: -105 },
    accuracyMeters: 8,
  });
});

test('a cached location from a minute ago is ignored', async () => {
  const { onPosition, reportLocation } = await startWatching();

  reportLocation(60_000);

  expect(onPosition).not.toHaveBeenCalled();
});

test('stopping removes the subscription', async () => {
  const { remove, stopWatching } = await startWatching();

  stopWatching();

  expect(remove).toHaveBeenCalled();
});
