import { formatPlaybackTime } from '../describeMedia';
import {
  MAX_ATTACHMENT_BYTE_COUNT,
  MAX_RECORDING_MINUTES,
  RECORDING_BITS_PER_SECOND,
} from '../limits';
import { fitPhotoSize } from '../photoSize';
import { convertDecibelsToLevel, createWaveform, WAVEFORM_BAR_COUNT } from '../waveform';

test.each([
  [4032, 3024, 3072, 2304],
  [800, 600, 800, 600],
  [1, 20_000, 1, 3072],
])('a photo of %d × %d becomes %d × %d', (width, height, expectedWidth, expectedHeight) => {
  expect(fitPhotoSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});

test.each([
  [0, '0:00'],
  [62_900, '1:02'],
])('%d ms reads %s', (durationMs, expectedText) => {
  expect(formatPlaybackTime(durationMs)).toBe(expectedText);
});

test.each([
  [-160, 0],
  [undefined, 0],
  [0, 1],
])('%s dB is level %d', (decibels, expectedLevel) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
});

test('two levels fill one half of the bars each', () => {
  const half = (level: number) => new Array<number>(WAVEFORM_BAR_COUNT / 2).fill(level);

  expect(createWaveform([0.2, 0.8])).toEqual([...half(0.2), ...half(0.8)]);
});

test('the longest recording is within the size limit', () => {
  const byteCount = (MAX_RECORDING_MINUTES * 60 * RECORDING_BITS_PER_SECOND) / 8;

  expect(byteCount).toBeLessThan(MAX_ATTACHMENT_BYTE_COUNT);
});
