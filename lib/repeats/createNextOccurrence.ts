import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { OperationContext } from '@/lib/changes/operationContext';
import { getDay, getTime, isLocalDate, setTime, toDate, toLocalDay } from '@/lib/dates/localDate';
import type { Item } from '@/lib/model/item';
import type { LocalDate } from '@/lib/model/values';

import { getNextOccurrence } from './getNextOccurrence';

/** The open copy that follows `item`. Undefined if it does not repeat or already has such a copy. */
export function createNextOccurrence(context: OperationContext, item: Item): Item | undefined {
  const { repeat, date } = item;
  if (!repeat || !date || repeat.nextItemId) return undefined;

  return {
    ...moveToDate(item, getNextOccurrence(repeat, date, context.now)),
    id: context.createId(),
    // Directly before `item`: after it, the copy would take over an outline row's children.
    order: item.order - 1,
    state: 'normal',
    createdAt: context.now.toISOString(),
    completedAt: undefined,
    subitems: item.subitems.map(({ text }) => ({ id: context.createId(), text, done: false })),
    revision: 0,
  };
}

/** Returns `item` on `date`. Its end date moves by as many days, and its due date is open again. */
export function moveToDate(item: Item, date: LocalDate): Item {
  const fields = { ...item.fields };
  delete fields.dueDone;
  const { endDate } = fields;
  if (item.date && typeof endDate === 'string' && isLocalDate(endDate)) {
    const dayCount = differenceInCalendarDays(toDate(getDay(date)), toDate(getDay(item.date)));
    const endDay = toLocalDay(addDays(toDate(getDay(endDate)), dayCount));
    fields.endDate = setTime(endDay, getTime(endDate));
  }
  return { ...item, date, fields };
}
