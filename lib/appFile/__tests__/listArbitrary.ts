import fc from 'fast-check';

import { TINT_NAMES } from '@/lib/design/theme';
import { setFieldValue } from '@/lib/fields/fieldAccess';
import { FIELD_KIND_IDS, type FieldDefinition } from '@/lib/fields/fieldDefinition';
import type { ListContents } from '@/lib/files/listContents';
import { getItemFields, listTypes } from '@/lib/listTypes/listTypes';
import { DATE_KINDS, ITEM_STATES, OUTLINE_LEVELS, REPEAT_FREQUENCIES } from '@/lib/model/item';
import { MARKERS, SORT_MODES, type List, type ListTypeId } from '@/lib/model/list';
import type { FieldValue } from '@/lib/model/values';
import { closeLevelGaps } from '@/lib/outline/levels';
import { buildItem, buildList, buildSection } from '@/test/builders';

const CATEGORIES = ['Food', 'Shelter', 'None'];

const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('a | "b",\n\\ \ud83d'));
const localDate = fc.constantFrom('2028-02-29', '1999-12-31T23:59');
// Adding 0 turns -0, which JSON cannot hold, into 0.
const createNumber = (max: number) =>
  fc.double({ min: -max, max, noNaN: true }).map((value) => value + 0);
const money = fc.record({ minorUnits: fc.integer(), exponent: fc.nat(4) });

function optional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, { nil: undefined });
}

function createFieldValue({ kind }: FieldDefinition): fc.Arbitrary<FieldValue> {
  if (kind === 'money') return money;
  if (kind === 'date') return localDate;
  if (kind === 'boolean') return fc.boolean();
  if (kind === 'coordinate') {
    return fc.record({ latitude: createNumber(90), longitude: createNumber(180) });
  }
  return ['integer', 'decimal', 'weight', 'distance'].includes(kind) ? createNumber(1e9) : text;
}

function createList(type: ListTypeId): fc.Arbitrary<List> {
  const { hasColumns, listFields = [] } = listTypes[type];
  return fc
    .record({
      tint: fc.constantFrom(...TINT_NAMES),
      marker: fc.constantFrom(...MARKERS),
      sortMode: fc.constantFrom(...SORT_MODES),
      threeState: fc.boolean(),
      currency: optional(fc.constantFrom('JPY', 'KWD')),
      collapsedGroupKeys: fc.subarray(['completed']),
      columns: fc
        .subarray(hasColumns ? [...FIELD_KIND_IDS] : [])
        .map((kinds) => kinds.map((kind) => ({ id: `column-${kind}`, name: kind, kind }))),
      fields: fc.record(
        Object.fromEntries(listFields.map((field) => [field.key, createFieldValue(field)])),
      ),
    })
    .map((values) => buildList({ ...values, type, categories: CATEGORIES }));
}

function createItemValues(list: List) {
  const { hasLevels, subitemStyle } = listTypes[list.type];
  return fc.record({
    state: fc.constantFrom(...ITEM_STATES),
    level: hasLevels ? fc.constantFrom(...OUTLINE_LEVELS) : fc.constant(1 as const),
    collapsed: optional(fc.boolean()),
    category: fc.constantFrom(...CATEGORIES),
    dateKind: optional(fc.constantFrom(...DATE_KINDS)),
    reminderLeadMinutes: optional(fc.nat(10_080)),
    repeat: optional(
      fc.record({ frequency: fc.constantFrom(...REPEAT_FREQUENCIES), anchorDate: localDate }),
    ),
    subitems: fc.array(fc.record({ id: fc.uuid(), text, done: fc.boolean() }), {
      maxLength: subitemStyle ? 3 : 0,
    }),
    fieldValues: fc.tuple(...getItemFields(list).map((field) => optional(createFieldValue(field)))),
  });
}

/** A list of `type` with values in any of its fields, and with or without a section. */
export function createListContents(type: ListTypeId): fc.Arbitrary<ListContents> {
  return createList(type).chain((list) =>
    fc
      .tuple(fc.array(createItemValues(list), { maxLength: 5 }), optional(fc.boolean()))
      .map(([allValues, collapsed]) => {
        const sections = collapsed === undefined ? [] : [buildSection(list.id, { collapsed })];
        const items = allValues.map(({ fieldValues, ...values }) =>
          getItemFields(list).reduce(
            (item, field, index) => setFieldValue(item, field, fieldValues[index]),
            buildItem(list, { ...values, sectionId: sections[0]?.id }),
          ),
        );
        return { list, sections, items: closeLevelGaps(items) };
      }),
  );
}
