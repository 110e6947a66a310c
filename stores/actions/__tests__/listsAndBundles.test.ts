import { getEntries, type Placement } from '@/lib/lists/placement';
import { LISTS_TAB_OWNER_ID } from '@/lib/model/section';
import type { AppStore } from '@/stores/appStore';
import { buildBundle, buildItem, buildList, buildSection } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';

import { deleteBundle, duplicateBundle } from '../bundles';
import { deleteTabSection, duplicateList, moveEntries } from '../lists';

const section = buildSection(LISTS_TAB_OWNER_ID);
const bundle = buildBundle({ name: 'Trip', sectionId: section.id });
const gear = buildList({ name: 'Gear', bundleId: bundle.id });
const food = buildList({ name: 'Food', bundleId: bundle.id });
const chores = buildList({ name: 'Chores', sectionId: section.id });
const tent = buildItem(gear, {
  title: 'Tent',
  state: 'completed',
  completedAt: gear.createdAt,
  subitems: [{ id: 'pegs', text: 'Pegs', done: true }],
});

const createStore = () =>
  createTestStore({
    sections: [section],
    bundles: [bundle],
    lists: [gear, food, chores],
    items: [tent],
  });

function getNames(store: AppStore, placement: Placement): string[] {
  return getEntries(store.getState(), placement).map(({ name }) => name);
}

async function pressUndo(store: AppStore) {
  store.getState().notice?.action?.run();
  await store.enqueue(async () => undefined);
}

test('a duplicate follows its original and gets the suffix " (2)"', async () => {
  const store = await createStore();

  await duplicateList(store, gear.id, { isUnticked: false });

  expect(getNames(store, { bundleId: bundle.id })).toEqual(['Gear', 'Gear (2)', 'Food']);
});

test('an unticked duplicate has open items and subitems', async () => {
  const store = await createStore();

  const copy = await duplicateList(store, gear.id, { isUnticked: true });

  expect(await store.services.repository.loadItems(copy?.id ?? '')).toMatchObject([
    { title: 'Tent', state: 'normal', subitems: [{ done: false }] },
  ]);
});

test('a duplicated bundle has copies of its lists', async () => {
  const store = await createStore();

  const copy = await duplicateBundle(store, bundle.id, { isUnticked: false });

  expect(getNames(store, { bundleId: copy?.id })).toEqual(['Gear', 'Food']);
});

test('the kept lists of a deleted bundle take its position', async () => {
  const store = await createStore();

  await deleteBundle(store, bundle, { keepsLists: true });

  expect(getNames(store, { sectionId: section.id })).toEqual(['Gear', 'Food', 'Chores']);
});

test('a bundle deleted with its lists is one entry in the trash', async () => {
  const store = await createStore();

  await deleteBundle(store, bundle, { keepsLists: false });

  expect(await store.services.repository.loadTrashSummaries()).toMatchObject([
    { kind: 'bundle', name: 'Trip', itemCount: 1 },
  ]);
});

test('the entries of a deleted section move to the top level', async () => {
  const store = await createStore();

  await deleteTabSection(store, section);

  expect(getNames(store, {})).toEqual(['Trip', 'Chores']);
});

test('Undo after deleting a section puts its entries back in it', async () => {
  const store = await createStore();
  await deleteTabSection(store, section);

  await pressUndo(store);

  expect(getNames(store, { sectionId: section.id })).toEqual(['Trip', 'Chores']);
});

test('Undo after moving a list out of a bundle restores its position', async () => {
  const store = await createStore();
  await moveEntries(store, [gear.id], {});

  await pressUndo(store);

  expect(getNames(store, { bundleId: bundle.id })).toEqual(['Gear', 'Food']);
});
