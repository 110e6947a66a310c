import { isPast } from '@/lib/dates/localDate';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { DateKind, Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { LocalDate } from '@/lib/model/values';

export type DatedItem = Item & { date: LocalDate; dateKind: DateKind };

/** True for an active item with a tagged date, in a list whose dates are not a log. */
export function isAgendaItem(item: Item, list: List): item is DatedItem {
  return (
    item.date !== undefined &&
    item.dateKind !== undefined &&
    item.state !== 'inactive' &&
    !listTypes[list.type].hasLogDates
  );
}

/** False once the item, or the check box of its due date, is ticked. */
export function isOpen({ state, fields }: Item): boolean {
  return state === 'normal' && fields.dueDone !== true;
}

export function isOverdue(item: Item, now: Date): boolean {
  return (
    item.dateKind === 'due' && item.date !== undefined && isOpen(item) && isPast(item.date, now)
  );
}
