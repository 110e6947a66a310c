import {
  buildFormatContext,
  buildItem,
  buildItems,
  buildList,
  buildSection,
} from '@/test/builders';

import { getExportFormats } from '../exportFormats';
import { writePrintDocument } from '../writePrintDocument';

const context = buildFormatContext();

test.each([
  ['standard', ['csv', 'md', 'txt']],
  ['waypoints', ['csv', 'gpx', 'md', 'txt']],
  ['outline', ['csv', 'opml', 'md', 'txt']],
] as const)('a list of type %s exports as %j', (type, extensions) => {
  expect(getExportFormats(buildList({ type }), context).map(({ extension }) => extension)).toEqual(
    extensions,
  );
});

test('an export uses the list’s own currency', () => {
  const list = buildList({ type: 'shopping', currency: 'EUR' });
  const items = [buildItem(list, { fields: { price: { minorUnits: 250, exponent: 2 } } })];

  expect(
    getExportFormats(list, context).at(-1)?.writeChunks({ list, sections: [], items }),
  ).toMatchObject([{ text: expect.stringContaining('€2.50') }]);
});

test('the printed page escapes every text of the user', () => {
  const text = '<img src=x>';
  const list = buildList({ type: 'miniList', name: text });
  const section = buildSection(list.id, { title: text });
  const subitems = [{ id: 'a', text, done: false }];
  const values = { title: text, content: text, address: text, category: text, subitems };

  const html = writePrintDocument(
    { list, sections: [section], items: [buildItem(list, values)] },
    context,
  );

  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=x&gt;');
});

test('the printed page follows the list’s sort', () => {
  const list = buildList({ sortMode: 'title' });

  const html = writePrintDocument(
    { list, sections: [], items: buildItems(list, ['Tent', 'Map']) },
    context,
  );

  expect(html.indexOf('Map')).toBeLessThan(html.indexOf('Tent'));
});
