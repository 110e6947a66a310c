import * as v from 'valibot';

import { TINT_NAMES } from '@/lib/design/theme';
import { ITEM_STATES } from '@/lib/model/item';

export const PROTOCOL_VERSION = 1;
export const MAX_WATCH_LIST_COUNT = 20;
export const MAX_WATCH_ITEM_COUNT = 500;
/** In UTF-16 code units. */
export const MAX_WATCH_TEXT_LENGTH = 120;
const MAX_ID_LENGTH = 128;

const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));
const textSchema = v.pipe(v.string(), v.maxLength(MAX_WATCH_TEXT_LENGTH));
const counterSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const itemSchema = v.object({
  id: idSchema,
  title: textSchema,
  state: v.picklist(ITEM_STATES),
  revision: counterSchema,
});

export const payloadSchema = v.object({
  listId: idSchema,
  name: textSchema,
  tint: v.picklist(TINT_NAMES),
  sentAt: v.pipe(v.string(), v.isoTimestamp()),
  items: v.pipe(v.array(itemSchema), v.maxLength(MAX_WATCH_ITEM_COUNT)),
});

export const changeSchema = v.object({
  listId: idSchema,
  itemId: idSchema,
  state: v.picklist(['normal', 'completed']),
  revision: counterSchema,
});

export const phoneRequestSchema = v.variant('type', [
  v.object({ type: v.literal('storeList'), payload: payloadSchema }),
  v.object({ type: v.literal('retainLists'), listIds: v.array(idSchema) }),
]);

export const watchRequestSchema = v.object({
  type: v.literal('mergeChanges'),
  changes: v.pipe(v.array(changeSchema), v.maxLength(MAX_WATCH_ITEM_COUNT)),
});

const refusalSchema = v.picklist(['incompatible', 'tooManyLists', 'storageFailed']);

/** A response without `refusal` acknowledges that the request has been stored. */
export const messageSchema = v.variant('type', [
  v.object({
    type: v.literal('request'),
    id: counterSchema,
    version: v.number(),
    body: v.unknown(),
  }),
  v.object({ type: v.literal('response'), id: counterSchema, refusal: v.optional(refusalSchema) }),
]);

export type WatchItem = v.InferOutput<typeof itemSchema>;
export type WatchPayload = v.InferOutput<typeof payloadSchema>;
export type WatchChange = v.InferOutput<typeof changeSchema>;
export type PhoneRequest = v.InferOutput<typeof phoneRequestSchema>;
export type WatchRequest = v.InferOutput<typeof watchRequestSchema>;
export type Refusal = v.InferOutput<typeof refusalSchema>;
export type Message = v.InferOutput<typeof messageSchema>;
