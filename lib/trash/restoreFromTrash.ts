import { deleteRow, insertRow, type ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import { withListCurrency } from '@/lib/i18n/createFormatContext';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { adaptItemToType } from '@/lib/items/adaptItem';
import {
  diffSectionItems,
  getSectionItems,
  hasLevels,
  resolveSectionId,
} from '@/lib/items/sectionItems';
import { matchCategory } from '@/lib/lists/categories';
import { migrateColumnValues } from '@/lib/lists/columns';
import { createUniqueName } from '@/lib/lists/names';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { DeletedRows, TrashEntry } from '@/lib/model/trashEntry';
import { sortByOrder } from '@/lib/ordering/order';
import { closeLevelGaps } from '@/lib/outline/levels';

import { ensureIncreasingOrder, mergeRestoredRows } from './mergeRestoredRows';

/** Puts the entry's rows back and removes the entry. Name `entry.sourceList` in `listIds`. */
export function restoreFromTrash(
  context: OperationContext,
  entry: TrashEntry,
  formatContext: FormatContext,
): ChangeSet {
  const { sourceList, rows } = entry;
  const changeSet = sourceList
    ? restoreItems(context, sourceList, entry, formatContext)
    : restoreContainers(context, rows);
  return { ...changeSet, trashEntries: [deleteRow(entry)] };
}

/** A section or bundle that has since been deleted is left out of the restored rows' positions. */
function restoreContainers(context: OperationContext, rows: DeletedRows): ChangeSet {
  const keepSection = (sectionId?: string) =>
    sectionId && context.sections.has(sectionId) ? sectionId : undefined;
  const keepBundle = (bundleId?: string) =>
    bundleId && (context.bundles.has(bundleId) || rows.bundles.some(({ id }) => id === bundleId))
      ? bundleId
      : undefined;

  return {
    bundles: rows.bundles.map((bundle) =>
      insertRow({ ...bundle, sectionId: keepSection(bundle.sectionId) }),
    ),
    lists: rows.lists.map((list) =>
      insertRow({
        ...list,
        sectionId: keepSection(list.sectionId),
        bundleId: keepBundle(list.bundleId),
      }),
    ),
    sections: rows.sections.map(insertRow),
    items: rows.items.map(insertRow),
  };
}

/** The items follow the changes that their list's type, columns and categories have had since. */
function restoreItems(
  context: OperationContext,
  sourceList: List,
  { rows: { items }, deletedAt }: TrashEntry,
  formatContext: FormatContext,
) {
  const list = context.lists.get(sourceList.id);
  if (!list) return restoreItemsAsNewList(context, sourceList, items);

  const listContext = withListCurrency(formatContext, list.currency);
  const restoredItems = items.map((item) => ({
    ...adaptItemToType(
      migrateColumnValues(item, sourceList.columns, list.columns, listContext),
      sourceList.type,
      list.type,
    ),
    sectionId: resolveSectionId(context, list.id, item.sectionId),
    category: matchCategory(item.category, list.categories),
  }));
  const sectionIds = new Set(restoredItems.map(({ sectionId }) => sectionId));
  return {
    items: [...sectionIds].flatMap((sectionId) => {
      const siblings = getSectionItems(context, list.id, sectionId);
      const sectionItems = restoredItems.filter((item) => item.sectionId === sectionId);
      const mergedItems = hasLevels(context, list.id)
        ? mergeRestoredRows(siblings, sectionItems, deletedAt)
        : sortByOrder([...siblings, ...sectionItems]);
      return diffSectionItems(context, list.id, mergedItems);
    }),
  };
}

/** The list gets a new id, because the deleted original may still be restored beside it. */
function restoreItemsAsNewList(
  context: OperationContext,
  sourceList: List,
  items: readonly Item[],
) {
  const usedNames = [...context.lists.values()].map(({ name }) => name);
  const list = {
    ...sourceList,
    id: context.createId(),
    name: createUniqueName(sourceList.name, usedNames),
  };
  const movedItems = ensureIncreasingOrder(items).map((item) => ({
    ...item,
    listId: list.id,
    sectionId: undefined,
  }));
  const rows = { bundles: [], lists: [list], sections: [], items: closeLevelGaps(movedItems) };
  return restoreContainers(context, rows);
}
