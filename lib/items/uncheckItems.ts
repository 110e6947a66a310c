import { updateRow, type ChangeSet } from '@/lib/changes/changeSet';
import type { Item } from '@/lib/model/item';

import { clearDueDone, isDueDone } from './dueState';

/** Clears the check boxes of the item, its subitems and its due date. Inactive stays inactive. */
export function uncheckItem(item: Item): Item {
  const { state, subitems } = item;
  return {
    ...clearDueDone(item),
    state: state === 'completed' ? 'normal' : state,
    completedAt: undefined,
    subitems: hasDoneSubitem(item)
      ? subitems.map((subitem) => ({ ...subitem, done: false }))
      : subitems,
  };
}

export function uncheckItems(items: readonly Item[]): ChangeSet {
  const checkedItems = items.filter(
    (item) => item.state === 'completed' || isDueDone(item) || hasDoneSubitem(item),
  );
  return { items: checkedItems.map((item) => updateRow(item, uncheckItem(item))) };
}

function hasDoneSubitem({ subitems }: Item): boolean {
  return subitems.some(({ done }) => done);
}
