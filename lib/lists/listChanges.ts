import { deleteRow, insertRow, mergeChangeSets, type ChangeSet } from '@/lib/changes/changeSet';
import { getOwnedSections, type OperationContext } from '@/lib/changes/operationContext';
import { getOrderedItems } from '@/lib/items/itemIndex';
import { uncheckItem } from '@/lib/items/uncheckItems';
import type { List } from '@/lib/model/list';
import type { DeletedRows } from '@/lib/model/trashEntry';

import { copyListContents, type ChildRows } from './copyListContents';
import { createUniqueName } from './names';
import { getEntries, placeEntries, placeEntriesAfter } from './placement';

export interface DuplicateOptions {
  /** Reopens every completed item and subitem, to reuse the list as a template. */
  isUnticked: boolean;
}

function getChildRows(context: OperationContext, listId: string): ChildRows {
  return {
    sections: getOwnedSections(context.sections, listId),
    items: getOrderedItems(context.getItemIndex(listId)),
  };
}

/** `lists` with their child rows, as `moveToTrash` takes them. */
export function collectListRows(
  context: OperationContext,
  lists: readonly List[],
): Omit<DeletedRows, 'bundles'> {
  const contents = lists.map(({ id }) => getChildRows(context, id));
  return {
    lists,
    sections: contents.flatMap(({ sections }) => sections),
    items: contents.flatMap(({ items }) => items),
  };
}

/** Returns the copy of `list`, which the caller places, and the insertions of its child rows. */
export function copyList(
  context: OperationContext,
  list: List,
  { isUnticked }: DuplicateOptions,
): { copy: List; contentChanges: ChangeSet } {
  const copy = { ...list, id: context.createId(), createdAt: context.now.toISOString() };
  const contents = getChildRows(context, list.id);
  const { sections, items } = copyListContents(contents, copy.id, context.createId, (item) =>
    isUnticked ? uncheckItem(item) : item,
  );
  return {
    copy,
    contentChanges: {
      sections: sections.map(insertRow),
      items: items.map(insertRow),
    },
  };
}

export function computeListDuplication(
  context: OperationContext,
  listId: string,
  options: DuplicateOptions,
): ChangeSet {
  const list = context.lists.get(listId);
  if (!list) return {};
  const { copy, contentChanges } = copyList(context, list, options);
  const usedNames = [...context.lists.values()].map(({ name }) => name);
  const namedCopy = { ...copy, name: createUniqueName(list.name, usedNames) };
  return mergeChangeSets([placeEntriesAfter(context, [namedCopy], list), contentChanges]);
}

/** Deletes a section of the Lists tab. Its lists and bundles move to the top level. */
export function computeTabSectionDeletion(context: OperationContext, sectionId: string): ChangeSet {
  const section = context.sections.get(sectionId);
  if (!section) return {};
  return {
    ...placeEntries(context, getEntries(context, { sectionId }), {}),
    sections: [deleteRow(section)],
  };
}
