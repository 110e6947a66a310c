import type { ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import type { Item } from '@/lib/model/item';
import type { Section } from '@/lib/model/section';
import { dissolveItemSection, splitSectionAt } from '@/lib/sections/itemSections';
import { buildList, buildOperationContext, buildSection } from '@/test/builders';
import { applyItemChanges, buildOutline, formatOutline } from '@/test/outlines';

import { trashCompletedItems, trashItems } from '../deleteItems';
import { duplicateSubtree } from '../duplicateSubtree';
import { insertItems } from '../insertItems';
import { moveSubtree, transferItems } from '../moveItems';

const outline = buildList({ type: 'outline' });
const checklist = buildList();
const section = buildSection(outline.id);
const referTo = (id: string) => ({ id, listId: outline.id });

function applyOperation(
  items: Item[],
  operation: (context: OperationContext) => ChangeSet,
  sections: Section[] = [],
): Item[] {
  const context = buildOperationContext({ lists: [outline, checklist], sections, items });
  return applyItemChanges(items, operation(context));
}

function changeOutline(lines: string[], operation: (context: OperationContext) => ChangeSet) {
  return formatOutline(applyOperation(buildOutline(outline, lines), operation));
}

describe('insertItems', () => {
  test('a row at the end copies the level of the last row', () => {
    const lines = changeOutline(['A', '>B'], (context) =>
      insertItems(context, outline.id, [{ title: 'New' }]),
    );
    expect(lines).toEqual(['A', '>B', '>New']);
  });

  test('a row after a parent follows its children, at the level of the parent', () => {
    const lines = changeOutline(['A', '>B', 'C'], (context) =>
      insertItems(context, outline.id, [{ title: 'New' }], { afterItemId: 'A' }),
    );
    expect(lines).toEqual(['A', '>B', 'New', 'C']);
  });

  test('a level that would leave a gap is reduced', () => {
    const lines = changeOutline(['A'], (context) =>
      insertItems(context, outline.id, [{ title: 'New', level: 3 }]),
    );
    expect(lines).toEqual(['A', '>New']);
  });

  test('an outline row without a position joins the last section', () => {
    const items = applyOperation([], (context) => insertItems(context, outline.id, [{}]), [
      section,
    ]);
    expect(items).toMatchObject([{ sectionId: section.id }]);
  });

  test('an insertion between two items writes only the new item', () => {
    const items = buildOutline(checklist, ['A', 'B', 'C']);
    const context = buildOperationContext({ lists: [checklist], items });

    expect(insertItems(context, checklist.id, [{}], { afterItemId: 'A' }).items).toHaveLength(1);
  });
});

describe('deleting', () => {
  test('deleting a parent deletes its descendants', () => {
    const lines = changeOutline(['A', '>B', '>>C', '>D'], (context) =>
      trashItems(context, outline.id, ['B']),
    );
    expect(lines).toEqual(['A', '>D']);
  });

  test('in a list without levels, stored levels do not make other items children', () => {
    const items = applyOperation(buildOutline(checklist, ['A', '>B']), (context) =>
      trashItems(context, checklist.id, ['A']),
    );
    expect(items).toMatchObject([{ title: 'B' }]);
  });

  test('"Delete completed" keeps a completed row that has an open child', () => {
    const items = [
      ...buildOutline(outline, ['Parent', '>Done'], { state: 'completed' }),
      ...buildOutline(outline, ['>Open']),
    ];
    const remainingItems = applyOperation(items, (context) =>
      trashCompletedItems(context, outline.id),
    );
    expect(formatOutline(remainingItems)).toEqual(['Parent', '>Open']);
  });
});

test('duplicating a parent copies its children, directly after the originals', () => {
  const lines = changeOutline(['A', '>B', 'C'], (context) =>
    duplicateSubtree(context, referTo('A')),
  );
  expect(lines).toEqual(['A', '>B', 'A', '>B', 'C']);
});

describe('moving', () => {
  const moveBefore = (lines: string[], id: string, beforeItemId?: string) =>
    changeOutline(lines, (context) => moveSubtree(context, referTo(id), { beforeItemId }));

  test('a parent moves with its children', () => {
    expect(moveBefore(['A', '>B', 'C'], 'A')).toEqual(['C', 'A', '>B']);
  });

  test('a row dropped between two children becomes their sibling', () => {
    expect(moveBefore(['A', '>B', '>C', 'D'], 'D', 'C')).toEqual(['A', '>B', '>D', '>C']);
  });

  test('a subtree too deep for the target goes to the next position where it fits', () => {
    const lines = moveBefore(['X', '>Y', '>>Z', 'A', '>B', 'C'], 'X', 'B');
    expect(lines).toEqual(['A', '>B', 'X', '>Y', '>>Z', 'C']);
  });

  test('a parent dropped among its own children stays', () => {
    expect(moveBefore(['A', '>B', '>C', 'D'], 'A', 'C')).toEqual(['A', '>B', '>C', 'D']);
  });

  test('a subtree moved to a list without levels arrives flat, at the end', () => {
    const items = [...buildOutline(outline, ['A', '>B']), ...buildOutline(checklist, ['Last'])];
    const movedItems = applyOperation(items, (context) =>
      transferItems(context, outline.id, ['A'], checklist.id),
    ).filter(({ listId }) => listId === checklist.id);

    expect(formatOutline(movedItems)).toEqual(['Last', 'A', 'B']);
  });
});

describe('sections', () => {
  test('a section added above a row takes that row and those after it', () => {
    const items = applyOperation(buildOutline(outline, ['A', 'B', 'C']), (context) =>
      splitSectionAt(context, referTo('B'), 'Later'),
    );
    expect(formatOutline(items.filter(({ sectionId }) => sectionId))).toEqual(['B', 'C']);
  });

  test('deleting a section keeps its items below those that were above it', () => {
    const items = [
      ...buildOutline(outline, ['Inside'], { sectionId: section.id }),
      ...buildOutline(outline, ['Above']),
    ];
    const remainingItems = applyOperation(
      items,
      (context) => dissolveItemSection(context, section.id),
      [section],
    );
    expect(formatOutline(remainingItems)).toEqual(['Above', 'Inside']);
  });
});
