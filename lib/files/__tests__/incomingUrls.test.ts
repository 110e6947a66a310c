import { redirectSystemPath } from '../incomingUrls';

test.each([
  ['file:///Inbox/Trip.puffling', true, '/files?area=shared'],
  ['content://downloads/42', true, '/files?area=shared'],
  ['puffling://expo-sharing', true, '/files?area=shared'],
  ['content://downloads/42', false, null],
  ['puffling://lists/1', false, 'puffling://lists/1'],
])('%s with initial = %s leads to %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
