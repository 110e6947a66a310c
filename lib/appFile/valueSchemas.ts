import * as v from 'valibot';

import { isLocalDate } from '@/lib/dates/localDate';
import { truncateText } from '@/lib/lists/names';
import { MAX_NAME_LENGTH } from '@/lib/model/list';
import { MAX_MAGNITUDE } from '@/lib/model/values';
import { MAX_MONEY_EXPONENT } from '@/lib/money/money';

const MAX_ORDER = 1e15;
const INSTANT_PATTERN = /^\d{4}-\d\d-(\d\d)T\d\d:\d\d:\d\d(\.\d{3})?Z$/;

export function createIntegerSchema(minimum: number, maximum: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

function createMagnitudeSchema(maximum: number) {
  return v.pipe(v.number(), v.minValue(-maximum), v.maxValue(maximum));
}

export const countSchema = createIntegerSchema(0, MAX_ORDER);
export const orderSchema = createIntegerSchema(-MAX_ORDER, MAX_ORDER);

/** Ids appear in routes and file names. */
export const idSchema = v.pipe(v.string(), v.regex(/^\w[\w.:-]{0,127}$/));

export const titleSchema = v.pipe(
  v.string(),
  // A code point has at most two UTF-16 units, so the slice only spares work on a huge text.
  v.transform((text) => truncateText(text.slice(0, MAX_NAME_LENGTH * 2), MAX_NAME_LENGTH)),
);
export const nameSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), titleSchema);

export const localDateSchema = v.pipe(v.string(), v.check(isLocalDate));
export const instantSchema = v.pipe(
  v.string(),
  // `Date` reads February 30 as a day in March.
  v.check((text) => new Date(text).getUTCDate() === Number(INSTANT_PATTERN.exec(text)?.[1])),
);
/** Any well-formed code, because the sender's app may know a currency that this one does not. */
export const currencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

export const coordinateSchema = v.object({
  latitude: createMagnitudeSchema(90),
  longitude: createMagnitudeSchema(180),
});

const moneySchema = v.pipe(
  v.object({
    minorUnits: v.pipe(v.number(), v.safeInteger()),
    exponent: createIntegerSchema(0, MAX_MONEY_EXPONENT),
  }),
  v.check(({ minorUnits, exponent }) => Math.abs(minorUnits) <= MAX_MAGNITUDE * 10 ** exponent),
);

/** A key such as `toString` would replace a method of the object that holds the values. */
export const fieldKeySchema = v.pipe(
  v.string(),
  v.check((key) => key !== '' && key !== 'prototype' && !(key in Object.prototype)),
);

export const fieldValuesSchema = v.record(
  fieldKeySchema,
  v.optional(
    v.union([
      v.string(),
      createMagnitudeSchema(MAX_MAGNITUDE),
      v.boolean(),
      moneySchema,
      coordinateSchema,
    ]),
  ),
);

export function hasUniqueIds(rows: readonly { id: string }[]): boolean {
  return rows.length < 2 || new Set(rows.map(({ id }) => id)).size === rows.length;
}

export function createRowsSchema<Row extends { id: string }>(
  rowSchema: v.GenericSchema<unknown, Row>,
) {
  return v.pipe(
    v.array(rowSchema),
    v.check((rows) => hasUniqueIds(rows), 'Duplicate id'),
  );
}
