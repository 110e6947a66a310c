import type { IconName } from '@/lib/design/iconName';
import type { TintName } from '@/lib/design/theme';
import type { List } from '@/lib/model/list';
import type { LocalDate } from '@/lib/model/values';

/** Values of one row that depend on the list's other items. None may depend on completion. */
export interface DerivedRowValues {
  /** In sum units. */
  runningBalance?: number;
  pinNumber?: number;
  metersFromPrevious?: number;
  /** The next row is on the same day, so the timeline continues below this one. */
  continuesTimeline?: boolean;
}

export interface DerivedListValues {
  rowValuesByItemId: ReadonlyMap<string, DerivedRowValues>;
  /** The most recent balances in sum units, oldest first. */
  balanceHistory?: readonly number[];
  routeMeters?: number;
}

export interface RowOptions {
  list: List;
  derived?: DerivedRowValues;
  /** The row is below a header of the sort's automatic groups, and need not repeat it. */
  isGrouped?: boolean;
}

export interface PillDescription {
  text: string;
  tint: TintName;
  icon?: IconName;
  /** For screen readers, where `text` alone is unclear. */
  label?: string;
}

export interface LabeledText {
  label: string;
  text: string;
}

/** The graphic between the marker and the text. */
export type RowLeading =
  | { kind: 'date'; date?: LocalDate }
  | { kind: 'initials'; text: string; tint: TintName }
  | { kind: 'icon'; icon: IconName; tint: TintName }
  | { kind: 'pin' };

export interface RowTimeline {
  dayText?: string;
  timeText?: string;
  icon: IconName;
  tint: TintName;
  /** The meaning of `icon`, for screen readers. */
  iconLabel?: string;
  continuesBelow: boolean;
}

export interface RowDueDate {
  text: string;
  timeText?: string;
  tint: TintName;
  isOverdue: boolean;
  isMet: boolean;
}

/** What a row shows, as data. `ItemRow` draws it, whatever the list type. */
export interface RowDescription {
  /** Defaults to the item's label. */
  title?: string;
  /** The title heads a longer text or a table. */
  hasStrongTitle?: boolean;
  /** A small line above the title. */
  overline?: string;
  detail?: string;
  /** Defaults to 1. */
  detailLineCount?: number;
  pairs?: readonly LabeledText[];
  pills?: readonly (PillDescription | false | undefined)[];
  /** A pill at the end of the row. Unlike `pills`, it stays in condensed mode. */
  badge?: PillDescription;
  amount?: { text: string; detail?: string; tint?: TintName };
  leading?: RowLeading;
  /** Draws the row as a card on a timeline. */
  timeline?: RowTimeline;
  /** A due pill with its own check box. */
  dueDate?: RowDueDate;
  /** The number that the call button dials. */
  phone?: string;
  /** Text that shows while the row is expanded. */
  expandedText?: string;
  /** The row has a slot for the item's first photo: in place of `leading`, or after the text. */
  thumbnail?: 'leading' | 'trailing';
  /** The description shows the item's date itself, so no date pill is added. */
  includesDate?: boolean;
  /** The description shows the item's category itself, so no category pill is added. */
  includesCategory?: boolean;
}
