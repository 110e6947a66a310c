import { getBucket } from '@/lib/collections/getBucket';
import { getDay, toLocalDay } from '@/lib/dates/localDate';
import { isOverdue } from '@/lib/items/dueState';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { LocalDate } from '@/lib/model/values';

import { isAgendaItem, type DatedItem } from './agendaItems';

export const OVERDUE_GROUP_KEY = 'overdue';

export interface AgendaGroup {
  /** `OVERDUE_GROUP_KEY`, or a day. */
  id: string;
  items: DatedItem[];
}

/** True if `item` is one that Today shows when it opens. */
export function belongsOnAgenda(item: Item, now: Date): boolean {
  if (!item.date || !item.dateKind) return false;
  return item.date >= toLocalDay(now) || isOverdue(item, now);
}

/**
 * Groups `items` into overdue, today and each later day. A due item from an earlier day stays
 * under Overdue after it is ticked, so that the row does not disappear on a tap.
 */
export function buildAgenda(
  items: Iterable<Item>,
  lists: ReadonlyMap<string, List>,
  now: Date,
): AgendaGroup[] {
  const today = toLocalDay(now);
  const datedItems = [...items].filter((item): item is DatedItem => {
    const list = lists.get(item.listId);
    return list !== undefined && isAgendaItem(item, list);
  });

  const itemsByKey = new Map<string, DatedItem[]>([[OVERDUE_GROUP_KEY, []]]);
  for (const item of datedItems.sort(compareByDate)) {
    const key = getGroupKey(item, today, now);
    if (key !== undefined) getBucket(itemsByKey, key).push(item);
  }
  return [...itemsByKey]
    .map(([id, groupItems]) => ({ id, items: groupItems }))
    .filter((group) => group.items.length > 0);
}

function getGroupKey(item: DatedItem, today: LocalDate, now: Date) {
  const day = getDay(item.date);
  if (day < today) return item.dateKind === 'due' ? OVERDUE_GROUP_KEY : undefined;
  return day === today && isOverdue(item, now) ? OVERDUE_GROUP_KEY : day;
}

function compareByDate(first: DatedItem, second: DatedItem): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return first.order - second.order;
}
