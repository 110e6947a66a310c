import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import { convertToRadians } from '@/lib/geo/angles';

import { deviceCompass } from '../deviceCompass';

jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  },
}));

/** The measurement of a device whose top edge points at `heading`. */
function buildMeasurement(heading: number, orientation = 0) {
  const alpha = convertToRadians(Platform.OS === 'ios' ? -90 - heading : -heading);
  return { rotation: { alpha }, orientation };
}

function collectHeadings(measurements: object[]): number[] {
  const headings: number[] = [];
  deviceCompass.watchHeading((heading) => headings.push(Math.round(heading)));
  const listener = jest.mocked(DeviceMotion.addListener).mock.lastCall?.[0];
  for (const measurement of measurements) listener?.(measurement as DeviceMotionMeasurement);
  return headings;
}

afterEach(() => jest.restoreAllMocks());

test('a device that points east reports 90°', () => {
  expect(collectHeadings([buildMeasurement(90)])).toEqual([90]);
});

test('in landscape, with the top edge on the left and pointing west, it reports 0°', () => {
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 844, height: 390, scale: 3, fontScale: 1 });
  const orientation = Platform.OS === 'ios' ? -90 : 90;

  expect(collectHeadings([buildMeasurement(270, orientation)])).toEqual([0]);
});

test('a measurement without a rotation reports nothing', () => {
  expect(collectHeadings([{ orientation: 0 }])).toEqual([]);
});

test('a failing availability check means no compass', async () => {
  jest.mocked(DeviceMotion.isAvailableAsync).mockRejectedValue(new Error('Unavailable'));

  expect(await deviceCompass.isAvailable()).toBe(false);
});
