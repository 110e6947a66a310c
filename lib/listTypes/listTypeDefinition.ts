import type { IconName } from '@/lib/design/iconName';
import type { TintName } from '@/lib/design/theme';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { DateKind, Item } from '@/lib/model/item';
import type { List, ListOptions, ListTypeId, Marker } from '@/lib/model/list';
import type { FieldValue } from '@/lib/model/values';
import type { Totals } from '@/lib/totals/totals';

import type { DerivedListValues, RowDescription, RowOptions } from './rowDescription';
import type { SummaryCardDescription } from './summaryCardDescription';

/** What a list's card and header say about it. */
export interface ListSummary {
  text: string;
  /** Follows `text` in the warning colour, such as "1 overdue". */
  alertText?: string;
  /** The card's headline figure, such as a balance. It replaces the progress ring. */
  amountText?: string;
  /** From 0 to 1. */
  progress?: number;
}

export type SubitemStyle = 'checkboxes' | 'steps';

export interface FieldError {
  fieldKey: string;
  message: string;
}

export interface SubtotalDefinition {
  getValue(item: Item): number | undefined;
  format(sum: number, context: FormatContext): string;
}

/** Everything that differs between list types. Shared code reads this and never the type id. */
export interface ListTypeDefinition {
  id: ListTypeId;
  pickerGroup: 'basics' | 'travel' | 'money' | 'people' | 'reference';
  /** The options of a new list, where they differ from the general defaults. */
  defaultOptions: Partial<ListOptions> & { icon: IconName; tint: TintName };
  /** The markers that the List Editor offers. */
  markers: readonly Marker[];

  /** The type's own fields, in editor order. `getItemFields` adds the remaining common ones. */
  fields: readonly FieldDefinition[];
  /** Fields of the list itself, stored in `list.fields`. */
  listFields?: readonly FieldDefinition[];
  /** Items also have the user-defined fields in `list.columns`. */
  hasColumns?: boolean;
  hasLevels?: boolean;
  subitemStyle?: SubitemStyle;
  hasCellLayouts?: boolean;
  hasCondensedMode?: boolean;
  /** The editor shows the category row without being asked. */
  showsCategories?: boolean;
  /** List Detail has an add field. Without one, items are added in the editor. */
  hasAddField?: boolean;
  /** What the add field reads from its text, besides the title. */
  addFieldReads?: 'quantities' | 'dueDate' | 'values';
  /** For an add field that reads `values`. `parseLine` returns undefined for a plain title. */
  addFieldParser?: {
    parseLine(line: string, context: FormatContext): Partial<Item> | undefined;
    getPlaceholder(context: FormatContext): string;
  };
  /** A tick means cleared or packed, so "Delete completed" is not offered. */
  keepsCompletedItems?: boolean;
  /** Dates record the past: they sort newest first, and have no tag, reminder or repeat. */
  hasLogDates?: boolean;
  /** The tag of a date that arrives without one, from a file or from another type. */
  defaultDateKind?: DateKind;
  /** A positive `amount` is money spent. In all other types, also where it is hidden, it is income. */
  hasPositiveOutflows?: true;
  /** The automatic groups of the date sort. */
  dateGrouping?: 'day' | 'month';
  /** The title sort groups by first letter. */
  hasLetterGroups?: boolean;
  hasPlaceLookup?: boolean;
  hasMap?: boolean;

  /** Initial values of a new item. `existingItems` is in manual order. */
  getNewItemValues?(existingItems: readonly Item[], now: Date): Partial<Item>;
  /** The initial value of a new item's `field` follows what the user types into `sourceField`. */
  dependentDefault?: {
    field: FieldDefinition;
    sourceField: FieldDefinition;
    getValue(existingItems: readonly Item[], sourceText: string): FieldValue | undefined;
  };
  /** Checks rules that span several fields. */
  validateItem?(item: Item, context: FormatContext): FieldError | undefined;
  /**
   * The integers that one active item adds to the list's totals. They are stored, so they may
   * depend only on `item` and `list.columns`.
   */
  getItemTotals?(item: Item, list: List): Totals;
  summarize(totals: Totals, list: List, context: FormatContext): ListSummary;

  describeRow(item: Item, options: RowOptions, context: FormatContext): RowDescription;
  /**
   * Computes what depends on several items. `items` is in manual order, section by section. It
   * does not run again when an item is completed or reopened.
   */
  deriveValues?(items: readonly Item[], list: List): DerivedListValues;
  /** The sum in a group's header. */
  subtotal?: SubtotalDefinition;
  /** The card above the rows. `derived` is undefined until all items are loaded. */
  describeSummaryCard?(
    totals: Totals,
    options: { list: List; derived?: DerivedListValues },
    context: FormatContext,
  ): SummaryCardDescription | undefined;
}
