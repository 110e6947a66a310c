import fc from 'fast-check';

import { buildImportContext, readFileContent } from '@/test/importFile';

import { MAX_ROW_COUNT, MAX_TEXT_FILE_BYTE_COUNT } from '../importLimits';
import { readTextFile } from '../readTextFile';

const LONG_FILE = new TextEncoder().encode(`title\n${'Tent\n'.repeat(15_000)}`);

test.each<[string, string | Uint8Array, string]>([
  ['an empty file', ' \n', 'empty'],
  ['a photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16), 'picture'],
  ['a workbook', 'PK\x03\x04', 'workbook'],
  [
    'other binary data',
    Uint8Array.from({ length: 999 }, (_, index) => (index * 37) % 251),
    'isn’t text',
  ],
  ['a web page', '<!DOCTYPE html><html></html>', 'web page'],
  ['JSON', '[{"title": "Tent"}]', 'can’t read this kind'],
  ['one byte over 20 MB', new Uint8Array(MAX_TEXT_FILE_BYTE_COUNT + 1), '20 MB'],
  ['200,000 rows', 'a\n'.repeat(MAX_ROW_COUNT * 2), '100,000 rows'],
  ['300 columns', 'a,'.repeat(300), '200 columns'],
  ['a cut-off GPX file', '<gpx><wpt lat="1" lon="2"><na', 'cut off'],
  ['mismatched tags', '<opml>\n<body></head>\n</opml>', 'line 2'],
  ['XML entities', '<!DOCTYPE opml [<!ENTITY a "b">]><opml></opml>', 'entities'],
  [
    '200 levels',
    `<opml>${'<outline>'.repeat(200)}${'</outline>'.repeat(200)}</opml>`,
    '100 levels',
  ],
])('%s is refused with the cause', async (_name, content, cause) => {
  expect(await readFileContent(content)).toEqual({
    status: 'refused',
    message: expect.stringContaining(cause),
  });
});

test('a long file reports increasing progress', async () => {
  const fractions: number[] = [];
  const context = buildImportContext({ onProgress: (fraction) => fractions.push(fraction) });

  await readTextFile(LONG_FILE, 'long.csv', {}, context);

  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});

test('aborting the signal cancels the read', async () => {
  const controller = new AbortController();
  const context = buildImportContext({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(await readTextFile(LONG_FILE, 'long.csv', {}, context)).toEqual({ status: 'cancelled' });
});

describe('mutated files', () => {
  const INSERTIONS = [
    '',
    '"',
    ',',
    ';',
    '\n',
    '\r',
    '<',
    '>',
    '&',
    '&#0;',
    '/',
    '-',
    '\0',
    '9e99',
    '__proto__',
    'constructor',
    '<![CDATA[',
  ];
  const mutation = fc.record({
    position: fc.nat(),
    deleteCount: fc.nat(8),
    insertion: fc.constantFrom(...INSERTIONS),
  });

  test.each([
    [
      'statement.csv',
      'Date,Description,Debit,Credit,Balance\n1/2/26,"Tea, hot","$1,003.50",,10.00\n1/13/26,Pay,,5,15\n',
    ],
    [
      'pack.csv',
      'Item Name,Category,qty,weight,unit,worn\nTent,Shelter,1,2.5,pound,Worn\nMap,,2,30,g,\n',
    ],
    [
      'todoist.csv',
      'TYPE,CONTENT,PRIORITY,INDENT,DATE\nsection,Home,,,\ntask,Call,1,2,every friday\nnote,Soon,,,\n',
    ],
    [
      'trip.gpx',
      '<gpx><wpt lat="1.5" lon="2"><name>A &amp; B</name><link href="x"/></wpt><rte><rtept lat="1" lon="2"/></rte></gpx>',
    ],
    [
      'plan.opml',
      '<opml><head><title>P</title></head><body><outline text="A" _note="n"><outline text="B"/></outline></body></opml>',
    ],
    ['list.md', '# Trip\n\n## Gear\n- [x] Tent\n  note\n  - [ ] Pegs\n1. Map\n'],
  ])('%s is read or refused, and never throws', async (fileName, original) => {
    const property = fc.asyncProperty(
      fc.array(mutation, { minLength: 1, maxLength: 5 }),
      async (mutations) => {
        const content = mutations.reduce((text, { position, deleteCount, insertion }) => {
          const index = position % (text.length + 1);
          return text.slice(0, index) + insertion + text.slice(index + deleteCount);
        }, original);

        expect((await readFileContent(content, { fileName })).status).toMatch(/^(read|refused)$/);
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 250 });
  });
});

test('a long OPML file reports progress before it is parsed', async () => {
  const damagedText = `<opml><body>${'<outline text="Row"/>'.repeat(5000)}</opml>`;
  const onProgress = jest.fn();

  await readTextFile(
    new TextEncoder().encode(damagedText),
    'a.opml',
    {},
    buildImportContext({ onProgress }),
  );

  expect(onProgress).toHaveBeenCalledWith(0.05);
});
