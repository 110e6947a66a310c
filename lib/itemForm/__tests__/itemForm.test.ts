import type { FormatContext } from '@/lib/i18n/formatContext';
import { isOpen } from '@/lib/items/dueState';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { UNIT_PRESETS } from '@/lib/units/units';
import { buildFormatContext, buildItem, buildList, buildOperationContext } from '@/test/builders';

import { getDropIndex } from '../dropIndex';
import { restoreDraft, toDraft, toFormValues, type ItemFormValues } from '../itemFormValues';
import { mergeSubitems } from '../mergeSubitems';
import { hasContent, parseItemForm } from '../parseItemForm';
import { insertEditedItem, updateEditedItem } from '../saveItemChanges';

const METRIC = buildFormatContext();
const standardList = buildList();
const packList = buildList({ type: 'packWeight' });

function buildEdit(list: List, item: Item, changes: Partial<ItemFormValues>, context = METRIC) {
  const initialValues = toFormValues(item, list, context);
  const texts = { ...initialValues.texts, ...changes.texts };
  return { initialValues, values: { ...initialValues, ...changes, texts } };
}

function parseEdit(
  list: List,
  item: Item,
  changes: Partial<ItemFormValues>,
  context: FormatContext = METRIC,
) {
  return parseItemForm(item, list, buildEdit(list, item, changes, context), context);
}

describe('parseItemForm', () => {
  test('an untouched weight of 100 g stays 100 g when it is shown in ounces', () => {
    const item = buildItem(packList, { fields: { weight: 100 } });
    const context = buildFormatContext({ units: UNIT_PRESETS.us });

    const parsed = parseEdit(packList, item, { texts: { title: 'Stove' } }, context);

    expect(parsed.item.fields.weight).toBe(100);
  });

  test('an untouched imported phone number without digits is not refused', () => {
    const item = buildItem(standardList, { phone: 'ask Ada' });

    expect(parseEdit(standardList, item, { texts: { title: 'Plumber' } }).errors).toEqual({});
  });

  test('an odometer end below the start is refused at the end field', () => {
    const list = buildList({ type: 'mileage' });
    const texts = { field_odometerStart: '120', field_odometerEnd: '100' };

    expect(parseEdit(list, buildItem(list), { texts }).errors).toEqual({
      field_odometerEnd: 'The end reading can’t be below the start reading.',
    });
  });

  test.each([
    ['standard', 'due'],
    ['diary', undefined],
  ] as const)('a new date in a %s list has the tag %s', (type, expected) => {
    const list = buildList({ type });

    const { item } = parseEdit(list, buildItem(list), { texts: { date: '2027-01-16' } });

    expect(item.dateKind).toBe(expected);
  });

  test('an untouched imported date stays without a tag', () => {
    const item = buildItem(standardList, { date: '2020-01-16' });

    const parsed = parseEdit(standardList, item, { texts: { title: 'Tent' } });

    expect(parsed.item.dateKind).toBeUndefined();
  });

  test('clearing the date clears its tag and its reminder', () => {
    const values = { date: '2027-01-16', dateKind: 'due', reminderLeadMinutes: 5 } as const;

    const { item } = parseEdit(standardList, buildItem(standardList, values), {
      texts: { date: '' },
    });

    expect([item.date, item.dateKind, item.reminderLeadMinutes].filter(Boolean)).toEqual([]);
  });

  test.each([
    ['2027-02-28T18:00', '2027-01-31T18:00'],
    ['2027-02-20T09:00', '2027-02-20T09:00'],
  ])('changing 28 February of a series on the 31st to %s anchors it at %s', (date, expected) => {
    const item = buildItem(standardList, {
      date: '2027-02-28T09:00',
      repeat: { frequency: 'monthly', anchorDate: '2027-01-31T09:00' },
    });

    const parsedForm = parseEdit(standardList, item, { texts: { date } });

    expect(parsedForm.item.repeat?.anchorDate).toBe(expected);
  });

  test('a date that is added to a stored plan is approximate and not due', () => {
    const list = buildList({ type: 'itinerary' });

    const parsedForm = parseEdit(list, buildItem(list), { texts: { date: '2027-06-01' } });

    expect(parsedForm.item.dateKind).toBe('about');
  });

  test.each([
    ['shopping', 'field_price'],
    ['catalog', 'field_unitValue'],
    ['packWeight', 'field_weight'],
  ] as const)('a quantity that makes a %s total inexact is refused', (type, textKey) => {
    const list = buildList({ type });
    const texts = { [textKey]: '99999999', field_quantity: '99999999' };

    expect(parseEdit(list, buildItem(list), { texts }).errors).toHaveProperty('field_quantity');
  });

  test('a new date is open in a standard list, although the item was a to-do with a met date', () => {
    const item = buildItem(standardList, { date: '2027-01-05', fields: { dueDone: true } });

    const parsedForm = parseEdit(standardList, item, { texts: { date: '2027-02-01' } });

    expect(isOpen(parsedForm.item)).toBe(true);
  });

  test('a blank subitem is dropped', () => {
    const subitems = [{ id: 'blank', text: ' ', done: false }];

    expect(parseEdit(standardList, buildItem(standardList), { subitems }).item.subitems).toEqual(
      [],
    );
  });
});

