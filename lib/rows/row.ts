import type { OutlineLevel } from '@/lib/model/item';
import type { Section } from '@/lib/model/section';

/**
 * `value` is a `YYYY-MM-DD` day, a `YYYY-MM` month, a letter or a category. It is empty for the
 * items that have none.
 */
export interface AutomaticHeading {
  kind: 'day' | 'month' | 'letter' | 'category';
  value: string;
}

export type GroupHeading =
  AutomaticHeading | { kind: 'section'; section: Section } | { kind: 'completed' };

/** An item's position on screen. It holds no item, so it stays valid when the item is ticked. */
export interface EntryRow {
  kind: 'entry';
  /** The item's id. */
  id: string;
  level: OutlineLevel;
  /** Counts from 1 through the whole list, or among the children of one outline row. */
  ordinal: number;
  /** Such as "1.2.1". Empty in a list without levels. */
  outlineNumber: string;
  /** The descendants follow the row directly among the entries of its group. */
  descendantCount: number;
  isCollapsed: boolean;
  /** The row is in an automatic group, whose header states its date, letter or category. */
  isGrouped: boolean;
}

export interface HeaderRow {
  kind: 'header';
  /** For an automatic group, its key in `list.collapsedGroupKeys`. */
  id: string;
  heading: GroupHeading;
  /** All entries of the group that match the search, including those that collapsing hides. */
  entries: readonly EntryRow[];
  isCollapsed: boolean;
}

export type Row = EntryRow | HeaderRow;

/** The items outside any section form a group without a heading. */
export interface EntryGroup {
  heading?: GroupHeading;
  entries: readonly EntryRow[];
}
