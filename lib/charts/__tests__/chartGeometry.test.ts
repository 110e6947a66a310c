import { calculateDonutSlices, createStepChartPaths, scaleToMaximum } from '../chartGeometry';

test('a single value fills the ring without a gap', () => {
  expect(calculateDonutSlices([5])).toEqual([{ start: 0, length: 1 }]);
});

test('a slice narrower than the gap keeps a positive length', () => {
  expect(calculateDonutSlices([10_000, 1])[1]?.length).toBeGreaterThan(0);
});

test('a negative value has no bar', () => {
  expect(scaleToMaximum([8, 2, -4])).toEqual([1, 0.25, 0]);
});

test('a balance that goes from 10 to -10 crosses zero at half height', () => {
  expect(createStepChartPaths([10, -10], 100, 40, 0)).toMatchObject({
    line: 'M0 0H50V40H100',
    zeroY: 20,
  });
});

test('balances of zero draw a flat line at the bottom', () => {
  expect(createStepChartPaths([0, 0], 100, 40, 0).line).toBe('M0 40H50V40H100');
});
