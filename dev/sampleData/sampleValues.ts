import { addDays } from 'date-fns/addDays';

import { toLocalDay } from '@/lib/dates/localDate';
import type { Item, Subitem } from '@/lib/model/item';
import type { List, ListTypeId } from '@/lib/model/list';
import type { LocalDate, Money } from '@/lib/model/values';

export interface SampleList extends Partial<List> {
  name: string;
  type: ListTypeId;
  /** `sectionTitle` puts the item into the list's section of that title. */
  items: (Partial<Item> & { sectionTitle?: string })[];
}

export type GetDate = (dayOffset: number, time?: string) => LocalDate;

export const COMPLETED = { state: 'completed' } as const;

export function createDateGetter(now: Date): GetDate {
  return (dayOffset, time) => toLocalDay(addDays(now, dayOffset)) + (time ? `T${time}` : '');
}

export function toMoney(amount: number): Money {
  return { minorUnits: Math.round(amount * 100), exponent: 2 };
}

/** The first `doneCount` subitems are done. */
export function createSubitems(doneCount: number, texts: readonly string[]): Subitem[] {
  return texts.map((text, index) => ({ id: `subitem-${text}`, text, done: index < doneCount }));
}
