import type { OperationContext } from '@/lib/changes/operationContext';
import { isLocalDate } from '@/lib/dates/localDate';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';

import { getNextOccurrence } from './getNextOccurrence';
import { moveToDate } from './moveToDate';

/**
 * The open copy that follows `item`. Undefined if the item does not repeat, its list already has
 * that copy, or its list's dates are a log, where a repeat is hidden.
 */
export function createNextOccurrence(context: OperationContext, item: Item): Item | undefined {
  const { repeat, date, listId } = item;
  if (!repeat || !date) return undefined;
  const list = context.lists.get(listId);
  if (list && listTypes[list.type].hasLogDates) return undefined;
  const { frequency, anchorDate, nextItemId } = repeat;
  if (nextItemId && context.getItemIndex(listId).itemsById.has(nextItemId)) return undefined;
  const nextDate = getNextOccurrence(repeat, date, context.now);
  // No file can hold a date after the year 9999.
  if (!isLocalDate(nextDate)) return undefined;

  return {
    ...moveToDate(item, nextDate),
    id: context.createId(),
    // Directly before `item`: after it, the copy would take over an outline row's children.
    order: item.order - 1,
    state: 'normal',
    createdAt: context.now.toISOString(),
    completedAt: undefined,
    repeat: { frequency, anchorDate },
    subitems: item.subitems.map(({ text }) => ({ id: context.createId(), text, done: false })),
    revision: 0,
  };
}
