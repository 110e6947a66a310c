import { buildList, buildOperationContext, buildSection } from '@/test/builders';
import { applyItemChanges, buildOutline, formatOutline } from '@/test/outlines';

import { shiftLevel } from '../changeLevel';
import { getNextOutlineNumber } from '../outlineTree';

const list = buildList({ type: 'outline' });

function shiftRow(lines: string[], id: string, difference: 1 | -1) {
  const items = buildOutline(list, lines);
  const context = buildOperationContext({ lists: [list], items });
  const { changeSet, refusal } = shiftLevel(context, { id, listId: list.id }, difference);
  return refusal ?? formatOutline(applyItemChanges(items, changeSet));
}

test('indenting a parent indents its children', () => {
  expect(shiftRow(['A', 'B', '>C', 'D'], 'B', 1)).toEqual(['A', '>B', '>>C', 'D']);
});

test('outdenting a parent outdents its children', () => {
  expect(shiftRow(['A', '>B', '>>C'], 'B', -1)).toEqual(['A', 'B', '>C']);
});

test('a row stored below a level gap shifts from the level at which it shows', () => {
  expect(shiftRow(['A', '>>B'], 'B', -1)).toEqual(['A', 'B']);
});

test('a row is indented below the previous row of its own section', () => {
  const section = buildSection(list.id);
  const items = buildOutline(list, ['A', 'Other', 'B', 'Another', '>C']).map((item) =>
    item.id.length > 1 ? { ...item, sectionId: section.id } : item,
  );
  const context = buildOperationContext({ lists: [list], sections: [section], items });

  const { changeSet } = shiftLevel(context, { id: 'B', listId: list.id }, 1);

  expect(formatOutline(changeSet.items.map(({ after }) => after))).toEqual(['>B', '>>C']);
});

test.each([
  ['indenting the first row', ['A'], 'A', 1, 'noParent'],
  ['indenting a first child', ['A', '>B'], 'B', 1, 'noParent'],
  ['indenting a level-3 row', ['A', '>B', '>>C', '>>D'], 'D', 1, 'maxLevel'],
  ['indenting a row with grandchildren', ['A', 'B', '>C', '>>D'], 'B', 1, 'childrenTooDeep'],
  ['outdenting a level-1 row', ['A'], 'A', -1, 'minLevel'],
] as const)('%s is refused with its reason', (_title, lines, id, difference, expectedRefusal) => {
  expect(shiftRow([...lines], id, difference)).toBe(expectedRefusal);
});

test.each([
  [undefined, 1, '1'],
  ['3.2', 1, '4'],
  ['3.2', 2, '3.3'],
  ['3.2', 3, '3.2.1'],
])('after row %s a level-%i row is numbered %s', (previousNumber, level, expectedNumber) => {
  expect(getNextOutlineNumber(previousNumber, level)).toBe(expectedNumber);
});
