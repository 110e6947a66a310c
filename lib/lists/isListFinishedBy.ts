import type { ChangeSet } from '@/lib/changes/changeSet';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { List } from '@/lib/model/list';
import type { Totals } from '@/lib/totals/totals';

const MIN_CELEBRATED_ITEM_COUNT = 2;

/** True if `changeSet` ticked the last open item of a checklist. The maps are those after it. */
export function isListFinishedBy(
  { items = [] }: ChangeSet,
  lists: ReadonlyMap<string, List>,
  totalsByListId: ReadonlyMap<string, Totals>,
): boolean {
  const { before, after } = items[0] ?? {};
  if (before?.state !== 'normal' || after?.state !== 'completed') return false;

  const list = lists.get(after.listId);
  if (list?.marker !== 'checkbox' || listTypes[list.type].hasLogDates) return false;

  const { activeCount = 0, completedCount = 0 } = totalsByListId.get(list.id) ?? {};
  return activeCount >= MIN_CELEBRATED_ITEM_COUNT && completedCount === activeCount;
}
