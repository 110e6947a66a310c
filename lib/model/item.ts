import type { Coordinate, FieldValues, Instant, LocalDate } from './values';

export const ITEM_STATES = ['inactive', 'normal', 'completed'] as const;
export type ItemState = (typeof ITEM_STATES)[number];

export const DATE_KINDS = ['due', 'reservation', 'appointment', 'about'] as const;
export type DateKind = (typeof DATE_KINDS)[number];

export const REPEAT_FREQUENCIES = ['daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const;
export type RepeatFrequency = (typeof REPEAT_FREQUENCIES)[number];

export const OUTLINE_LEVELS = [1, 2, 3] as const;
export type OutlineLevel = (typeof OUTLINE_LEVELS)[number];

export const MAX_REMINDER_LEAD_MINUTES = 366 * 24 * 60;

/** The stored category of an uncategorized item. Screens show its translation. */
export const NO_CATEGORY = 'None';

export interface Subitem {
  id: string;
  text: string;
  done: boolean;
}

export interface Repeat {
  frequency: RepeatFrequency;
  /** The first date of the series. Occurrences count from it, so the 31st does not drift. */
  anchorDate: LocalDate;
  /** The day that this occurrence has in the series. Set once it has been rescheduled. */
  originalDay?: LocalDate;
  /** Set when completing this item has created the next occurrence. */
  nextItemId?: string;
}

export interface Item {
  id: string;
  listId: string;
  sectionId?: string;
  /** Manual position within the section. Values have gaps, so a move writes one row. */
  order: number;
  level: OutlineLevel;
  /** True when an outline row hides its children. */
  collapsed?: boolean;
  /** The primary text of every list type, whatever the type calls it (task, name, question). */
  title?: string;
  /** The secondary text of every list type (note, answer). */
  content?: string;
  state: ItemState;
  createdAt: Instant;
  completedAt?: Instant;
  date?: LocalDate;
  dateKind?: DateKind;
  /** Minutes before `date` at which a reminder fires. */
  reminderLeadMinutes?: number;
  repeat?: Repeat;
  phone?: string;
  url?: string;
  address?: string;
  coordinate?: Coordinate;
  category: string;
  /** Type-specific values. Those of a previous list type stay here, hidden. */
  fields: FieldValues;
  subitems: readonly Subitem[];
  mediaIds: readonly string[];
  /** Increases with every state change. The watch merge compares it. */
  revision: number;
}

export function createItem(
  values: Pick<Item, 'id' | 'listId' | 'order' | 'createdAt'> & Partial<Item>,
): Item {
  return {
    level: 1,
    state: 'normal',
    category: NO_CATEGORY,
    fields: {},
    subitems: [],
    mediaIds: [],
    revision: 0,
    ...values,
  };
}
