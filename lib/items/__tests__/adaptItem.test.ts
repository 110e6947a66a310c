import { insertListContents } from '@/lib/files/insertListContents';
import { appendToList } from '@/lib/import/appendToList';
import { computeListEdit } from '@/lib/lists/editList';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { moveToTrash } from '@/lib/trash/moveToTrash';
import { restoreFromTrash } from '@/lib/trash/restoreFromTrash';
import { buildFormatContext, buildItem, buildList, buildOperationContext } from '@/test/builders';
import { importFile } from '@/test/importFile';

import { adaptItemToType } from '../adaptItem';
import { transferItems } from '../moveItems';
import { getMoveWarnings } from '../moveWarnings';
import { uncheckItems } from '../uncheckItems';

const FIFTY = { minorUnits: 5000, exponent: 2 };
const MINUS_FIFTY = { minorUnits: -5000, exponent: 2 };
const formatContext = buildFormatContext();

function moveItem(values: Partial<Item>, sourceList: List, targetList: List) {
  const item = buildItem(sourceList, values);
  const context = buildOperationContext({ lists: [sourceList, targetList], items: [item] });
  const { items, lists } = transferItems(context, sourceList.id, [item.id], targetList.id);
  return { item: items?.[0]?.after, list: lists?.[0]?.after };
}

describe('the sign of an amount', () => {
  test('an expense that moves to an account is a withdrawal', () => {
    const { item } = moveItem(
      { fields: { amount: FIFTY } },
      buildList({ type: 'expenditures' }),
      buildList({ type: 'account' }),
    );

    expect(item?.fields.amount).toEqual(MINUS_FIFTY);
  });

  test('a withdrawal is an expense after its account changes to Expenditures', () => {
    const list = buildList({ type: 'account' });
    const items = [buildItem(list, { fields: { amount: MINUS_FIFTY } })];
    const context = buildOperationContext({ lists: [list], items });

    const changeSet = computeListEdit(context, list.id, { type: 'expenditures' }, formatContext);

    expect(changeSet.items?.[0]?.after?.fields.amount).toEqual(FIFTY);
  });

  test('an expense that is restored after its list became an account is a withdrawal', () => {
    const list = buildList({ type: 'expenditures' });
    const items = [buildItem(list, { fields: { amount: FIFTY } })];
    const deletion = moveToTrash(buildOperationContext({ lists: [list], items }), { items });
    const context = buildOperationContext({ lists: [{ ...list, type: 'account' }] });

    const changeSet = restoreFromTrash(context, deletion.trashEntries[0].after, formatContext);

    expect(changeSet.items?.[0]?.after?.fields.amount).toEqual(MINUS_FIFTY);
  });

  test('an expense is the same after changes to Standard, Account and back', () => {
    const expense = buildItem(buildList(), { fields: { amount: FIFTY } });

    const standardItem = adaptItemToType(expense, 'expenditures', 'standard');
    const transaction = adaptItemToType(standardItem, 'standard', 'account');

    expect(adaptItemToType(transaction, 'account', 'expenditures')).toEqual(expense);
  });
});

describe('an untagged date', () => {
  const TASKS_CSV = 'Task,Due date\nRenew passport,2027-02-03\n';

  test('is a due date in a loaded to-do list', async () => {
    const lists = [await importFile(TASKS_CSV)];

    const { items } = insertListContents(buildOperationContext(), { lists });

    expect(items?.[0]?.after?.dateKind).toBe('due');
  });

  test('is a due date when it is appended to a to-do list', async () => {
    const list = buildList({ type: 'todo' });
    const context = buildOperationContext({ lists: [list] });

    const { items } = appendToList(context, list.id, await importFile(TASKS_CSV));

    expect(items?.[0]?.after?.dateKind).toBe('due');
  });

  test('is a due date when it moves to a to-do list', () => {
    const { item } = moveItem({ date: '2027-02-03' }, buildList(), buildList({ type: 'todo' }));

    expect(item?.dateKind).toBe('due');
  });
});

describe('an item that moves to another list', () => {
  test('adds its category to a list that lacks it', () => {
    const { list } = moveItem({ category: 'Shelter' }, buildList(), buildList());

    expect(list?.categories).toEqual(['Shelter', 'None']);
  });

  test('takes the target list’s spelling of its category', () => {
    const targetList = buildList({ categories: ['Shelter', 'None'] });

    expect(moveItem({ category: 'shelter' }, buildList(), targetList).item?.category).toBe(
      'Shelter',
    );
  });

  test('keeps a Data value in the column of the same name', () => {
    const buildDataList = (id: string) =>
      buildList({ type: 'data', columns: [{ id, name: 'Value', kind: 'text' }] });

    const { item } = moveItem({ fields: { a: 'Blue' } }, buildDataList('a'), buildDataList('b'));

    expect(item?.fields).toEqual({ b: 'Blue' });
  });

  describe('whose first column was renamed differently', () => {
    const [colorList, sizeList] = ['Color', 'Size'].map((name) =>
      buildList({ type: 'data', columns: [{ id: 'value', name, kind: 'text' }] }),
    );
    const { item } = moveItem({ fields: { value: 'Blue' } }, colorList, sizeList);

    test('does not show its value in that column', () => {
      expect(item.fields.value).toBeUndefined();
    });

    test('has its value again when it moves back', () => {
      expect(moveItem({ fields: item.fields }, sizeList, colorList).item.fields).toEqual({
        value: 'Blue',
      });
    });
  });
});

describe('getMoveWarnings', () => {
  const euroList = buildList({ type: 'expenditures', currency: 'EUR' });
  const items = [buildItem(euroList, { fields: { amount: FIFTY } })];
  const getWarnings = (values: Partial<List>) =>
    getMoveWarnings(items, euroList, buildList(values), formatContext);

  test('euros that move to a list in dollars name both currencies', () => {
    expect(getWarnings({ type: 'expenditures' })).toEqual([expect.stringMatching(/EUR.*USD/)]);
  });

  test('an amount that moves to a standard list is named as hidden', () => {
    expect(getWarnings({ type: 'standard' })).toEqual([expect.stringContaining('Amount')]);
  });

  test('a list of the same type and currency gives no warning', () => {
    expect(getWarnings({ type: 'expenditures', currency: 'EUR' })).toEqual([]);
  });
});

describe('uncheckItems', () => {
  test('clears the subitems of an open item', () => {
    const item = buildItem(buildList(), { subitems: [{ id: 'a', text: 'Sand', done: true }] });

    expect(uncheckItems([item]).items?.[0]?.after?.subitems[0]?.done).toBe(false);
  });

  test('clears the check box of a due date', () => {
    const item = buildItem(buildList(), { fields: { dueDone: true } });

    expect(uncheckItems([item]).items?.[0]?.after?.fields.dueDone).toBeUndefined();
  });
});
