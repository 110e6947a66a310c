import { deleteRow, type ChangeSet } from '@/lib/changes/changeSet';
import { getOwnedSections, type OperationContext } from '@/lib/changes/operationContext';
import {
  diffSectionItems,
  getSectionItems,
  locateItem,
  spliceItems,
  type ItemReference,
} from '@/lib/items/sectionItems';

import { positionSection } from './sectionChanges';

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
  const section = { id: context.createId(), ownerId: listId, title, collapsed: false, order: 0 };
  const sections = getOwnedSections(context.sections, listId);
  const sectionIndex = sections.findIndex(({ id }) => id === sectionId) + 1;
  const isManual = context.lists.get(listId)?.sortMode === 'manual';
  const movedItems = sectionItems
    .slice(startIndex, isManual ? undefined : endIndex)
    .map((movedItem) => ({ ...movedItem, sectionId: section.id }));
  return {
    ...positionSection(context, section, sectionIndex),
    items: diffSectionItems(context, listId, movedItems),
  };
}

/** Deletes only the header: its items join the end of the items above it. */
export function dissolveItemSection(context: OperationContext, sectionId: string): ChangeSet {
  const section = context.sections.get(sectionId);
  if (!section) return {};

  const listId = section.ownerId;
  const sections = getOwnedSections(context.sections, listId);
  const previousSectionId = sections[sections.indexOf(section) - 1]?.id;
  const siblings = getSectionItems(context, listId, previousSectionId);
  const movedItems = getSectionItems(context, listId, sectionId).map((item) => ({
    ...item,
    sectionId: previousSectionId,
  }));
  return {
    sections: [deleteRow(section)],
    items: diffSectionItems(context, listId, spliceItems(siblings, siblings.length, movedItems)),
  };
}
