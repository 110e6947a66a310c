import { buildItem, buildItems, buildList, buildSection, TEST_NOW } from '@/test/builders';

import { createWatchPayload, sortItemsForWatch } from '../createWatchPayload';

const list = buildList({ sortMode: 'title' });

test('items are ordered by section and then by the list’s sort mode', () => {
  const section = buildSection(list.id);
  const items = [
    buildItem(list, { title: 'Axe', sectionId: section.id }),
    ...buildItems(list, ['Tent', 'Stove']),
  ];

  const sortedItems = sortItemsForWatch(list, [section], items, 'en-US');

  expect(sortedItems.map(({ title }) => title)).toEqual(['Stove', 'Tent', 'Axe']);
});

test('an inactive item is left out of the payload', () => {
  const items = [buildItem(list, { state: 'inactive' })];

  expect(createWatchPayload(list, items, TEST_NOW).items).toEqual([]);
});

test('a long title is truncated without splitting an emoji', () => {
  const items = [buildItem(list, { title: '🐧'.repeat(100) })];

  expect(createWatchPayload(list, items, TEST_NOW).items[0]!.title).toBe(`${'🐧'.repeat(59)}…`);
});
