import fc from 'fast-check';

import { getSectionGroups } from '@/lib/export/listLayout';
import { getFieldValue, setFieldValue } from '@/lib/fields/fieldAccess';
import { FIELD_KIND_IDS, type FieldDefinition } from '@/lib/fields/fieldDefinition';
import type { ListContents } from '@/lib/files/listContents';
import { withListCurrency } from '@/lib/i18n/createFormatContext';
import { parseCategories } from '@/lib/lists/categories';
import { getItemFields, listTypes } from '@/lib/listTypes/listTypes';
import {
  DATE_KINDS,
  ITEM_STATES,
  OUTLINE_LEVELS,
  REPEAT_FREQUENCIES,
  type Item,
} from '@/lib/model/item';
import { LIST_TYPE_IDS, type List, type ListTypeId } from '@/lib/model/list';
import type { FieldValue } from '@/lib/model/values';
import { getCurrencyExponent } from '@/lib/money/money';
import { buildFormatContext, buildItem, buildList, buildSection } from '@/test/builders';
import { exportCsvText, importFile } from '@/test/importFile';

const FRAGMENTS = [
  'a',
  'Zoë',
  ' ',
  ' | ',
  '|',
  '\\',
  '"',
  "'",
  ',',
  ';',
  '\t',
  '\n',
  '\r\n',
  '=',
  '+',
  '-',
  '@',
  '1',
  '🐧',
  'Total',
  ' ::: ',
  '(g)',
];

const joinFragments = (fragments: readonly string[]) =>
  fc
    .array(fc.constantFrom(...fragments), { minLength: 1, maxLength: 6 })
    .map((parts) => parts.join(''));
const text = joinFragments(FRAGMENTS).filter((value) => value.trim() !== '');
const name = joinFragments(FRAGMENTS.filter((fragment) => !/[\t\n]/.test(fragment)))
  .map((value) => value.trim())
  .filter(Boolean);
const instant = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const day = instant.map((value) => value.slice(0, 10));
const optional = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.option(arbitrary, { nil: undefined, freq: 2 });

function generateValue(
  field: FieldDefinition,
  { currency = 'USD' }: List,
): fc.Arbitrary<FieldValue> {
  const generateNumber = (
    scale: number,
    min = field.minimum ?? -5000,
    max = field.maximum ?? 5000,
  ) => fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
  switch (field.kind) {
    case 'integer':
      return generateNumber(1);
    case 'decimal':
      return generateNumber(1000);
    case 'weight':
    case 'distance':
      return generateNumber(1000, 0);
    case 'money':
      return generateNumber(1).map((minorUnits) => ({
        minorUnits,
        exponent: getCurrencyExponent(currency),
      }));
    case 'date':
      return field.isDayOnly
        ? day
        : fc.oneof(
            day,
            instant.map((value) => value.slice(0, 16)),
          );
    case 'boolean':
      return fc.boolean();
    case 'choice':
      return fc.constantFrom(...(field.choices ?? []).map(({ value }) => value));
    case 'coordinate':
      return fc.record({
        latitude: generateNumber(1000, -90, 90),
        longitude: generateNumber(1000, -180, 180),
      });
    default:
      return text;
  }
}

function generateItem(list: List, sectionIds: readonly string[]): fc.Arbitrary<Item> {
  const { hasLevels, subitemStyle, validateItem } = listTypes[list.type];
  const fields = getItemFields(list);
  const properties = fc.record({
    state: fc.constantFrom(...ITEM_STATES),
    level: fc.constantFrom(...OUTLINE_LEVELS.slice(0, hasLevels ? 3 : 1)),
    sectionId: fc.constantFrom(undefined, ...sectionIds),
    category: fc.constantFrom(...list.categories),
    createdAt: instant,
    completedAt: optional(instant),
    dateKind: optional(fc.constantFrom(...DATE_KINDS)),
    reminderLeadMinutes: optional(fc.nat(10_080)),
    repeat: optional(
      fc.record({ frequency: fc.constantFrom(...REPEAT_FREQUENCIES), anchorDate: day }),
    ),
    subitems: fc.array(fc.record({ id: fc.uuid(), text, done: fc.boolean() }), {
      maxLength: subitemStyle ? 3 : 0,
    }),
  });
  return fc
    .tuple(properties, ...fields.map((field) => optional(generateValue(field, list))))
    .map(([values, ...fieldValues]) =>
      fields.reduce(
        (item, field, index) => setFieldValue(item, field, fieldValues[index]),
        buildItem(list, values),
      ),
    )
    .filter((item) => !validateItem?.(item, buildFormatContext()));
}

function generateContents(type: ListTypeId): fc.Arbitrary<ListContents> {
  const { hasColumns, listFields = [] } = listTypes[type];
  const kind = fc.constantFrom(...FIELD_KIND_IDS.filter((id) => id !== 'choice'));
  const columnName = fc.oneof(name, fc.constantFrom('title', 'date', 'state'));
  const listValues = fc.record({
    currency: fc.constantFrom(undefined, 'EUR', 'JPY', 'KWD'),
    categories: fc.array(name, { maxLength: 3 }).map((names) => parseCategories(names.join(','))),
    columns: fc.array(fc.record({ id: fc.uuid(), name: columnName, kind }), {
      maxLength: hasColumns ? 4 : 0,
    }),
  });
  return fc.tuple(listValues, fc.array(name, { maxLength: 3 })).chain(([values, titles]) => {
    const list = buildList({ type, ...values });
    const sections = titles.map((title) => buildSection(list.id, { title }));
    const fields = fc.record(
      Object.fromEntries(
        listFields.map((field) => [field.key, optional(generateValue(field, list))]),
      ),
    );
    const items = fc.array(
      generateItem(
        list,
        sections.map(({ id }) => id),
      ),
      { maxLength: 5 },
    );
    return fc.tuple(fields, items).map(([fieldValues, generatedItems]) => ({
      list: { ...list, fields: fieldValues },
      sections,
      items: generatedItems,
    }));
  });
}

/** Everything that CSV promises to keep, without ids and order values. */
function describeContents(contents: ListContents) {
  const { list } = contents;
  const describeItem = (item: Item) => {
    const { state, level, category, createdAt, completedAt, dateKind, reminderLeadMinutes } = item;
    return {
      properties: { state, level, category, createdAt, completedAt, dateKind, reminderLeadMinutes },
      repeat: item.repeat && { ...item.repeat },
      values: getItemFields(list).map((field) => getFieldValue(item, field)),
      subitems: item.subitems.map((subitem) => [subitem.text, subitem.done]),
    };
  };
  return {
    type: list.type,
    currency: list.currency ?? 'USD',
    categories: list.categories,
    listFields: { ...list.fields },
    columns:
      listTypes[list.type].hasColumns && list.columns.map((column) => [column.name, column.kind]),
    groups: getSectionGroups(contents).map(({ section, items }) => [
      section?.title,
      items.map(describeItem),
    ]),
  };
}

test.each(LIST_TYPE_IDS)('a list of type %s is the same after export and import', async (type) => {
  const property = fc.asyncProperty(generateContents(type), async (contents) => {
    const csv = exportCsvText(
      contents,
      withListCurrency(buildFormatContext(), contents.list.currency),
    );

    const imported = await importFile(csv);

    expect(imported.errors).toEqual([]);
    expect(describeContents(imported)).toEqual(describeContents(contents));
  });
  await fc.assert(property, { seed: 2027, numRuns: 60 });
});
