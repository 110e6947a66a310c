import * as v from 'valibot';

import { bundleSchema, listSchema, mediaSchema, sectionSchema } from './rowSchemas';
import { createRowsSchema, currencySchema } from './valueSchemas';

export const FORMAT_NAME = 'puffling';
export const FORMAT_VERSION = 2;
export const ENCRYPTION_NAME = 'AES-128-GCM';

export const envelopeSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.literal(FORMAT_VERSION),
  encryption: v.optional(v.literal(ENCRYPTION_NAME)),
  checksum: v.string(),
  content: v.nonNullish(v.unknown()),
});

export const contentSchema = v.object({
  currency: v.optional(currencySchema),
  bundles: createRowsSchema(bundleSchema),
  lists: v.array(
    // Items are validated afterwards in batches, so that a long list can report progress.
    v.object({ list: listSchema, sections: v.array(sectionSchema), items: v.array(v.unknown()) }),
  ),
  attachments: v.array(v.object({ media: mediaSchema, base64: v.string() })),
});

export type AppFileContent = v.InferOutput<typeof contentSchema>;
