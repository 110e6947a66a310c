import { getBucket } from '@/lib/collections/getBucket';
import { toLocalDateTime } from '@/lib/dates/localDate';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import { FileRefusedError } from '@/lib/files/fileRefusal';
import { MAX_APP_FILE_ITEM_COUNT } from '@/lib/files/limits';
import { parseOrRefuse } from '@/lib/files/parseJson';
import { getDefaultListOptions } from '@/lib/lists/createList';
import { listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY } from '@/lib/model/item';
import { getCurrencyExponent } from '@/lib/money/money';
import { ORDER_GAP } from '@/lib/ordering/order';
import { clampLevel } from '@/lib/outline/levels';
import { GRAMS_PER_UNIT, METERS_PER_UNIT, UNIT_PRESETS } from '@/lib/units/units';

import { version1Schema, type Version1File, type Version1Item } from './version1Schema';

type Settings = Version1File['settings'];

/** Stands in for a creation time that the file does not state. */
const UNKNOWN_INSTANT = '2000-01-01T00:00:00.000Z';
const TIME_ZONE_PATTERN = /T.*(Z|[+-]\d\d:?\d\d)$/;

/** Returns the unvalidated version 2 content of a version 1 file. */
export function convertVersion1(json: unknown) {
  const file = parseOrRefuse(version1Schema, json);
  if (file.items.length > MAX_APP_FILE_ITEM_COUNT) throw new FileRefusedError('tooManyItems');

  const sectionsByOwnerId = groupInOrder(file.sections, ({ ownerId }) => ownerId);
  const itemsByListId = groupInOrder(file.items, ({ listId }) => listId);
  const subitemsByItemId = groupInOrder(file.subItems, ({ itemId }) => itemId);
  const listIds = new Set(file.lists.map(({ id }) => id));
  if (file.items.some(({ listId }) => !listIds.has(listId))) {
    throw new FileRefusedError('damaged', 'An item refers to a list that the file lacks');
  }

  const content = {
    currency: file.settings.currency ?? undefined,
    bundles: file.bundles.map(({ id, name, createdAt }, order) => {
      return { id, name, order, createdAt: convertInstant(createdAt) ?? UNKNOWN_INSTANT };
    }),
    lists: file.lists.map((list, order) => ({
      list: {
        ...getDefaultListOptions(list.type),
        collapsedGroupKeys: [],
        ...omitNulls(list),
        order,
        bundleId: file.bundles.find((bundle) => bundle.listIds.includes(list.id))?.id,
        createdAt: convertInstant(list.updatedAt) ?? UNKNOWN_INSTANT,
      },
      sections: (sectionsByOwnerId.get(list.id) ?? []).map((section) => {
        return { collapsed: false, ...omitNulls(section) };
      }),
      items: (itemsByListId.get(list.id) ?? []).map((item) => ({
        ...convertItem(item, listTypes[list.type].fields, file.settings),
        subitems: subitemsByItemId.get(item.id) ?? [],
      })),
    })),
    attachments: [],
  };
  const mediaIds = new Set(file.items.flatMap((item) => item.mediaIds));
  return { content, missingAttachmentCount: mediaIds.size };
}

/** Sorts each group by `order`, and gives its rows the gaps that the app's orders have. */
function groupInOrder<Row extends { order: number }>(
  rows: readonly Row[],
  getGroupId: (row: Row) => string,
): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of [...rows].sort((first, second) => first.order - second.order)) {
    const group = getBucket(groups, getGroupId(row));
    group.push({ ...row, order: (group.length + 1) * ORDER_GAP });
  }
  return groups;
}

function omitNulls(row: object): Record<string, unknown> {
  return Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null));
}

function convertItem(
  item: Version1Item,
  typeFields: readonly FieldDefinition[],
  settings: Settings,
) {
  const { lat: latitude, lon: longitude } = item;
  const hasCoordinate = typeof latitude === 'number' && typeof longitude === 'number';
  const properties: Record<string, unknown> = {
    state: 'normal',
    category: NO_CATEGORY,
    revision: 0,
    ...omitNulls(item),
    level: clampLevel(item.level),
    createdAt: convertInstant(item.createdAt) ?? UNKNOWN_INSTANT,
    completedAt: convertInstant(item.completedAt),
    date: item.date ? convertDate(item.date) : undefined,
    coordinate: hasCoordinate ? { latitude, longitude } : undefined,
  };

  const fields = omitNulls(item.fields);
  for (const field of typeFields) {
    // Version 1 may keep the title of a FAQ outside `fields`.
    const storedValue = fields[field.key] ?? (field.storageKey && item[field.key]);
    if (storedValue === undefined || storedValue === null) continue;
    const value = convertFieldValue(storedValue, field, settings);
    delete fields[field.key];
    if (field.property) properties[field.property] = value;
    else fields[field.storageKey ?? field.key] = value;
  }
  return { ...properties, fields };
}

function convertFieldValue(value: unknown, { kind }: FieldDefinition, settings: Settings): unknown {
  if (kind === 'date' && typeof value === 'string') return convertDate(value);
  if (typeof value !== 'number') return value;

  const units = UNIT_PRESETS[settings.units === 'us' ? 'us' : 'metric'];
  if (kind === 'weight') return value * GRAMS_PER_UNIT[units.itemWeight];
  if (kind === 'distance') return value * METERS_PER_UNIT[units.distance];
  if (kind !== 'money') return value;
  return { minorUnits: value, exponent: getCurrencyExponent(settings.currency ?? 'USD') };
}

function parseDateTime(text: string): Date {
  const date = new Date(text);
  if (Number.isNaN(date.getTime())) throw new FileRefusedError('damaged', `Invalid date ${text}`);
  return date;
}

function convertInstant(text: string | null | undefined): string | undefined {
  return text ? parseDateTime(text).toISOString() : undefined;
}

/** A time with a zone becomes the device's wall-clock time. One without stays as it is written. */
function convertDate(text: string): string {
  return TIME_ZONE_PATTERN.test(text) ? toLocalDateTime(parseDateTime(text)) : text.slice(0, 16);
}
