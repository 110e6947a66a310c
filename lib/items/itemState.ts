import { updateRow, type ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import type { Item, ItemState } from '@/lib/model/item';

/** The state after a tap on the marker. An inactive item becomes normal. */
export function getToggledState(state: ItemState): ItemState {
  return state === 'normal' ? 'completed' : 'normal';
}

/** Every state change goes through here, on the phone and from the watch. */
export function changeItemStates(
  context: OperationContext,
  items: readonly Item[],
  state: ItemState,
): ChangeSet {
  const completedAt = state === 'completed' ? context.now.toISOString() : undefined;
  return {
    items: items
      .filter((item) => item.state !== state)
      .map((item) => updateRow(item, { state, completedAt })),
  };
}
