import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import { convertToDegrees, normalizeBearing } from '@/lib/geo/angles';

import type { Compass } from './compass';

const UPDATE_INTERVAL_MS = 100;

/** On Android, `rotation` is absent until the rotation sensor has reported. */
type Measurement = Partial<DeviceMotionMeasurement> & Pick<DeviceMotionMeasurement, 'orientation'>;

export const deviceCompass: Compass = {
  isAvailable: () => DeviceMotion.isAvailableAsync().catch(() => false),

  // expo-location's `watchHeadingAsync` is no alternative: on Android it starts the GPS receiver.
  watchHeading(onHeading) {
    const getHeadingOffset =
      Platform.OS === 'ios' ? createIosOffsetReader() : (orientation: number) => orientation;
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(({ rotation, orientation }: Measurement) => {
      if (!rotation) return;
      // `alpha` is in radians and increases counterclockwise.
      onHeading(normalizeBearing(getHeadingOffset(orientation) - convertToDegrees(rotation.alpha)));
    });
    return () => subscription.remove();
  },
};

/**
 * On iOS, `alpha` is 0 when the right edge points north, and `orientation` has the opposite sign
 * of Android's. It is also 0 while the device lies flat, so the last landscape side is kept.
 */
function createIosOffsetReader(): (orientation: number) => number {
  let landscapeOrientation = -90;
  return (orientation) => {
    if (Math.abs(orientation) === 90) landscapeOrientation = orientation;
    const { width, height } = Dimensions.get('screen');
    const isUpsideDown = orientation === 180 && Platform.OS === 'ios' && Platform.isPad;
    const portraitOrientation = isUpsideDown ? 180 : 0;
    return -90 - (width > height ? landscapeOrientation : portraitOrientation);
  };
}
