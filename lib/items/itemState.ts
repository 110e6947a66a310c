import { insertRow, updateRow, type ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import type { Item, ItemState } from '@/lib/model/item';
import { createNextOccurrence } from '@/lib/repeats/createNextOccurrence';

/** The state after a tap on the marker. An inactive item becomes normal. */
export function getToggledState(state: ItemState): ItemState {
  return state === 'normal' ? 'completed' : 'normal';
}

/**
 * Every state change goes through here, on the phone and from the watch. The first completion of
 * a repeating item also inserts its next occurrence.
 */
export function changeItemStates(
  context: OperationContext,
  items: readonly Item[],
  state: ItemState,
): ChangeSet {
  const completedAt = state === 'completed' ? context.now.toISOString() : undefined;
  return {
    items: items.flatMap((item) => {
      if (item.state === state) return [];
      const nextItem = state === 'completed' ? createNextOccurrence(context, item) : undefined;
      if (!nextItem || !item.repeat) return updateRow(item, { state, completedAt });

      const repeat = { ...item.repeat, nextItemId: nextItem.id };
      return [updateRow(item, { state, completedAt, repeat }), insertRow(nextItem)];
    }),
  };
}
