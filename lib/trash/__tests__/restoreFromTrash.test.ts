import { addDays } from 'date-fns/addDays';

import { trashItems } from '@/lib/items/deleteItems';
import { insertItems } from '@/lib/items/insertItems';
import type { Item } from '@/lib/model/item';
import {
  buildFormatContext,
  buildList,
  buildOperationContext,
  buildSection,
  TEST_NOW,
} from '@/test/builders';
import { applyItemChanges, buildOutline, formatOutline } from '@/test/outlines';

import { restoreFromTrash } from '../restoreFromTrash';

const list = buildList({ type: 'outline' });
const formatContext = buildFormatContext();

function buildContext(items: readonly Item[]) {
  return buildOperationContext({ lists: [list], items });
}

/** Deletes rows, appends `addedLines` on the next day, and restores the deleted rows. */
function restoreAfterAdding(lines: string[], deletedIds: string[], addedLines: string[]) {
  const initialItems = buildOutline(list, lines);
  const deletion = trashItems(buildContext(initialItems), list.id, deletedIds);
  const keptItems = applyItemChanges(initialItems, deletion);
  const createdAt = addDays(TEST_NOW, 1).toISOString();
  const addedItems = buildOutline(list, addedLines, { createdAt });
  const items = applyItemChanges(
    keptItems,
    insertItems(buildContext(keptItems), list.id, addedItems),
  );

  const changeSet = restoreFromTrash(
    buildContext(items),
    deletion.trashEntries[0].after,
    formatContext,
  );
  return formatOutline(applyItemChanges(items, changeSet));
}

test('a restored row and a row that took its position each keep their children', () => {
  const lines = restoreAfterAdding(['A', 'B', '>b1', '>b2'], ['B'], ['X', '>x1', '>x2']);

  expect(lines).toEqual(['A', 'B', '>b1', '>b2', 'X', '>x1', '>x2']);
});

test('a restored row takes no child from the row above it', () => {
  const lines = restoreAfterAdding(['A', 'B'], ['B'], ['>a1', '>a2']);

  expect(lines).toEqual(['A', '>a1', '>a2', 'B']);
});

test('a row and a child of the next row return to their own positions', () => {
  const lines = restoreAfterAdding(['A', 'B', '>b1'], ['A', 'b1'], []);

  expect(lines).toEqual(['A', 'B', '>b1']);
});

test('rows of two sections keep their children when their list is gone', () => {
  const sections = [buildSection(list.id), buildSection(list.id)];
  const items = [
    ['A', '>a1'],
    ['B', '>b1'],
  ].flatMap((lines, index) =>
    buildOutline(list, lines, { sectionId: sections[index].id }).map((item, order) => ({
      ...item,
      order,
    })),
  );
  const context = buildOperationContext({ lists: [list], sections, items });
  const entry = trashItems(context, list.id, ['A', 'B']).trashEntries[0].after;

  const changeSet = restoreFromTrash(buildOperationContext(), entry, formatContext);

  expect(formatOutline(applyItemChanges([], changeSet))).toEqual(['A', '>a1', 'B', '>b1']);
});
