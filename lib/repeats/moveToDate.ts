import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { getDay, getTime, setTime, toDate, toLocalDay } from '@/lib/dates/localDate';
import { getFieldValue, setFieldValue } from '@/lib/fields/fieldAccess';
import { clearDueDone } from '@/lib/items/dueState';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { LocalDate } from '@/lib/model/values';

/** Those of every type, so that a date which a type change has hidden stays consistent. */
const FOLLOWING_DATE_FIELDS = Object.values(listTypes)
  .flatMap(({ fields }) => fields)
  .filter(({ followsItemDate }) => followsItemDate);

/** Returns `item` on `date`, with its due date open and its other dates moved by as many days. */
export function moveToDate(item: Item, date: LocalDate): Item {
  const dayCount = differenceInCalendarDays(
    toDate(getDay(date)),
    toDate(getDay(item.date ?? date)),
  );
  let movedItem: Item = { ...clearDueDone(item), date };
  for (const field of FOLLOWING_DATE_FIELDS) {
    const followingDate = getFieldValue(item, field);
    if (typeof followingDate !== 'string') continue;
    const day = toLocalDay(addDays(toDate(getDay(followingDate)), dayCount));
    movedItem = setFieldValue(movedItem, field, setTime(day, getTime(followingDate)));
  }
  return movedItem;
}

/** Moves one occurrence to `day` at the same time. Its series, if it repeats, stays as it is. */
export function rescheduleOccurrence(item: Item, day: LocalDate): Item {
  const { date, repeat } = item;
  if (!date) return item;
  return {
    ...moveToDate(item, setTime(day, getTime(date))),
    repeat: repeat && { ...repeat, originalDay: repeat.originalDay ?? getDay(date) },
  };
}
