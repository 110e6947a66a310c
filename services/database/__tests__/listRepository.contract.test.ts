import { deleteRow, insertRow, updateRow, type ChangeSet } from '@/lib/changes/changeSet';
import { prepareCommit } from '@/lib/changes/prepareCommit';
import { indexById } from '@/lib/collections/indexById';
import type { Item } from '@/lib/model/item';
import { moveToTrash } from '@/lib/trash/moveToTrash';
import {
  buildBundle,
  buildItem,
  buildItems,
  buildList,
  buildMedia,
  buildOperationContext,
  buildSection,
  buildSettings,
} from '@/test/builders';
import { createSqliteRepository } from '@/test/fakes/createSqliteRepository';
import { InMemoryListRepository } from '@/test/fakes/inMemoryListRepository';

import type { ListRepository } from '../listRepository';

const COMMITTED_AT = '2027-01-10T09:41:00.000Z';

describe.each<[string, () => Promise<ListRepository>]>([
  ['SqliteListRepository', async () => (await createSqliteRepository()).repository],
  ['InMemoryListRepository', async () => new InMemoryListRepository()],
])('%s', (_name, createRepository) => {
  const list = buildList();
  let repository: ListRepository;

  async function commit(changeSet: ChangeSet) {
    const { lists } = await repository.loadOverview();
    await repository.commit([prepareCommit(changeSet, indexById(lists), [], COMMITTED_AT)]);
  }

  const insertItems = (items: Item[]) => commit({ items: items.map(insertRow) });
  const getTitles = (items: Item[]) => items.map(({ title }) => title);

  beforeEach(async () => {
    repository = await createRepository();
    await repository.open();
    await commit({ lists: [insertRow(list)] });
  });

  test.each([
    ['quotes and backslashes', `'); "\\`],
    ['a null character', 'a\0b'],
    ['an emoji and half of one', '🐧 \ud83d'],
    ['text that looks like JSON', '{"id":1}'],
  ])('an item whose title has %s is stored unchanged', async (_description, title) => {
    const item = buildItem(list, { title });

    await insertItems([item]);

    expect(await repository.loadItems(list.id)).toEqual([item]);
  });

  test('the overview returns the committed bundles, lists, sections, media and settings', async () => {
    const [bundle, section] = [buildBundle(), buildSection(list.id)];
    const [media, settings] = [buildMedia(), buildSettings()];

    await commit({
      bundles: [insertRow(bundle)],
      sections: [insertRow(section)],
      media: [insertRow(media)],
      settings: [insertRow(settings)],
    });

    expect(await repository.loadOverview()).toMatchObject({
      bundles: [bundle],
      lists: [list],
      sections: [section],
      media: [media],
      settings,
    });
  });

  test('an item with every kind of value loads unchanged', async () => {
    const item = buildItem(list, {
      title: `Robert'); DROP TABLE items; -- 🐧\u0000`,
      state: 'completed',
      completedAt: COMMITTED_AT,
      coordinate: { latitude: 39.7392, longitude: -104.9903 },
      fields: { price: { minorUnits: 1250, exponent: 2 }, worn: true },
      subitems: [{ id: 'subitem', text: 'Pegs', done: true }],
    });

    await insertItems([item]);

    expect(await repository.loadItems(list.id)).toEqual([item]);
  });

  test('items load in manual order, whatever the order of insertion', async () => {
    await insertItems(buildItems(list, ['Tent', 'Stove', 'Map']).reverse());

    expect(getTitles(await repository.loadItems(list.id))).toEqual(['Tent', 'Stove', 'Map']);
  });

  test('a page continues after an item that shares its order with the next one', async () => {
    const items = ['a', 'b', 'c'].map((id) => buildItem(list, { id, title: id, order: 1 }));
    await insertItems(items);

    const page = await repository.loadItems(list.id, { limit: 1, after: items[0] });

    expect(getTitles(page)).toEqual(['b']);
  });

  test('2,000 items in one commit are all stored', async () => {
    const items = Array.from({ length: 2000 }, () => buildItem(list));

    await insertItems(items);

    expect(await repository.loadItemsById(items.map(({ id }) => id))).toHaveLength(2000);
  });

  test('a state change keeps the rest of the item and raises its revision', async () => {
    const item = buildItem(list, { title: 'Tent' });
    await insertItems([item]);

    await commit({ items: [updateRow(item, { state: 'completed', completedAt: COMMITTED_AT })] });

    expect(await repository.loadItems(list.id)).toEqual([
      { ...item, state: 'completed', completedAt: COMMITTED_AT, revision: 1 },
    ]);
  });

  test('totals follow an insertion, a tick and a deletion', async () => {
    const [tent, stove, map] = buildItems(list, ['Tent', 'Stove', 'Map']);
    await insertItems([tent, stove, map]);

    await commit({ items: [updateRow(tent, { state: 'completed' }), deleteRow(map)] });

    const { totalsByListId } = await repository.loadOverview();
    expect(totalsByListId.get(list.id)).toEqual({
      itemCount: 2,
      activeCount: 2,
      completedCount: 1,
    });
  });

  test('deleting a list removes its totals and its update time', async () => {
    const item = buildItem(list);
    await insertItems([item]);

    await commit({ lists: [deleteRow(list)], items: [deleteRow(item)] });

    const { totalsByListId, updatedAtByListId } = await repository.loadOverview();
    expect([totalsByListId.size, updatedAtByListId.size]).toEqual([0, 0]);
  });

  test('a commit that would leave an item without its list stores nothing', async () => {
    await insertItems([buildItem(list)]);

    const result = commit({ bundles: [insertRow(buildBundle())], lists: [deleteRow(list)] });

    await expect(result).rejects.toThrow();
    expect(await repository.loadOverview()).toMatchObject({ bundles: [], lists: [list] });
  });

  test('search finds the edited text of an item and not the previous text', async () => {
    const item = buildItem(list, { title: 'Tent' });
    await insertItems([item]);

    await commit({ items: [updateRow(item, { title: 'Café' })] });

    expect(await repository.searchItems('tent', 10)).toEqual([]);
    expect(getTitles(await repository.searchItems('cafe', 10))).toEqual(['Café']);
  });

  test('search treats "%" as text', async () => {
    await insertItems(buildItems(list, ['2% milk', 'Bread']));

    expect(getTitles(await repository.searchItems('%', 10))).toEqual(['2% milk']);
  });

  test('dated items are the tagged ones from the first day and the open ones due before it', async () => {
    await insertItems([
      buildItem(list, { title: 'Upcoming', date: '2027-01-11T09:00', dateKind: 'appointment' }),
      buildItem(list, { title: 'Overdue', date: '2027-01-01', dateKind: 'due' }),
      buildItem(list, { title: 'Done', date: '2027-01-01', dateKind: 'due', state: 'completed' }),
      buildItem(list, { title: 'Past', date: '2027-01-01', dateKind: 'reservation' }),
      buildItem(list, { title: 'Untagged', date: '2027-01-11' }),
    ]);

    expect(getTitles(await repository.loadDatedItems('2027-01-10'))).toEqual([
      'Overdue',
      'Upcoming',
    ]);
  });

  test('items with media exclude items without any', async () => {
    await insertItems([buildItem(list, { title: 'Menu', mediaIds: ['pdf'] }), buildItem(list)]);

    expect(getTitles(await repository.loadItemsWithMedia())).toEqual(['Menu']);
  });

  test('a trash entry keeps the deleted rows, and its summary omits them', async () => {
    const items = buildItems(list, ['Tent']);
    await insertItems(items);

    await commit(moveToTrash(buildOperationContext({ lists: [list] }), { items }));

    const [summary] = await repository.loadTrashSummaries();
    expect(summary).not.toHaveProperty('rows');
    expect((await repository.loadTrashEntry(summary.id))?.rows.items).toEqual(items);
  });

  test('reading values by prefix returns only the keys that start with it', async () => {
    await repository.writeValue('draft:1', { title: 'Tent' });
    await repository.writeValue('other:draft:2', 2);

    expect(await repository.readValues('draft:')).toEqual(
      new Map([['draft:1', { title: 'Tent' }]]),
    );
  });

  test('writing undefined removes a value', async () => {
    await repository.writeValue('key', 1);

    await repository.writeValue('key', undefined);

    expect(await repository.readValue('key')).toBeUndefined();
  });
});
