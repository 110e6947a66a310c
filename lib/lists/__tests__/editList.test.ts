import type { FieldKindId } from '@/lib/fields/fieldDefinition';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { FieldValue } from '@/lib/model/values';
import { buildFormatContext, buildItem, buildList, buildOperationContext } from '@/test/builders';

import { parseCategories } from '../categories';
import { computeListEdit } from '../editList';
import { getHiddenFieldLabels } from '../hiddenFields';
import type { ListSettings } from '../listForm';

const formatContext = buildFormatContext();

/** The only item of `list` after `edits` are saved. */
function getEditedItem(list: List, values: Partial<Item>, edits: Partial<ListSettings>) {
  const item = buildItem(list, values);
  const context = buildOperationContext({ lists: [list], items: [item] });
  return computeListEdit(context, list.id, edits, formatContext).items?.[0]?.after ?? item;
}

describe('categories', () => {
  const list = buildList({ categories: parseCategories('Food, Shelter') });

  test.each([
    ['Shelter', 'None'],
    ['FOOD, Shelter', 'FOOD'],
    ['Shelter, Food', 'Food'],
  ])('the text "%s" puts an item of Food in %s', (text, expectedCategory) => {
    const item = getEditedItem(list, { category: 'Food' }, { categories: parseCategories(text) });

    expect(item.category).toBe(expectedCategory);
  });
});

describe('columns', () => {
  function changeKind(value: FieldValue, kindBefore: FieldKindId, kindAfter: FieldKindId) {
    const column = { id: 'cost', name: 'Cost', kind: kindBefore };
    const list = buildList({ type: 'data', columns: [column] });
    const edits = { columns: [{ ...column, kind: kindAfter }] };
    return getEditedItem(list, { content: 'Note', fields: { cost: value } }, edits);
  }

  test.each<[FieldValue, FieldKindId, FieldKindId, FieldValue]>([
    ['12.5', 'text', 'decimal', 12.5],
    [12.5, 'decimal', 'money', { minorUnits: 1250, exponent: 2 }],
    [250, 'weight', 'text', '250 g'],
  ])('%j changed from %s to %s is %j', (value, kindBefore, kindAfter, expectedValue) => {
    expect(changeKind(value, kindBefore, kindAfter).fields.cost).toEqual(expectedValue);
  });

  test('a value that the new kind cannot read is appended to the content', () => {
    expect(changeKind('about ten', 'text', 'money')).toMatchObject({
      content: 'Note\nCost: about ten',
      fields: { cost: undefined },
    });
  });

  test('removing a column clears its values', () => {
    const list = buildList({ type: 'data' });

    expect(getEditedItem(list, { fields: { value: 'Old' } }, { columns: [] }).fields).toEqual({});
  });
});

describe('changing the type', () => {
  const packList = buildList({ type: 'packWeight' });
  const fields = { weight: 900, quantity: 2, worn: false };

  test('values that the new type does not show stay stored', () => {
    expect(getEditedItem(packList, { fields }, { type: 'standard' }).fields).toEqual(fields);
  });

  test('a first row at level 2 moves to level 1 when the list becomes an outline', () => {
    expect(getEditedItem(buildList(), { level: 2 }, { type: 'outline' }).level).toBe(1);
  });

  test('only filled fields that the new type lacks are reported as hidden', () => {
    const items = [buildItem(packList, { title: 'Tent', content: 'Green', fields })];

    expect(getHiddenFieldLabels(packList, items, 'shopping', formatContext)).toEqual(['Weight']);
  });

  test('a reminder and a repeat are reported as hidden for a diary', () => {
    const list = buildList();
    const repeat = { frequency: 'weekly', anchorDate: '2027-01-11' } as const;
    const items = [buildItem(list, { date: '2027-01-11', reminderLeadMinutes: 0, repeat })];

    expect(getHiddenFieldLabels(list, items, 'diary', formatContext)).toEqual([
      'Reminder',
      'Repeat',
    ]);
  });

  test('steps are reported as hidden for a type without subitems', () => {
    const list = buildList({ type: 'multiList' });
    const items = [buildItem(list, { subitems: [{ id: 'step', text: 'Sand', done: false }] })];

    expect(getHiddenFieldLabels(list, items, 'todo', formatContext)).toEqual(['Steps']);
  });
});
