import { addDays } from 'date-fns/addDays';

import { moveToTrash } from '@/lib/trash/moveToTrash';
import type { DeletedRows } from '@/lib/model/trashEntry';
import type { AppStore } from '@/stores/appStore';
import { runOperation } from '@/stores/runOperation';
import {
  buildBundle,
  buildFormatContext,
  buildItem,
  buildItems,
  buildList,
  buildSection,
  TEST_NOW,
} from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';

import { addItems, deleteItems } from '../items';
import { saveListEdits } from '../listEditor';
import { eraseExpiredTrashEntries, restoreTrashEntry } from '../trash';

async function trashRows(store: AppStore, rows: Partial<DeletedRows>) {
  const changeSet = await runOperation(store, {
    computeChanges: (context) => moveToTrash(context, rows),
  });
  return changeSet.trashEntries[0].after;
}

const list = buildList({ name: 'Packing' });

test('a restored list has its sections and items again and leaves the trash', async () => {
  const sections = [buildSection(list.id)];
  const items = [buildItem(list, { title: 'Tent', sectionId: sections[0].id })];
  const store = await createTestStore({ lists: [list], sections, items });
  const { repository } = store.services;

  await restoreTrashEntry(store, await trashRows(store, { lists: [list], sections, items }));

  expect(await repository.loadOverview()).toMatchObject({ lists: [list], sections });
  expect(await repository.loadItems(list.id)).toEqual(items);
  expect(await repository.loadTrashSummaries()).toEqual([]);
});

test('a list whose bundle is gone is restored outside any bundle', async () => {
  const bundle = buildBundle();
  const bundledList = { ...list, bundleId: bundle.id };
  const store = await createTestStore({ bundles: [bundle], lists: [bundledList] });
  const entry = await trashRows(store, { lists: [bundledList] });
  await trashRows(store, { bundles: [bundle] });

  await restoreTrashEntry(store, entry);

  expect(store.getState().lists.get(list.id)).toEqual(list);
});

test('a restored item returns to its position', async () => {
  const items = buildItems(list, ['Tent', 'Stove', 'Map']);
  const store = await createTestStore({ lists: [list], items });

  await restoreTrashEntry(store, await trashRows(store, { items: [items[1]] }));

  expect(await store.services.repository.loadItems(list.id)).toEqual(items);
});

test('a restored item takes the new spelling of its category', async () => {
  const items = [buildItem(list, { category: 'food' })];
  const store = await createTestStore({
    lists: [{ ...list, categories: ['food', 'None'] }],
    items,
  });
  const entry = await trashRows(store, { items });
  await saveListEdits(store, list.id, { categories: ['Food', 'None'] }, buildFormatContext());

  await restoreTrashEntry(store, entry);

  expect(await store.services.repository.loadItems(list.id)).toMatchObject([{ category: 'Food' }]);
});

test('a restored "2" is 2 km after its text column became a distance', async () => {
  const column = { id: 'length', name: 'Length', kind: 'text' } as const;
  const table = buildList({ type: 'data', columns: [column] });
  const items = [buildItem(table, { fields: { length: '2' } })];
  const store = await createTestStore({ lists: [table], items });
  const entry = await trashRows(store, { items });
  const columns = [{ ...column, kind: 'distance' } as const];
  await saveListEdits(store, table.id, { columns }, buildFormatContext());

  await restoreTrashEntry(store, entry);

  expect(await store.services.repository.loadItems(table.id)).toMatchObject([
    { fields: { length: 2000 } },
  ]);
});

test('an outline row whose parent is gone is restored without a level gap', async () => {
  const outline = buildList({ type: 'outline' });
  const items = [buildItem(outline), buildItem(outline, { level: 2 })];
  const store = await createTestStore({ lists: [outline], items });
  const childEntry = await trashRows(store, { items: [items[1]] });
  await trashRows(store, { items: [items[0]] });

  await restoreTrashEntry(store, childEntry);

  expect(await store.services.repository.loadItems(outline.id)).toMatchObject([{ level: 1 }]);
});

test('undoing an outline deletion after rows were added keeps each row’s children', async () => {
  const outline = buildList({ type: 'outline' });
  const store = await createTestStore({ lists: [outline] });
  const addSubtree = (parent: string, child: string) =>
    addItems(store, outline.id, [
      { id: parent, level: 1 },
      { id: child, level: 2 },
    ]);
  await addSubtree('shelter', 'tent');
  await deleteItems(store, outline.id, ['shelter']);
  const undoAction = store.getState().notice.action;
  store.services.getNow = () => addDays(TEST_NOW, 1);
  await addSubtree('kitchen', 'stove');

  undoAction.run();

  const items = await store.enqueue(() => store.services.repository.loadItems(outline.id));
  expect(items.map(({ id }) => id)).toEqual(['shelter', 'tent', 'kitchen', 'stove']);
});

test('an item whose list is gone is restored into a new list of the same name', async () => {
  const items = buildItems(list, ['Tent']);
  const store = await createTestStore({ lists: [list], items });
  const itemEntry = await trashRows(store, { items });
  await trashRows(store, { lists: [list] });

  await restoreTrashEntry(store, itemEntry);

  const [newList] = store.getState().lists.values();
  expect(newList.name).toBe('Packing');
  expect(await store.services.repository.loadItems(newList.id)).toMatchObject([{ title: 'Tent' }]);
});

test.each([
  [30, 1],
  [31, 0],
])('%i days after a deletion, the trash has %i entries', async (dayCount, expectedCount) => {
  const store = await createTestStore({ lists: [list] });
  await trashRows(store, { lists: [list] });
  store.services.getNow = () => addDays(TEST_NOW, dayCount);

  await eraseExpiredTrashEntries(store);

  expect(await store.services.repository.loadTrashSummaries()).toHaveLength(expectedCount);
});
