import fc from 'fast-check';

import { createItemIndex } from '@/lib/items/itemIndex';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Section } from '@/lib/model/section';
import { sortByOrder } from '@/lib/ordering/order';
import { buildFormatContext, buildItem, buildList, buildSection } from '@/test/builders';
import { buildOutline } from '@/test/outlines';

import { getGroupTitle } from '../automaticGroups';
import { buildRows } from '../buildRows';
import { getDropTarget } from '../dropTarget';
import { createItemGrouper, groupItems } from '../groupItems';
import { createItemMatcher } from '../itemMatcher';
import { findRowIndexBeforeNewItem } from '../newItemRow';
import { createItemSorter } from '../sortItems';

interface ViewOptions {
  sections?: Section[];
  query?: string;
}

function getRows(list: List, items: Item[], { sections = [], query }: ViewOptions = {}) {
  const sortedItems = createItemSorter(list, 'en-US')(items);
  return buildRows(groupItems({ list, sections, manualItems: items, sortedItems }), {
    collapsedGroupKeys: list.collapsedGroupKeys,
    completionIndex: list.completedSection ? createItemIndex(items) : undefined,
    matchingIds: query ? createItemMatcher(list)(items, query) : undefined,
  });
}

/** A header is "[Title]", and an entry is its outline number, if any, and its id. */
function getLines(list: List, items: Item[], options?: ViewOptions): string[] {
  return getRows(list, items, options).map((row) =>
    row.kind === 'header'
      ? `[${getGroupTitle(row.heading, buildFormatContext())}]`
      : `${row.outlineNumber} ${row.id}`.trim(),
  );
}

function buildDatedItems(list: List, dates: (string | undefined)[]): Item[] {
  return dates.map((date) => buildItem(list, { id: date ?? 'undated', date }));
}

