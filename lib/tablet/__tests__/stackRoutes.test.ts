import { getSelectedTabName } from '../stackRoutes';

test.each([
  { routeName: 'help/[topicId]', expected: 'help' },
  { routeName: 'files/backups', expected: 'files' },
  { routeName: 'settings/licenses', expected: 'settings' },
  { routeName: 'lists/new', expected: 'index' },
])('a link to $routeName selects the $expected tab', ({ routeName, expected }) => {
  expect(getSelectedTabName([{ name: '(tabs)' }, { name: routeName }])).toBe(expected);
});

test('a help topic opened from Files leaves the files tab selected', () => {
  const tabsRoute = { name: '(tabs)', state: { index: 0, routes: [{ name: 'files' }] } };

  expect(getSelectedTabName([tabsRoute, { name: 'help/[topicId]' }])).toBe('files');
});
