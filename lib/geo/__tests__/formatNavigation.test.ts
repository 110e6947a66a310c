import { UNIT_PRESETS } from '@/lib/units/units';
import { buildFormatContext, TEST_NOW } from '@/test/builders';

import { formatBearing, formatFixAge, formatRange } from '../formatNavigation';

test.each([
  [40, 'metric', '40 m'],
  [999.7, 'metric', '1 km'],
  [1600, 'metric', '1.6 km'],
  [3_972_863, 'metric', '3,973 km'],
  [40, 'us', '131 ft'],
  [4000, 'us', '2.5 mi'],
] as const)('%d meters in %s units is "%s"', (meters, preset, expected) => {
  expect(formatRange(meters, buildFormatContext({ units: UNIT_PRESETS[preset] }))).toBe(expected);
});

test.each([
  [25, '25° NNE'],
  [225, '225° SW'],
  [359.7, '0° N'],
])('a bearing of %d is "%s"', (bearing, expected) => {
  expect(formatBearing(bearing, buildFormatContext())).toBe(expected);
});

test.each([
  [-0.5, 'Fix just now'],
  [1, 'Fix 1 min ago'],
  [150, 'Fix 2 hr ago'],
  [3000, 'Fix 2 days ago'],
])('a fix that is %d minutes old is "%s"', (minutes, expected) => {
  const takenAt = new Date(TEST_NOW.getTime() - minutes * 60_000);
  expect(formatFixAge(takenAt, buildFormatContext())).toBe(expected);
});
