import type { ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import { moveToTrash } from '@/lib/trash/moveToTrash';

import { findSubtrees, findSubtreesById, getStoredItems } from './subtrees';

/** Deletes the items with their descendants. */
export function trashItems(
  context: OperationContext,
  listId: string,
  itemIds: readonly string[],
): ChangeSet {
  const subtrees = findSubtreesById(context, listId, itemIds);
  return moveToTrash(context, { items: getStoredItems(context, listId, subtrees) });
}

/** Keeps a completed outline row that has a descendant which is not completed. */
export function trashCompletedItems(context: OperationContext, listId: string): ChangeSet {
  const subtrees = findSubtrees(context, listId, (_root, subtree) =>
    subtree.every(({ state }) => state === 'completed'),
  );
  return moveToTrash(context, { items: getStoredItems(context, listId, subtrees) });
}
