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
