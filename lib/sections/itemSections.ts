import { deleteRow, insertRow, updateRow, type ChangeSet } from '@/lib/changes/changeSet';
import { getOwnedSections, type OperationContext } from '@/lib/changes/operationContext';
import {
  diffSectionItems,
  getSectionItems,
  locateItem,
  spliceItems,
  type ItemReference,
} from '@/lib/items/sectionItems';
import type { Section } from '@/lib/model/section';
import { getOrderAfter, insertInOrder } from '@/lib/ordering/order';

export function appendItemSection(
  context: OperationContext,
  listId: string,
  title: string,
): ChangeSet {
  const order = getOrderAfter(getOwnedSections(context.sections, listId));
  return { sections: [insertRow({ ...createSection(context, listId, title), order })] };
}

/**
 * Starts a new section at the item. In manual order it takes the rest of the item's section. In
 * any other sort the following rows are unrelated, so it takes only the item and its descendants.
 */
export function splitSectionAt(
  context: OperationContext,
  item: ItemReference,
  title: string,
): ChangeSet {
  const { listId } = item;
  const location = locateItem(context, item);
  if (!location) return {};

  const { sectionId, sectionItems, startIndex, endIndex } = location;
  const section = createSection(context, listId, title);
  const sections = getOwnedSections(context.sections, listId);
  const sectionIndex = sections.findIndex(({ id }) => id === sectionId) + 1;
  const isManual = context.lists.get(listId)?.sortMode === 'manual';
  const movedItems = sectionItems
    .slice(startIndex, isManual ? undefined : endIndex)
    .map((movedItem) => ({ ...movedItem, sectionId: section.id }));
  return {
    sections: positionSection(context, sections, sectionIndex, section),
    items: diffSectionItems(context, listId, movedItems),
  };
}

/** Moves the section up for a `difference` of -1 and down for 1. */
export function shiftItemSection(
  context: OperationContext,
  section: Section,
  difference: 1 | -1,
): ChangeSet {
  const sections = getOwnedSections(context.sections, section.ownerId);
  const targetIndex = sections.findIndex(({ id }) => id === section.id) + difference;
  if (!sections[targetIndex]) return {};
  const otherSections = sections.filter(({ id }) => id !== section.id);
  return { sections: positionSection(context, otherSections, targetIndex, section) };
}

/** Deletes only the header: its items join the end of the items above it. */
export function dissolveItemSection(context: OperationContext, section: Section): ChangeSet {
  const listId = section.ownerId;
  const sections = getOwnedSections(context.sections, listId);
  const sectionId = sections[sections.findIndex(({ id }) => id === section.id) - 1]?.id;
  const siblings = getSectionItems(context, listId, sectionId);
  const movedItems = getSectionItems(context, listId, section.id).map((item) => ({
    ...item,
    sectionId,
  }));
  return {
    sections: [deleteRow(section)],
    items: diffSectionItems(context, listId, spliceItems(siblings, siblings.length, movedItems)),
  };
}

function createSection(context: OperationContext, listId: string, title: string): Section {
  return { id: context.createId(), ownerId: listId, title, collapsed: false, order: 0 };
}

function positionSection(
  context: OperationContext,
  siblings: readonly Section[],
  index: number,
  section: Section,
) {
  return insertInOrder(siblings, index, [section]).map((row) => {
    const storedRow = context.sections.get(row.id);
    return storedRow ? updateRow(storedRow, { order: row.order }) : insertRow(row);
  });
}
