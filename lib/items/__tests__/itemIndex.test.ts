import fc from 'fast-check';

import { deleteRow, insertRow, updateRow } from '@/lib/changes/changeSet';
import { buildItem, buildItems, buildList } from '@/test/builders';

import { createItemIndex, getOrderedItems, updateItemIndex } from '../itemIndex';

const list = buildList();

test('a tick keeps the identity of orderedItems', () => {
  const items = buildItems(list, ['Tent', 'Stove']);
  const index = createItemIndex(items);

  const nextIndex = updateItemIndex(index, list.id, [updateRow(items[0], { state: 'completed' })]);

  expect(nextIndex.orderedItems).toBe(index.orderedItems);
});

test('a tick puts the ticked item into orderedItems', () => {
  const items = buildItems(list, ['Tent', 'Stove']);
  const tick = updateRow(items[1], { state: 'completed' });

  const { orderedItems } = updateItemIndex(createItemIndex(items), list.id, [tick]);

  expect(orderedItems.map(({ state }) => state)).toEqual(['normal', 'completed']);
});

test.each([
  { changedValues: { done: true }, isKept: true },
  { changedValues: { text: 'Poles' }, isKept: false },
])(
  'a subitem change of $changedValues keeps orderedItems: $isKept',
  ({ changedValues, isKept }) => {
    const subitem = { id: 'subitem', text: 'Pegs', done: false };
    const item = buildItem(list, { subitems: [subitem] });
    const index = createItemIndex([item]);
    const change = updateRow(item, { subitems: [{ ...subitem, ...changedValues }] });

    const nextIndex = updateItemIndex(index, list.id, [change]);

    expect(nextIndex.orderedItems === index.orderedItems).toBe(isKept);
  },
);

test('marking an item inactive replaces orderedItems', () => {
  const items = buildItems(list, ['Tent']);
  const index = createItemIndex(items);

  const nextIndex = updateItemIndex(index, list.id, [updateRow(items[0], { state: 'inactive' })]);

  expect(nextIndex.orderedItems).not.toBe(index.orderedItems);
});

test('any insertions, moves and deletions give the same index as building it again', () => {
  const order = fc.integer({ min: 0, max: 20 });
  const edit = fc.constantFrom('keep', 'insert', 'reorder', 'delete', 'moveOut');
  fc.assert(
    fc.property(
      fc.array(fc.tuple(order, edit, order), { maxLength: 120, size: 'max' }),
      (steps) => {
        const rows = steps.map(([firstOrder, editName, secondOrder]) => {
          const item = buildItem(list, { order: firstOrder });
          const change = {
            keep: updateRow(item, {}),
            insert: insertRow(item),
            reorder: updateRow(item, { order: secondOrder }),
            delete: deleteRow(item),
            moveOut: updateRow(item, { listId: 'other' }),
          }[editName];
          return change;
        });
        const index = createItemIndex(rows.flatMap(({ before }) => before ?? []));
        const remainingItems = rows.flatMap(({ after }) =>
          after?.listId === list.id ? after : [],
        );

        expect(getOrderedItems(updateItemIndex(index, list.id, rows))).toEqual(
          getOrderedItems(createItemIndex(remainingItems)),
        );
      },
    ),
    { seed: 1 },
  );
});