describe('hasContent', () => {
  const presetItem = buildItem(packList, { fields: { quantity: 1 } });

  test('a new item with only its preset quantity has no content', () => {
    expect(hasContent(presetItem, packList, presetItem)).toBe(false);
  });

  test('a new item with only a weight has content', () => {
    expect(hasContent({ ...presetItem, fields: { weight: 5 } }, packList, presetItem)).toBe(true);
  });
});

describe('saving', () => {
  const item = buildItem(standardList, { title: 'Tent' });

  test('a tick made while the editor was open stays', () => {
    const context = buildOperationContext({
      lists: [standardList],
      items: [{ ...item, state: 'completed' }],
    });

    const { changeSet } = updateEditedItem(context, item, { ...item, title: 'Tarp' });

    expect(changeSet?.items?.[0]?.after).toMatchObject({ title: 'Tarp', state: 'completed' });
  });

  test('an unchanged item writes nothing', () => {
    const context = buildOperationContext({ lists: [standardList], items: [item] });

    expect(updateEditedItem(context, item, { ...item }).changeSet).toEqual({});
  });

  test('a new category joins the list before None', () => {
    const context = buildOperationContext({ lists: [standardList] });

    const { lists } = insertEditedItem(context, { ...item, category: 'Shelter' });

    expect(lists?.[0]?.after?.categories).toEqual(['Shelter', 'None']);
  });

  test('level 2 is refused for the first row of an outline', () => {
    const list = buildList({ type: 'outline' });
    const row = buildItem(list);
    const context = buildOperationContext({ lists: [list], items: [row] });

    expect(updateEditedItem(context, row, { ...row, level: 2 }).refusal).toBe('noParent');
  });
});

describe('mergeSubitems', () => {
  const poles = { id: 'poles', text: 'Poles', done: false };
  const pegs = { id: 'pegs', text: 'Pegs', done: false };

  test('a subitem ticked meanwhile stays ticked after a reorder', () => {
    const tickedPoles = { ...poles, done: true };

    expect(mergeSubitems([tickedPoles, pegs], [poles, pegs], [pegs, poles])).toEqual([
      pegs,
      tickedPoles,
    ]);
  });

  test('a subitem added meanwhile stays when another is deleted', () => {
    expect(mergeSubitems([poles, pegs], [poles], [])).toEqual([pegs]);
  });

  test('a subitem deleted meanwhile stays deleted when another is added', () => {
    expect(mergeSubitems([], [poles], [poles, pegs])).toEqual([pegs]);
  });
});

describe('drafts', () => {
  const item = buildItem(standardList, { title: 'Tent' });

  test('an unchanged form has no draft', () => {
    expect(toDraft(buildEdit(standardList, item, {}), METRIC.units)).toBeUndefined();
  });

  test('a draft lists its attachments at the top level', () => {
    const draft = toDraft(buildEdit(standardList, item, { mediaIds: ['photo'] }), METRIC.units);

    expect(draft?.mediaIds).toEqual(['photo']);
  });

  test('a restored draft keeps a date that was set after it was written', () => {
    const draft = buildEdit(standardList, item, { texts: { title: 'Tarp' } });
    const currentValues = buildEdit(standardList, { ...item, date: '2027-01-16' }, {}).values;

    expect(restoreDraft(currentValues, draft, standardList, METRIC).texts).toMatchObject({
      title: 'Tarp',
      date: '2027-01-16',
    });
  });

  test.each([
    ['typed in ounces', UNIT_PRESETS.us, '16', '453.592'],
    ['with its own unit', UNIT_PRESETS.us, '1 lb', '1 lb'],
    ['in a draft without units', undefined, '16', '16'],
  ])('a weight %s keeps its meaning in grams', (_name, units, text, expectedText) => {
    const edit = buildEdit(packList, buildItem(packList), { texts: { field_weight: text } });

    const values = restoreDraft(edit.initialValues, { ...edit, units }, packList, METRIC);

    expect(values.texts.field_weight).toBe(expectedText);
  });
});

test.each([
  [0, 40, 0],
  [0, 60, 1],
  [0, 900, 2],
  [2, -130, 0],
])(
  'row %d of heights 50, 100, 50 dropped at offset %d takes index %d',
  (index, offset, expected) => {
    expect(getDropIndex([50, 100, 50], index, offset)).toBe(expected);
  },
);
