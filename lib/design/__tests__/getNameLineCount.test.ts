import { getNameLineCount } from '../getNameLineCount';

test('a long name of short words gets two lines', () => {
  expect(getNameLineCount('Everything for the long summer road trip')).toBe(2);
});

test('a name with a word of 23 letters gets one line', () => {
  expect(getNameLineCount('🎂 Geburtstagsüberraschung')).toBe(1);
});

test('a long Japanese name, which can break after any character, gets two lines', () => {
  expect(getNameLineCount('夏の長い家族旅行に持っていくものすべてのリスト')).toBe(2);
});
