import type { Item } from '@/lib/model/item';
import { buildItem, buildItems, buildList, buildOperationContext } from '@/test/builders';

import { addShoppingEntries } from '../addShoppingEntries';
import type { ShoppingEntry } from '../parseShoppingText';
import { createShoppingHistory, findSuggestions } from '../shoppingHistory';

const list = buildList({ type: 'shopping', categories: ['Fridge', 'None'] });
const price = { minorUnits: 430, exponent: 2 };

function addEntry(entry: ShoppingEntry, items: Item[], deletedItems: Item[] = []) {
  const context = buildOperationContext({ lists: [list], items });
  const history = createShoppingHistory([...deletedItems, ...items]);
  return addShoppingEntries(context, list, [entry], history).items?.map(({ after }) => after);
}

test('"cre" suggests title matches before word matches, each title once', () => {
  const items = buildItems(list, ['Sour cream', 'crème fraîche', 'Screws', 'Crème fraîche']);

  const suggestions = findSuggestions(createShoppingHistory(items), 'cre');

  expect(suggestions.map(({ title }) => title)).toEqual(['Crème fraîche', 'Sour cream']);
});

test('the title of a completed item reopens it with the new quantity', () => {
  const eggs = buildItem(list, {
    title: 'Eggs',
    state: 'completed',
    completedAt: '2027-01-09T10:00:00Z',
    fields: { price },
  });

  expect(addEntry({ title: 'eggs', quantity: 2 }, [eggs])).toMatchObject([
    { id: eggs.id, state: 'normal', completedAt: undefined, fields: { quantity: 2, price } },
  ]);
});

test('another weight drops the price, which was for the whole amount', () => {
  const rice = buildItem(list, {
    title: 'Rice',
    state: 'completed',
    fields: { quantity: 500, unit: 'g', price },
  });

  expect(
    addEntry({ title: 'Rice', quantity: 900, unit: 'g' }, [rice])?.[0]?.fields.price,
  ).toBeUndefined();
});

test('the title of a deleted item gives a new item its category and price', () => {
  const eggs = buildItem(list, {
    title: 'Eggs',
    state: 'completed',
    category: 'Fridge',
    fields: { price },
  });

  expect(addEntry({ title: 'Eggs' }, [], [eggs])).toMatchObject([
    { state: 'normal', category: 'Fridge', fields: { price } },
  ]);
});

test('a category that the list no longer has is not copied', () => {
  const peas = buildItem(list, { title: 'Peas', category: 'Freezer' });

  expect(addEntry({ title: 'Peas' }, [], [peas])).toMatchObject([{ category: 'None' }]);
});
