import { isPast } from '@/lib/dates/localDate';
import type { Item } from '@/lib/model/item';

/** False once the item, or the check box of its due date, is ticked. */
export function isOpen({ state, fields }: Item): boolean {
  return state === 'normal' && fields.dueDone !== true;
}

export function isOverdue(item: Item, now: Date): boolean {
  return (
    item.dateKind === 'due' && item.date !== undefined && isOpen(item) && isPast(item.date, now)
  );
}
