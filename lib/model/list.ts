import type { IconName } from '@/lib/design/iconName';
import type { TintName } from '@/lib/design/theme';
import type { FieldKindId } from '@/lib/fields/fieldDefinition';

import type { OutlineLevel } from './item';
import type { FieldValues, Instant } from './values';

/** Maximum character count of a list, bundle or section name. */
export const MAX_NAME_LENGTH = 80;

export const LIST_TYPE_IDS = [
  'standard',
  'outline',
  'todo',
  'shopping',
  'miniList',
  'multiList',
  'itinerary',
  'packWeight',
  'waypoints',
  'mileage',
  'expenditures',
  'account',
  'contacts',
  'business',
  'diary',
  'catalog',
  'faq',
  'faq2',
  'data',
] as const;
export type ListTypeId = (typeof LIST_TYPE_IDS)[number];

export const MARKERS = ['checkbox', 'bullet', 'dash', 'number', 'plain'] as const;
export type Marker = (typeof MARKERS)[number];

export const CELL_LAYOUTS = ['titleAndContent', 'contentOnly', 'compact'] as const;
export type CellLayout = (typeof CELL_LAYOUTS)[number];

export const SORT_MODES = ['manual', 'date', 'category', 'title'] as const;
export type SortMode = (typeof SORT_MODES)[number];

/** A user-defined column. Items store its value in `fields[id]`. */
export interface DataColumn {
  id: string;
  name: string;
  kind: FieldKindId;
}

export interface ListOptions {
  icon: IconName;
  tint: TintName;
  cellLayout: CellLayout;
  marker: Marker;
  threeState: boolean;
  hideInactive: boolean;
  completedSection: boolean;
  condensed: boolean;
  /** In the order that the user typed, with `NO_CATEGORY` last. */
  categories: readonly string[];
  sortMode: SortMode;
  outlineShownLevel: OutlineLevel;
  columns: readonly DataColumn[];
  /** ISO 4217 code that overrides the currency in Settings. */
  currency?: string;
  /** Values of the type's `listFields`, such as an opening balance. */
  fields: FieldValues;
}

export interface List extends ListOptions {
  id: string;
  name: string;
  type: ListTypeId;
  /** A list is in a bundle, in a section of the Lists tab, or in neither. */
  bundleId?: string;
  sectionId?: string;
  order: number;
  /** Keys of the collapsed automatic groups, such as Completed or a month. */
  collapsedGroupKeys: readonly string[];
  createdAt: Instant;
}
