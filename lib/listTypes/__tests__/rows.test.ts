import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { findHiddenMatch } from '@/lib/search/findHiddenMatch';
import { buildFormatContext, buildItem, buildList } from '@/test/builders';

import { describeItemRow } from '../describeItemRow';
import { describeRowForScreenReader } from '../describeRowForScreenReader';
import { describeInitials } from '../initials';
import { selectShownSubitems } from '../selectShownSubitems';
import { buildCents } from './buildListOfItems';

function describeRow(listValues: Partial<List>, itemValues: Partial<Item>, isGrouped = false) {
  const list = buildList(listValues);
  return describeItemRow(buildItem(list, itemValues), { list, isGrouped }, buildFormatContext());
}

function buildSubitems(count: number, doneCount = 0) {
  return Array.from({ length: count }, (_, index) => ({
    id: `subitem-${index}`,
    text: `Step ${index + 1}`,
    done: index < doneCount,
  }));
}

test.each([
  ['titleAndContent', 'Tent', 'Check the fly'],
  ['contentOnly', 'Check the fly', undefined],
  ['compact', 'Tent', undefined],
] as const)('the %s layout shows "%s" above %s', (cellLayout, title, detail) => {
  expect(describeRow({ cellLayout }, { title: 'Tent', content: 'Check the fly' })).toMatchObject({
    title,
    detail,
  });
});

test('a task without a title shows its note once', () => {
  expect(describeRow({ type: 'todo' }, { content: 'Call back' })).toMatchObject({
    title: 'Call back',
    detail: undefined,
  });
});

test('a condensed shopping row keeps its quantity and drops its note', () => {
  const row = describeRow(
    { type: 'shopping', condensed: true },
    { title: 'Limes', content: 'Ripe', fields: { quantity: 3 } },
  );

  expect(row).toMatchObject({ badge: { text: '× 3' }, detail: undefined, pills: [] });
});

test('a due date that was ticked in a to-do list is not overdue in a standard list', () => {
  const row = describeRow({}, { date: '2027-01-09', dateKind: 'due', fields: { dueDone: true } });

  expect(row.pills.map(({ text }) => text)).toEqual(['Due · Yesterday']);
});

test('a condensed flag left from another type does not affect a contact', () => {
  expect(describeRow({ type: 'contacts', condensed: true }, {}).isCompact).toBe(false);
});

test.each<[Partial<Item>, string[]]>([
  [{ date: '2027-01-09', dateKind: 'due' }, ['Overdue · Yesterday']],
  [{ date: '2027-01-16T09:00', dateKind: 'reservation' }, ['Reservation · Jan 16 · 9:00\u00A0AM']],
  [
    {
      date: '2027-01-11',
      reminderLeadMinutes: 0,
      repeat: { frequency: 'weekly', anchorDate: '2027-01-11' },
    },
    ['Tomorrow', 'Reminder', 'Weekly'],
  ],
  [{ category: 'Food', mediaIds: ['photo', 'menu'] }, ['Food', '2']],
  [{ category: 'Food', state: 'completed' }, []],
])('the item %j has the pills %j', (values, expected) => {
  expect(describeRow({}, values).pills.map(({ text }) => text)).toEqual(expected);
});

test('a transaction shows no reminder or repeat that it kept from another type', () => {
  const repeat = { frequency: 'weekly', anchorDate: '2027-01-11' } as const;
  const values = { date: '2027-01-11', reminderLeadMinutes: 0, repeat };

  expect(describeRow({ type: 'account' }, values).pills).toEqual([]);
});

test('a row below a category header has no category pill', () => {
  expect(describeRow({ sortMode: 'category' }, { category: 'Food' }, true).pills).toEqual([]);
});

test('a screen reader gets the title, the pills and the amount', () => {
  const row = describeRow(
    { type: 'shopping' },
    { title: 'Oat milk', mediaIds: ['photo'], fields: { quantity: 2, price: buildCents(390) } },
  );

  expect(describeRowForScreenReader(row, buildFormatContext())).toBe(
    'Oat milk, × 2, 1 attachment, $7.80',
  );
});

test.each([
  ['Ada van Fernwhistle', 'AF'],
  ['émile', 'É'],
  ['🎈 (Bea)', 'B'],
])('the initials of "%s" are "%s"', (name, text) => {
  expect(describeInitials(name)).toMatchObject({ text });
});

describe('subitems', () => {
  function selectSubitems(
    listValues: Partial<List>,
    subitems: Item['subitems'],
    isExpanded = false,
  ) {
    const list = buildList(listValues);
    return selectShownSubitems(buildItem(list, { subitems }), list, isExpanded);
  }

  test('a collapsed MultiList row shows the next step', () => {
    expect(selectSubitems({ type: 'multiList' }, buildSubitems(4, 2)).shownSubitems).toMatchObject([
      { text: 'Step 3' },
    ]);
  });

  test('a condensed MiniList row hides them until it is expanded', () => {
    expect(selectSubitems({ type: 'miniList', condensed: true }, buildSubitems(2))).toMatchObject({
      shownSubitems: [],
      isExpandable: true,
    });
  });

  test('an expanded row with 60 leaves 10 to Quick Look', () => {
    expect(selectSubitems({ type: 'miniList' }, buildSubitems(60), true).overflowCount).toBe(10);
  });

  test('those kept from a previous type stay hidden', () => {
    expect(selectSubitems({ type: 'standard' }, buildSubitems(2), true).shownSubitems).toEqual([]);
  });
});

describe('the excerpt of a search match', () => {
  const list = buildList({ type: 'catalog' });
  const content = 'Bought second hand from the shop by the station, receipt in the blue binder';
  const item = buildItem(list, { title: 'Camera', content, fields: { serialNumber: 'LX-884' } });

  test.each([
    ['camera', undefined],
    ['lx-8', 'LX-884'],
    ['BINDER', '…receipt in the blue binder'],
  ])('for "%s" is %s', (query, expected) => {
    expect(findHiddenMatch(item, list, query, ['Camera', content])).toBe(expected);
  });
});
