import * as v from 'valibot';

import { LIST_TYPE_IDS } from '@/lib/model/list';
import { UNIT_SYSTEMS } from '@/lib/model/settings';

import { createRowsSchema, currencySchema } from './valueSchemas';

// These schemas check only what the conversion reads. Its result is validated as version 2.

const optionalText = v.nullish(v.string());
const order = v.nullish(v.number(), 0);

const bundleSchema = v.object({
  id: v.string(),
  name: v.string(),
  listIds: v.array(v.string()),
  createdAt: optionalText,
});

const listSchema = v.looseObject({
  id: v.string(),
  type: v.picklist(LIST_TYPE_IDS),
  updatedAt: optionalText,
});

const sectionSchema = v.looseObject({ id: v.string(), ownerId: v.string(), order });

const itemSchema = v.looseObject({
  id: v.string(),
  listId: v.string(),
  order,
  level: v.nullish(v.number(), 1),
  createdAt: optionalText,
  completedAt: optionalText,
  date: optionalText,
  lat: v.nullish(v.number()),
  lon: v.nullish(v.number()),
  fields: v.nullish(v.record(v.string(), v.unknown()), {}),
  mediaIds: v.nullish(v.array(v.string()), []),
});

const subitemSchema = v.object({
  id: v.string(),
  itemId: v.string(),
  text: v.string(),
  done: v.nullish(v.boolean(), false),
  order,
});

export const version1Schema = v.object({
  settings: v.nullish(
    v.object({ currency: v.nullish(currencySchema), units: v.nullish(v.picklist(UNIT_SYSTEMS)) }),
    {},
  ),
  bundles: v.nullish(v.array(bundleSchema), []),
  lists: createRowsSchema(listSchema),
  sections: v.nullish(v.array(sectionSchema), []),
  items: v.nullish(v.array(itemSchema), []),
  subItems: v.nullish(v.array(subitemSchema), []),
});

export type Version1File = v.InferOutput<typeof version1Schema>;
export type Version1Item = Version1File['items'][number];
