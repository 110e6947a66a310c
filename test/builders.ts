import type { OperationContext } from '@/lib/changes/operationContext';
import { indexById } from '@/lib/collections/indexById';
import { createFormatContext } from '@/lib/i18n/createFormatContext';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { createItemIndex } from '@/lib/items/itemIndex';
import { createList } from '@/lib/lists/createList';
import type { Bundle } from '@/lib/model/bundle';
import { createItem, type Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Media } from '@/lib/model/media';
import type { Section } from '@/lib/model/section';
import { SETTINGS_ID, type Settings } from '@/lib/model/settings';
import { ORDER_GAP } from '@/lib/ordering/order';
import { UNIT_PRESETS } from '@/lib/units/units';
import { t } from '@/locales/i18n';
import type { DeviceLocale } from '@/services/locale/localeSource';

/** Sunday 10 January 2027, 09:41 local time. */
export const TEST_NOW = new Date(2027, 0, 10, 9, 41);

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  uses24HourClock: false,
  currency: 'USD',
  units: 'metric',
  mapsApp: 'apple',
};

export interface TestData {
  bundles?: readonly Bundle[];
  lists?: readonly List[];
  sections?: readonly Section[];
  items?: readonly Item[];
  media?: readonly Media[];
  settings?: Partial<Settings>;
}

let rowCount = 0;

/** Rows are in manual order in the order in which they are built. */
function createRowBase(idPrefix: string) {
  rowCount += 1;
  return { id: `${idPrefix}-${rowCount}`, order: rowCount * ORDER_GAP };
}

const createdAt = TEST_NOW.toISOString();

export function buildList(values: Partial<List> = {}): List {
  return createList({
    ...createRowBase('list'),
    name: 'Packing',
    type: 'standard',
    createdAt,
    ...values,
  });
}

export function buildItem(list: List, values: Partial<Item> = {}): Item {
  return createItem({ ...createRowBase('item'), listId: list.id, createdAt, ...values });
}

export function buildItems(list: List, titles: readonly string[]): Item[] {
  return titles.map((title) => buildItem(list, { title }));
}

export function buildSection(ownerId: string, values: Partial<Section> = {}): Section {
  return { ...createRowBase('section'), ownerId, title: 'Section', collapsed: false, ...values };
}

export function buildBundle(values: Partial<Bundle> = {}): Bundle {
  return { ...createRowBase('bundle'), name: 'Trip', createdAt, ...values };
}

export function buildMedia(values: Partial<Media> = {}): Media {
  const { id } = createRowBase('media');
  const fileName = `${id}.jpg`;
  return {
    id,
    kind: 'image',
    fileName,
    displayName: 'Photo.jpg',
    byteCount: 3,
    createdAt,
    ...values,
  };
}

export function buildSettings(values: Partial<Settings> = {}): Settings {
  return {
    id: SETTINGS_ID,
    appearance: 'system',
    currency: 'USD',
    units: 'metric',
    customUnits: UNIT_PRESETS.metric,
    mapsApp: 'apple',
    cloudSave: false,
    dailyBackups: true,
    ...values,
  };
}

export function buildFormatContext(values: Partial<FormatContext> = {}): FormatContext {
  return { ...createFormatContext(t, TEST_LOCALE, buildSettings(), TEST_NOW), ...values };
}

export function buildOperationContext(data: TestData = {}): OperationContext {
  return {
    bundles: indexById(data.bundles ?? []),
    lists: indexById(data.lists ?? []),
    sections: indexById(data.sections ?? []),
    media: indexById(data.media ?? []),
    settings: buildSettings(data.settings),
    getItemIndex: (listId) =>
      createItemIndex(data.items?.filter((item) => item.listId === listId) ?? []),
    now: TEST_NOW,
    createId: () => createRowBase('created').id,
  };
}
