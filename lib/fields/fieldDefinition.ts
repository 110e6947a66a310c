import type { TranslationKey } from '@/lib/i18n/formatContext';

export const FIELD_KIND_IDS = [
  'text',
  'multilineText',
  'integer',
  'decimal',
  'money',
  'weight',
  'distance',
  'date',
  'boolean',
  'choice',
  'phone',
  'email',
  'url',
  'address',
  'coordinate',
] as const;
export type FieldKindId = (typeof FIELD_KIND_IDS)[number];

/** The item properties that all list types share. */
export type CommonProperty =
  'title' | 'content' | 'date' | 'phone' | 'url' | 'address' | 'coordinate';

export interface FieldChoice {
  value: string;
  labelKey: TranslationKey;
}

/** Names the two signs of an amount, so that the user chooses one and types no minus. */
export interface SignChoice {
  defaultSign: 'positive' | 'negative';
  labelKeys: Record<'positive' | 'negative', TranslationKey>;
}

export interface FieldDefinition {
  /** Unique within a list type. It is the CSV column name, except for a user-defined column. */
  key: string;
  kind: FieldKindId;
  /** A translation key, or the name that the user gave a column. */
  label: TranslationKey | { userText: string };
  /** The item property that holds the value. Without it, the value is in `item.fields`. */
  property?: CommonProperty;
  /** The key in `item.fields`, where it must differ from `key`. */
  storageKey?: string;
  choices?: readonly FieldChoice[];
  minimum?: number;
  maximum?: number;
  signChoice?: SignChoice;
  /** For a date: the editor offers no time. */
  isDayOnly?: boolean;
  /** For a date: it moves along when the item is rescheduled or repeated. */
  followsItemDate?: boolean;
}
