import type { Item } from '@/lib/model/item';
import type { ListTypeId } from '@/lib/model/list';
import { buildFormatContext, buildItem, buildList } from '@/test/builders';
import { exportCsvText, importFile } from '@/test/importFile';

function exportLines(type: ListTypeId, values: Partial<Item>): string[] {
  const list = buildList({ type });
  const context = buildFormatContext({
    languageTag: 'de-DE',
    decimalSeparator: ',',
    currency: 'EUR',
  });
  return exportCsvText({ list, sections: [], items: [buildItem(list, values)] }, context).split(
    '\r\n',
  );
}

test('the file starts with a byte order mark and the field names', () => {
  expect(exportLines('todo', { title: 'Call' })[0]).toBe(
    '\uFEFFtask,note,date,dueDone,state,createdAt',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the title %s gets an apostrophe', (title) => {
  expect(exportLines('standard', { title })[1]).toContain(`'${title},`);
});

test('a negative amount on a German device is a plain number beside its currency', () => {
  const fields = { amount: { minorUnits: -123_450, exponent: 2 } };

  expect(exportLines('account', { title: 'Rent', date: '2027-01-05', fields })[1]).toMatch(
    /^Rent,-1234\.50,2027-01-05,,,EUR,/,
  );
});

test('subitems are joined with a pipe, and a pipe inside one is escaped', () => {
  const subitems = [
    { id: 'a', text: 'Tea | coffee', done: true },
    { id: 'b', text: 'Milk', done: false },
  ];

  expect(exportLines('miniList', { subitems })[1]).toContain(
    'Tea \\| coffee | Milk,completed | normal',
  );
});

test('a list of 2,500 items, which takes several chunks, imports whole and in order', async () => {
  const list = buildList();
  const items = Array.from({ length: 2500 }, (_, order) =>
    buildItem(list, { title: `Item ${order}`, order }),
  );

  const imported = await importFile(
    exportCsvText({ list, sections: [], items }, buildFormatContext()),
  );

  expect(imported.items.map(({ title }) => title)).toEqual(items.map(({ title }) => title));
});
