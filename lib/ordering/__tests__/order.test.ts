import { insertInOrder, ORDER_GAP, sortByOrder } from '../order';

const inserted = { id: 'new', order: 0 };

function createRows(...orders: number[]) {
  return orders.map((order, index) => ({ id: `row-${index}`, order }));
}

test('an insertion between rows with a gap writes only the inserted row', () => {
  expect(insertInOrder(createRows(100, 200), 1, [inserted])).toEqual([{ id: 'new', order: 150 }]);
});

test('an insertion at the start gets an order below the first row', () => {
  expect(insertInOrder(createRows(0), 0, [inserted])).toEqual([{ id: 'new', order: -ORDER_GAP }]);
});

test('an insertion between rows without a gap also moves the following rows', () => {
  const rows = createRows(1, 2, 3);

  const writtenRows = insertInOrder(rows, 1, [inserted]);

  const ids = sortByOrder([rows[0], ...writtenRows]).map(({ id }) => id);
  expect(ids).toEqual(['row-0', 'new', 'row-1', 'row-2']);
});
