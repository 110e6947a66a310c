import { isSplitLayout } from '../splitLayout';
import { getWindowFrame } from '../windowFrame';

const LANDSCAPE = { width: 1194, height: 834 };
const INSETS = { top: 24, right: 0, bottom: 20, left: 0 };

test.each([
  { width: 767, height: 1024, expected: false },
  { width: 768, height: 1024, expected: true },
  { width: 932, height: 430, expected: false },
])('isSplitLayout at $width × $height is $expected', ({ expected, ...appSize }) => {
  expect(isSplitLayout(appSize)).toBe(expected);
});

test('a window beyond the bottom right corner is moved inside the margins', () => {
  const { x, y, width, height } = getWindowFrame({ x: 5000, y: 5000 }, LANDSCAPE, INSETS);

  expect({ right: x + width, bottom: y + height }).toEqual({ right: 1186, bottom: 806 });
});

test('a 400 point keyboard shortens a window to the space above it', () => {
  const frame = getWindowFrame({ x: 100, y: 100 }, LANDSCAPE, { ...INSETS, bottom: 400 });

  expect(frame).toMatchObject({ y: 32, height: 394 });
});
