import type { ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';

import { copyItem } from './copyItem';
import { insertItems } from './insertItems';
import { findSubtreesById } from './subtrees';
import type { ItemReference } from './sectionItems';

/** Inserts a copy of the item and its descendants directly after them. */
export function duplicateSubtree(
  context: OperationContext,
  { id, listId }: ItemReference,
): ChangeSet {
  const [subtree = []] = findSubtreesById(context, listId, [id]);
  const copies = subtree.map((item) => ({
    ...copyItem(item, context.createId),
    createdAt: context.now.toISOString(),
  }));
  return insertItems(context, listId, copies, { afterItemId: id });
}
