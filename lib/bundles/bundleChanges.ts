import { deleteRow, insertRow, mergeChangeSets, type ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import { collectListRows, copyList, type DuplicateOptions } from '@/lib/lists/listChanges';
import { createUniqueName } from '@/lib/lists/names';
import { placeEntries, placeEntriesAfter } from '@/lib/lists/placement';
import type { List } from '@/lib/model/list';
import { sortByOrder } from '@/lib/ordering/order';
import { moveToTrash } from '@/lib/trash/moveToTrash';

export function getBundleLists(lists: ReadonlyMap<string, List>, bundleId: string): List[] {
  return sortByOrder([...lists.values()].filter((list) => list.bundleId === bundleId));
}

export function computeBundleCreation(
  context: OperationContext,
  name: string,
  sectionId?: string,
): ChangeSet {
  const bundle = { id: context.createId(), name, order: 0, createdAt: context.now.toISOString() };
  return placeEntries(context, [bundle], { sectionId });
}

export function computeBundleDuplication(
  context: OperationContext,
  bundleId: string,
  options: DuplicateOptions,
): ChangeSet {
  const bundle = context.bundles.get(bundleId);
  if (!bundle) return {};
  const usedNames = [...context.bundles.values()].map(({ name }) => name);
  const bundleCopy = {
    ...bundle,
    id: context.createId(),
    name: createUniqueName(bundle.name, usedNames),
    createdAt: context.now.toISOString(),
  };
  const listChanges = getBundleLists(context.lists, bundleId).map((list) => {
    const { copy, contentChanges } = copyList(context, list, options);
    return { ...contentChanges, lists: [insertRow({ ...copy, bundleId: bundleCopy.id })] };
  });
  return mergeChangeSets([placeEntriesAfter(context, [bundleCopy], bundle), ...listChanges]);
}

/** Kept lists take the position of the bundle. Otherwise they go to the trash with it. */
export function computeBundleDeletion(
  context: OperationContext,
  bundleId: string,
  { keepsLists }: { keepsLists: boolean },
): ChangeSet {
  const bundle = context.bundles.get(bundleId);
  if (!bundle) return {};
  const lists = getBundleLists(context.lists, bundleId);
  if (!keepsLists) {
    return moveToTrash(context, { bundles: [bundle], ...collectListRows(context, lists) });
  }
  return mergeChangeSets([
    placeEntriesAfter(context, lists, bundle),
    { bundles: [deleteRow(bundle)] },
  ]);
}
