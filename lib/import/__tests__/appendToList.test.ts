import { buildItem, buildList, buildOperationContext, buildSection } from '@/test/builders';
import { importFile } from '@/test/importFile';

import { appendToList, findDuplicateItemIds } from '../appendToList';

const HEADER = 'date,title,amount,balance\n';
const account = buildList({
  type: 'account',
  fields: { openingBalance: { minorUnits: 100, exponent: 2 } },
});
const storedTea = buildItem(account, {
  title: 'Tea',
  date: '2026-02-01',
  fields: { amount: { minorUnits: -300, exponent: 2 } },
});

async function appendToAccount(content: string) {
  const context = buildOperationContext({ lists: [account], items: [storedTea] });
  return appendToList(context, account.id, await importFile(HEADER + content));
}

test('of two equal rows, only one matches the one stored item', async () => {
  const file = await importFile(`${HEADER}2026-02-01,Tea,-3.00,\n2026-02-01,Tea,-3.00,\n`);

  expect(findDuplicateItemIds(file, account, [storedTea]).size).toBe(1);
});

test('a transaction that was cleared and annotated since is still a duplicate', async () => {
  const file = await importFile(`${HEADER}2026-02-01,TEA,-3,\n`);
  const editedTea = { ...storedTea, state: 'completed' as const, content: 'With Ana' };

  expect(findDuplicateItemIds(file, account, [editedTea]).size).toBe(1);
});

test('the same purchase on another day is no duplicate', async () => {
  const file = await importFile(`${HEADER}2026-02-02,Tea,-3.00,\n`);

  expect(findDuplicateItemIds(file, account, [storedTea]).size).toBe(0);
});

test('appended items follow the stored ones', async () => {
  const item = (await appendToAccount('2026-03-01,Jam,-4.00,\n')).items?.[0]?.after;

  expect(item?.listId).toBe(account.id);
  expect(item?.order).toBeGreaterThan(storedTea.order);
});

test('two appended files give items with different ids', async () => {
  const context = buildOperationContext({ lists: [account] });
  const files = [
    await importFile(`${HEADER}2026-03-01,Jam,-4,\n`),
    await importFile(`${HEADER}2026-04-01,Tea,-3,\n`),
  ];

  const [firstId, secondId] = files.map(
    (file) => appendToList(context, account.id, file).items?.[0]?.after?.id,
  );

  expect(firstId).not.toBe(secondId);
});

test.each([
  ['later', '2026-03-01', 100],
  ['earlier', '2026-01-01', 5400],
])('a %s statement, of %s, gives the opening balance %i', async (_age, date, minorUnits) => {
  const { lists } = await appendToAccount(`${date},Jam,-4.00,50.00\n`);

  expect(lists?.[0]?.after?.fields.openingBalance).toMatchObject({ minorUnits });
});

test('sections and categories are matched by name', async () => {
  const list = buildList({ categories: ['Food', 'None'] });
  const section = buildSection(list.id, { title: 'Day 1' });
  const file = await importFile('title,section,category\nTea,Day 1,food\nMap,Day 2,Gear\n');

  const changes = appendToList(
    buildOperationContext({ lists: [list], sections: [section] }),
    list.id,
    file,
  );

  expect(changes.items?.[0]?.after).toMatchObject({ sectionId: section.id, category: 'Food' });
  expect(changes.sections).toMatchObject([{ after: { title: 'Day 2', ownerId: list.id } }]);
  expect(changes.lists?.[0]?.after?.categories).toEqual(['Food', 'Gear', 'None']);
});

test('Data columns are matched by name and kind, and the others are added', async () => {
  const list = buildList({
    type: 'data',
    columns: [{ id: 'height', name: 'Height', kind: 'decimal' }],
  });
  const file = await importFile('title,height (decimal),Site (text)\nOak,21.5,Park\n');

  const changes = appendToList(buildOperationContext({ lists: [list] }), list.id, file);

  expect(changes.items?.[0]?.after?.fields.height).toBe(21.5);
  expect(changes.lists?.[0]?.after?.columns.map(({ name }) => name)).toEqual(['Height', 'Site']);
});
