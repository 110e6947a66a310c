import { deleteRow, insertRow, type ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import { getItemLabel } from '@/lib/items/itemLabel';
import type { DeletedRows, TrashEntry } from '@/lib/model/trashEntry';

/** Deletes the rows and keeps them in one Recently deleted entry. Pass child rows too. */
export function moveToTrash(context: OperationContext, deleted: Partial<DeletedRows>): ChangeSet {
  const rows: DeletedRows = { bundles: [], lists: [], sections: [], items: [], ...deleted };
  const subject = describeSubject(context, rows);
  if (!subject) return {};

  const entry: TrashEntry = {
    ...subject,
    id: context.createId(),
    itemCount: rows.items.length,
    mediaIds: [...new Set(rows.items.flatMap((item) => item.mediaIds))],
    deletedAt: context.now.toISOString(),
    rows,
  };
  return {
    bundles: rows.bundles.map(deleteRow),
    lists: rows.lists.map(deleteRow),
    sections: rows.sections.map(deleteRow),
    items: rows.items.map(deleteRow),
    trashEntries: [insertRow(entry)],
  };
}

function describeSubject(
  context: OperationContext,
  { bundles: [bundle], lists: [list], items: [item] }: DeletedRows,
): Pick<TrashEntry, 'kind' | 'name' | 'sourceList'> | undefined {
  if (bundle) return { kind: 'bundle', name: bundle.name };
  if (list) return { kind: 'list', name: list.name };
  if (!item) return undefined;
  return {
    kind: 'items',
    name: getItemLabel(item) ?? '',
    sourceList: context.lists.get(item.listId),
  };
}
