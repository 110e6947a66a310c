import { isPast } from '@/lib/dates/localDate';
import { getFieldValue, setFieldValue } from '@/lib/fields/fieldAccess';
import { defineField } from '@/lib/listTypes/defineField';
import type { Item } from '@/lib/model/item';

/** The check box of a due date. A list type offers it by including this field. */
export const dueDoneField = defineField('dueDone', 'boolean');

/** The tick also counts in a type that does not offer the check box. */
export function isDueDone(item: Item): boolean {
  return getFieldValue(item, dueDoneField) === true;
}

/** Returns `item` itself if its due date is not ticked. */
export function clearDueDone(item: Item): Item {
  return isDueDone(item) ? setFieldValue(item, dueDoneField, undefined) : item;
}

/** False once the item, or the check box of its due date, is ticked. */
export function isOpen(item: Item): boolean {
  return item.state === 'normal' && !isDueDone(item);
}

export function isOverdue(item: Item, now: Date): boolean {
  return (
    item.dateKind === 'due' && item.date !== undefined && isOpen(item) && isPast(item.date, now)
  );
}
