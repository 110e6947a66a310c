import fc from 'fast-check';

import { applyRowChanges, type ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import { indexById } from '@/lib/collections/indexById';
import { trashCompletedItems, trashItems } from '@/lib/items/deleteItems';
import { duplicateSubtree } from '@/lib/items/duplicateSubtree';
import { insertItems } from '@/lib/items/insertItems';
import { changeItemStates } from '@/lib/items/itemState';
import { moveSubtree, transferItems } from '@/lib/items/moveItems';
import { OUTLINE_LEVELS, type Item, type OutlineLevel } from '@/lib/model/item';
import type { Section } from '@/lib/model/section';
import { sortByOrder } from '@/lib/ordering/order';
import { dissolveItemSection, splitSectionAt } from '@/lib/sections/itemSections';
import { buildList, buildOperationContext } from '@/test/builders';
import { applyItemChanges, buildOutline } from '@/test/outlines';

import { shiftLevel } from '../changeLevel';

const firstList = buildList({ type: 'outline' });
const secondList = buildList({ type: 'outline' });

interface Operands {
  item: Item;
  otherItem: Item;
  level: OutlineLevel;
}

const operations: Record<string, (context: OperationContext, operands: Operands) => ChangeSet> = {
  indent: (context, { item }) => shiftLevel(context, item, 1).changeSet ?? {},
  outdent: (context, { item }) => shiftLevel(context, item, -1).changeSet ?? {},
  append: (context, { item, level }) => insertItems(context, item.listId, [{ level }]),
  addBelow: (context, { item, level }) =>
    insertItems(context, item.listId, [{ level }], { afterItemId: item.id }),
  moveToSection: (context, { item, otherItem }) =>
    moveSubtree(context, item, { sectionId: otherItem.sectionId }),
  drag: (context, { item, otherItem }) =>
    moveSubtree(context, item, { sectionId: otherItem.sectionId, beforeItemId: otherItem.id }),
  duplicate: (context, { item }) => duplicateSubtree(context, item),
  delete: (context, { item, otherItem }) =>
    trashItems(context, item.listId, [item.id, otherItem.id]),
  complete: (context, { item }) => changeItemStates(context, [item], 'completed'),
  deleteCompleted: (context, { item }) => trashCompletedItems(context, item.listId),
  moveToList: (context, { item, otherItem }) =>
    transferItems(
      context,
      item.listId,
      [item.id, otherItem.id],
      item.listId === firstList.id ? secondList.id : firstList.id,
    ),
  addSectionAbove: (context, { item }) => splitSectionAt(context, item, 'Section'),
  deleteSection: (context, { item }) => dissolveItemSection(context, item.sectionId ?? ''),
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(operations)),
  itemIndex: fc.nat(),
  otherItemIndex: fc.nat(),
  level: fc.constantFrom(...OUTLINE_LEVELS),
});

function findLevelGaps(items: readonly Item[]): Item[] {
  const previousLevelsBySection = new Map<string, number>();
  return sortByOrder(items).filter(({ listId, sectionId, level }) => {
    const sectionKey = `${listId}/${sectionId}`;
    const previousLevel = previousLevelsBySection.get(sectionKey) ?? 0;
    previousLevelsBySection.set(sectionKey, level);
    return level > previousLevel + 1;
  });
}

test('no sequence of outline operations leaves a level gap', () => {
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), (steps) => {
    let items = buildOutline(firstList, ['A', '>B', '>>C', '>>D', '>E', 'F', '>G', '>>H', 'I']);
    let sections: Section[] = [];
    for (const { operationName, itemIndex, otherItemIndex, level } of steps) {
      const item = items[itemIndex % items.length];
      const otherItem = items[otherItemIndex % items.length];
      if (!item || !otherItem) return;

      const context = buildOperationContext({ lists: [firstList, secondList], sections, items });
      const changeSet = operations[operationName]?.(context, { item, otherItem, level });
      items = applyItemChanges(items, changeSet);
      sections = [...applyRowChanges(indexById(sections), changeSet?.sections).values()];

      expect(findLevelGaps(items)).toEqual([]);
    }
  });
  fc.assert(property, { seed: 20270110, numRuns: 300 });
});
