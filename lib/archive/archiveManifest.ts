import * as v from 'valibot';

import {
  bundleSchema,
  listSchema,
  mediaSchema,
  sectionSchema,
  type EntriesOf,
  type RowSchema,
} from '@/lib/appFile/rowSchemas';
import {
  countSchema,
  createRowsSchema,
  currencySchema,
  idSchema,
  instantSchema,
} from '@/lib/appFile/valueSchemas';
import {
  APPEARANCES,
  MAPS_APPS,
  SETTINGS_ID,
  UNIT_SYSTEMS,
  type Settings,
} from '@/lib/model/settings';
import type { TrashSummary } from '@/lib/model/trashEntry';

import { blockSchema, type Block } from './archiveBlocks';

const WEIGHT_UNITS = ['g', 'kg', 'oz', 'lb'] as const;

const settingsSchema: RowSchema<Settings> = v.object({
  id: v.literal(SETTINGS_ID),
  appearance: v.picklist(APPEARANCES),
  currency: currencySchema,
  units: v.picklist(UNIT_SYSTEMS),
  customUnits: v.object({
    itemWeight: v.picklist(WEIGHT_UNITS),
    totalWeight: v.picklist([...WEIGHT_UNITS, 'lbOz']),
    distance: v.picklist(['km', 'mi']),
  }),
  mapsApp: v.picklist(MAPS_APPS),
  cloudSave: v.boolean(),
  dailyBackups: v.boolean(),
} satisfies EntriesOf<Settings>);

const trashSummarySchema: RowSchema<TrashSummary> = v.object({
  id: idSchema,
  kind: v.picklist(['bundle', 'list', 'items']),
  name: v.string(),
  sourceList: v.optional(listSchema),
  itemCount: countSchema,
  mediaIds: v.array(idSchema),
  deletedAt: instantSchema,
} satisfies EntriesOf<TrashSummary>);

const blocksSchema = v.array(blockSchema);

const backupSchema = v.object({
  settings: settingsSchema,
  listsTabSections: createRowsSchema(sectionSchema),
  linkedMedia: v.optional(createRowsSchema(mediaSchema), []),
  trashEntries: v.array(
    v.object({
      summary: trashSummarySchema,
      bundles: createRowsSchema(bundleSchema),
      lists: createRowsSchema(listSchema),
      sections: createRowsSchema(sectionSchema),
      itemBlocks: blocksSchema,
    }),
  ),
});

export const manifestSchema = v.object({
  createdAt: instantSchema,
  currency: v.optional(currencySchema),
  bundles: createRowsSchema(bundleSchema),
  lists: v.array(
    v.object({
      list: listSchema,
      sections: v.array(sectionSchema),
      itemCount: countSchema,
      itemBlocks: blocksSchema,
    }),
  ),
  attachments: v.array(v.object({ media: mediaSchema, blocks: blocksSchema })),
  backup: v.optional(backupSchema),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;
export type BackupManifest = v.InferOutput<typeof backupSchema>;

export function getItemBlocks({ lists, backup }: Manifest): Block[] {
  return [...lists, ...(backup?.trashEntries ?? [])].flatMap(({ itemBlocks }) => itemBlocks);
}

export function getAllBlocks(manifest: Manifest): Block[] {
  return [...getItemBlocks(manifest), ...manifest.attachments.flatMap(({ blocks }) => blocks)];
}