describe('sorting', () => {
  test('the title sort orders numbers by value and ignores case and accents', () => {
    const list = buildList({ sortMode: 'title' });
    const items = buildOutline(list, ['Zip', 'Day 10', 'éclair', 'day 2']);
    expect(getLines(list, items)).toEqual(['day 2', 'Day 10', 'éclair', 'Zip']);
  });

  test('the date sort puts the earliest first and undated items last', () => {
    const list = buildList({ sortMode: 'date' });
    const items = buildDatedItems(list, [undefined, '2027-02-01', '2027-01-05']);
    expect(getLines(list, items)).toEqual(['2027-01-05', '2027-02-01', 'undated']);
  });

  test('an item added to 1,000 sorted items is merged in with under 20 collations', () => {
    const list = buildList({ sortMode: 'title' });
    const items = Array.from({ length: 1000 }, (_, index) =>
      buildItem(list, { title: `Item ${index * 2}` }),
    );
    const compare = jest.fn(new Intl.Collator('en-US', { numeric: true }).compare);
    jest.spyOn(Intl, 'Collator').mockReturnValueOnce({ compare } as unknown as Intl.Collator);
    const sortItems = createItemSorter(list, 'en-US');
    sortItems(items);
    compare.mockClear();

    const sortedItems = sortItems([...items, buildItem(list, { title: 'Item 3' })]);

    expect(sortedItems[2]?.title).toBe('Item 3');
    expect(compare.mock.calls.length).toBeLessThan(20);
  });

  test('after any edits a sorter gives the same order as a new sorter', () => {
    const list = buildList({ sortMode: 'title' });
    const values = fc.record({ title: fc.constantFrom('a', 'A', 'b', ''), order: fc.nat(9) });
    const edit = fc.tuple(fc.constantFrom('1', '2', '3', '4', '5'), fc.option(values));
    const property = fc.property(fc.array(fc.array(edit)), (editBatches) => {
      const sortItems = createItemSorter(list, 'en-US');
      const itemsById = new Map<string, Item>();
      for (const edits of editBatches) {
        for (const [id, itemValues] of edits) {
          if (itemValues) itemsById.set(id, buildItem(list, { id, ...itemValues }));
          else itemsById.delete(id);
        }
        const items = sortByOrder(itemsById.values());
        expect(sortItems(items)).toEqual(createItemSorter(list, 'en-US')(items));
      }
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('automatic groups', () => {
  test('categories follow the order entered, with None last', () => {
    const list = buildList({ sortMode: 'category', categories: ['Shelter', 'Food', 'None'] });
    const items = [
      buildItem(list, { id: 'Map' }),
      buildItem(list, { id: 'Rice', category: 'Food' }),
      buildItem(list, { id: 'Tent', category: 'Shelter' }),
    ];
    expect(getLines(list, items)).toEqual(['[Shelter]', 'Tent', '[Food]', 'Rice', '[None]', 'Map']);
  });

  test('a diary groups by month, newest first', () => {
    const list = buildList({ type: 'diary' });
    const lines = getLines(list, buildDatedItems(list, ['2026-12-30', '2027-01-02']));
    expect(lines).toEqual(['[January]', '2027-01-02', '[December 2026]', '2026-12-30']);
  });

  test('an itinerary groups by day', () => {
    const list = buildList({ type: 'itinerary' });
    const lines = getLines(list, buildDatedItems(list, ['2027-01-16T08:00', undefined]));
    expect(lines).toEqual(['[Sat, Jan 16]', '2027-01-16T08:00', '[No date]', 'undated']);
  });

  test('contacts group by first letter without its accent', () => {
    const list = buildList({ type: 'contacts' });
    const lines = getLines(list, buildOutline(list, ['Eva', 'Émile', '112']));
    expect(lines).toEqual(['[#]', '112', '[E]', 'Émile', 'Eva']);
  });

  test('a list with sections sorts inside them and has no automatic groups', () => {
    const list = buildList({ type: 'contacts' });
    const section = buildSection(list.id, { title: 'Family' });
    const items = buildOutline(list, ['Zoe', 'Ann'], { sectionId: section.id });
    expect(getLines(list, items, { sections: [section] })).toEqual(['[Family]', 'Ann', 'Zoe']);
  });

  test('a collapsed Completed section shows only its header', () => {
    const list = buildList({ completedSection: true, collapsedGroupKeys: ['completed'] });
    const items = [
      buildItem(list, { id: 'Done', state: 'completed' }),
      buildItem(list, { id: 'Open' }),
    ];
    expect(getLines(list, items)).toEqual(['Open', '[Completed]']);
  });

  test('a row that moves from a day to Completed is no longer grouped', () => {
    const list = buildList({ type: 'itinerary', completedSection: true });
    const items = [buildItem(list, { date: '2027-01-16', state: 'completed' })];
    expect(getRows(list, items).at(-1)).toMatchObject({ kind: 'entry', isGrouped: false });
  });
});

describe.each(['standard', 'outline'] as const)('regrouping a list of type %s', (type) => {
  const list = buildList({ type });
  const items = buildOutline(list, ['A', 'B', '>C']);
  const getInput = (manualItems: Item[]) => ({
    list,
    sections: [],
    manualItems,
    sortedItems: manualItems,
  });

  test('reuses the entry of an unchanged row', () => {
    const regroupItems = createItemGrouper();
    const [previousGroup] = regroupItems(getInput(items.slice(0, 2)));

    expect(regroupItems(getInput(items))[0].entries[0]).toBe(previousGroup.entries[0]);
  });

  test('gives the same entries as a first grouping', () => {
    const regroupItems = createItemGrouper();
    regroupItems(getInput(items.slice(0, 2)));

    expect(regroupItems(getInput(items))).toEqual(groupItems(getInput(items)));
  });
});

test('an item with an unknown section id shows outside the sections', () => {
  const list = buildList();
  const items = buildOutline(list, ['Stray'], { sectionId: 'deleted' });
  expect(getLines(list, items, { sections: [buildSection(list.id)] })).toEqual([
    'Stray',
    '[Section]',
  ]);
});

describe('outlines', () => {
  const outline = buildList({ type: 'outline' });

  test('rows are numbered 1, 1.1 and 1.1.1', () => {
    const items = buildOutline(outline, ['A', '>B', '>>C', '>D', 'E']);
    expect(getLines(outline, items)).toEqual(['1 A', '1.1 B', '1.1.1 C', '1.2 D', '2 E']);
  });

  test('rows stored with level gaps are numbered without them', () => {
    const items = buildOutline(outline, ['>A', 'B', '>>C']);
    expect(getLines(outline, items)).toEqual(['1 A', '2 B', '2.1 C']);
  });

  test('a sort orders siblings and keeps subtrees together', () => {
    const items = buildOutline(outline, ['M', '>Z', '>A', 'B']);
    const lines = getLines({ ...outline, sortMode: 'title' }, items);
    expect(lines).toEqual(['1 B', '2 M', '2.1 A', '2.2 Z']);
  });

  test('at shown level 1 only a row that the user expanded shows its children', () => {
    const items = [
      ...buildOutline(outline, ['A', '>B']),
      ...buildOutline(outline, ['C', '>D'], { collapsed: false }),
    ];
    expect(getLines({ ...outline, outlineShownLevel: 1 }, items)).toEqual(['1 A', '2 C', '2.1 D']);
  });

  test('a completed row with an open child stays out of the Completed section', () => {
    const items = [
      ...buildOutline(outline, ['A'], { state: 'completed' }),
      ...buildOutline(outline, ['>B']),
    ];
    expect(getLines({ ...outline, completedSection: true }, items)).toEqual(['1 A', '1.1 B']);
  });

  test('a search shows a match below a collapsed row, with its ancestors and its own number', () => {
    const items = buildOutline(outline, ['A', 'B', '>C', '>Søren'], { collapsed: true });
    expect(getLines(outline, items, { query: 'soren' })).toEqual(['2 B', '2.2 Søren']);
  });
});

describe('findRowIndexBeforeNewItem', () => {
  function findRowId(listValues: Partial<List>) {
    const list = buildList({ completedSection: true, ...listValues });
    const section = buildSection(list.id);
    const items = [
      ...buildOutline(list, ['First', 'Last outside sections']),
      ...buildOutline(list, ['Last in section'], { sectionId: section.id }),
      ...buildOutline(list, ['Done'], { state: 'completed' }),
    ];
    const rows = getRows(list, items, { sections: [section] });
    return rows[findRowIndexBeforeNewItem(list, rows)]?.id;
  }

  test.each([
    [{ type: 'standard' }, 'Last outside sections'],
    [{ type: 'outline' }, 'Last in section'],
    [{ sortMode: 'title' }, undefined],
    [{ type: 'diary', sortMode: 'date' }, undefined],
  ] as const)('in a list with %j a new item follows row %j', (listValues, expectedId) => {
    expect(findRowId(listValues)).toBe(expectedId);
  });
});

describe('getDropTarget', () => {
  const list = buildList({ completedSection: true });
  const section = buildSection(list.id);
  const items = [
    ...buildOutline(list, ['A', 'B'], { sectionId: section.id }),
    ...buildOutline(list, ['C', 'D'], { state: 'completed' }),
  ];
  const rows = getRows(list, items, { sections: [section] });
  const getTarget = (id: string) =>
    getDropTarget(
      rows,
      rows.findIndex((row) => row.id === id),
    );

  test('a row below a section header goes into that section, before the next row', () => {
    expect(getTarget('A')).toEqual({ sectionId: section.id, beforeItemId: 'B' });
  });

  test('a row in Completed goes to the end of the last section', () => {
    expect(getTarget('C')).toEqual({ sectionId: section.id });
  });
});
