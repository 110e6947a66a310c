import { mergeChangeSets, updateRow, type ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import { indexById } from '@/lib/collections/indexById';
import { changeItemStates } from '@/lib/items/itemState';
import type { Item } from '@/lib/model/item';

import type { WatchChange } from './protocol';

/**
 * Applies each change whose revision is higher than its item's, and ignores the others and those
 * of deleted items. The item takes the change's revision, so merging again changes nothing.
 */
export function mergeWatchChanges(
  context: OperationContext,
  changes: readonly WatchChange[],
): ChangeSet {
  const winnersByItemId = new Map<string, { item: Item; change: WatchChange }>();
  for (const change of changes) {
    const item = context.getItemIndex(change.listId).itemsById.get(change.itemId);
    if (!item) continue;
    const highestRevision = winnersByItemId.get(item.id)?.change.revision ?? item.revision;
    if (change.revision > highestRevision) winnersByItemId.set(item.id, { item, change });
  }

  const winners = [...winnersByItemId.values()];
  const stateChanges = mergeChangeSets(
    (['completed', 'normal'] as const).map((state) => {
      const items = winners.filter(({ change }) => change.state === state).map(({ item }) => item);
      return changeItemStates(context, items, state);
    }),
  );

  const rowChangesById = new Map(indexById(stateChanges.items ?? []));
  for (const { item, change } of winners) {
    const after = rowChangesById.get(item.id)?.after;
    rowChangesById.set(item.id, updateRow(item, { ...after, revision: change.revision }));
  }
  return { ...stateChanges, items: [...rowChangesById.values()] };
}

export interface MergeSummary {
  completedCount: number;
  reopenedCount: number;
}

export function summarizeMerge({ items = [] }: ChangeSet): MergeSummary {
  const newStates = items.flatMap(({ before, after }) =>
    before && after && before.state !== after.state ? [after.state] : [],
  );
  const completedCount = newStates.filter((state) => state === 'completed').length;
  return { completedCount, reopenedCount: newStates.length - completedCount };
}
