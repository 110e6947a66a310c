import * as v from 'valibot';

import { TINT_NAMES } from '@/lib/design/theme';
import { commonFields } from '@/lib/fields/commonFields';
import { FIELD_KIND_IDS } from '@/lib/fields/fieldDefinition';
import { LIST_ICONS } from '@/lib/lists/listIcons';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Bundle } from '@/lib/model/bundle';
import {
  DATE_KINDS,
  ITEM_STATES,
  MAX_REMINDER_LEAD_MINUTES,
  OUTLINE_LEVELS,
  REPEAT_FREQUENCIES,
  type Item,
} from '@/lib/model/item';
import { CELL_LAYOUTS, LIST_TYPE_IDS, MARKERS, SORT_MODES, type List } from '@/lib/model/list';
import { WAVEFORM_BAR_COUNT } from '@/lib/media/waveform';
import { MEDIA_KINDS, type Media, type MediaKind } from '@/lib/model/media';
import type { Section } from '@/lib/model/section';

import {
  coordinateSchema,
  countSchema,
  createIntegerSchema,
  createRowsSchema,
  currencySchema,
  fieldKeySchema,
  fieldValuesSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  orderSchema,
  titleSchema,
} from './valueSchemas';

/** Requires an entry for each property, so that a new property cannot be lost in a file. */
export type EntriesOf<Row> = Record<keyof Row, v.GenericSchema>;
export type RowSchema<Row> = v.GenericSchema<unknown, Row>;

const KNOWN_ICONS = [
  ...Object.values(LIST_ICONS),
  ...Object.values(listTypes).map(({ defaultOptions }) => defaultOptions.icon),
];

const optionalText = v.optional(v.string());

export const bundleSchema: RowSchema<Bundle> = v.object({
  id: idSchema,
  name: nameSchema,
  sectionId: v.optional(idSchema),
  order: orderSchema,
  createdAt: instantSchema,
} satisfies EntriesOf<Bundle>);

export const sectionSchema: RowSchema<Section> = v.object({
  id: idSchema,
  ownerId: idSchema,
  title: titleSchema,
  collapsed: v.boolean(),
  order: orderSchema,
} satisfies EntriesOf<Section>);

const columnSchema = v.object({
  id: v.pipe(
    fieldKeySchema,
    v.check((id) => !(id in commonFields)),
  ),
  name: v.string(),
  kind: v.picklist(FIELD_KIND_IDS),
});

export const listSchema: RowSchema<List> = v.pipe(
  v.object({
    id: idSchema,
    name: nameSchema,
    type: v.picklist(LIST_TYPE_IDS),
    bundleId: v.optional(idSchema),
    sectionId: v.optional(idSchema),
    order: orderSchema,
    createdAt: instantSchema,
    icon: v.string(),
    tint: v.picklist(TINT_NAMES),
    cellLayout: v.picklist(CELL_LAYOUTS),
    marker: v.picklist(MARKERS),
    threeState: v.boolean(),
    hideInactive: v.boolean(),
    completedSection: v.boolean(),
    condensed: v.boolean(),
    categories: v.array(v.string()),
    sortMode: v.picklist(SORT_MODES),
    outlineShownLevel: v.picklist(OUTLINE_LEVELS),
    columns: createRowsSchema(columnSchema),
    currency: v.optional(currencySchema),
    fields: fieldValuesSchema,
    collapsedGroupKeys: v.array(v.string()),
  } satisfies EntriesOf<List>),
  // A later release may offer more icons without changing the format version.
  v.transform((list) => ({
    ...list,
    icon:
      KNOWN_ICONS.find((icon) => icon === list.icon) ?? listTypes[list.type].defaultOptions.icon,
  })),
);

export const itemSchema: RowSchema<Item> = v.object({
  id: idSchema,
  listId: idSchema,
  sectionId: v.optional(idSchema),
  order: orderSchema,
  level: v.picklist(OUTLINE_LEVELS),
  collapsed: v.optional(v.boolean()),
  title: optionalText,
  content: optionalText,
  state: v.picklist(ITEM_STATES),
  createdAt: instantSchema,
  completedAt: v.optional(instantSchema),
  date: v.optional(localDateSchema),
  dateKind: v.optional(v.picklist(DATE_KINDS)),
  reminderLeadMinutes: v.optional(
    createIntegerSchema(-MAX_REMINDER_LEAD_MINUTES, MAX_REMINDER_LEAD_MINUTES),
  ),
  repeat: v.optional(
    v.object({
      frequency: v.picklist(REPEAT_FREQUENCIES),
      anchorDate: localDateSchema,
      originalDay: v.optional(localDateSchema),
      nextItemId: v.optional(idSchema),
    } satisfies EntriesOf<NonNullable<Item['repeat']>>),
  ),
  phone: optionalText,
  url: optionalText,
  address: optionalText,
  coordinate: v.optional(coordinateSchema),
  category: v.string(),
  fields: fieldValuesSchema,
  subitems: createRowsSchema(v.object({ id: v.string(), text: v.string(), done: v.boolean() })),
  mediaIds: v.array(idSchema),
  revision: countSchema,
} satisfies EntriesOf<Item>);

/** Viewers choose a decoder by extension, so a "PDF" must not be stored as a web page. */
const MEDIA_FILE_NAMES: Record<MediaKind, { pattern: RegExp; defaultExtension: string }> = {
  image: { pattern: /^\w[\w-]{0,127}\.(jpe?g|png|gif|webp|hei[cf])$/i, defaultExtension: '.jpg' },
  pdf: { pattern: /^\w[\w-]{0,127}\.pdf$/i, defaultExtension: '.pdf' },
  audio: { pattern: /^\w[\w-]{0,127}\.(m4a|mp3|aac|wav|webm|ogg)$/i, defaultExtension: '.m4a' },
};

export const mediaSchema: RowSchema<Media> = v.pipe(
  v.object({
    id: idSchema,
    kind: v.picklist(MEDIA_KINDS),
    fileName: v.string(),
    displayName: v.string(),
    byteCount: countSchema,
    durationMs: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(1e9))),
    waveform: v.optional(
      v.pipe(
        v.array(v.pipe(v.number(), v.minValue(0), v.maxValue(1))),
        v.maxLength(WAVEFORM_BAR_COUNT),
      ),
    ),
    createdAt: instantSchema,
  } satisfies EntriesOf<Media>),
  v.transform((media) => {
    const { pattern, defaultExtension } = MEDIA_FILE_NAMES[media.kind];
    return pattern.test(media.fileName)
      ? media
      : { ...media, fileName: media.id + defaultExtension };
  }),
);
