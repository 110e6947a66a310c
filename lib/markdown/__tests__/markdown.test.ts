import { buildFormatContext, buildItem, buildList, buildSection } from '@/test/builders';
import { importFile } from '@/test/importFile';

import { writeMarkdown, writePlainText } from '../writeMarkdown';

const importText = (text: string) => importFile(text, { fileName: 'Shared text' });

test('the top heading names the list, and the other headings are sections', async () => {
  const { list, rows } = await importText('# Hike\n\n### Gear\n\n- [ ] Boots\n- [x] Hat\n');

  expect(list.name).toBe('Hike');
  expect(rows).toMatchObject([
    { title: 'Boots', state: 'normal', section: 'Gear' },
    { title: 'Hat', state: 'completed', section: 'Gear' },
  ]);
});

test('a paragraph beside a checklist is left out with a notice', async () => {
  const { items, notices } = await importText('Back to the index\n\n- [ ] Boots\n- [ ] Hat\n');

  expect(items).toHaveLength(2);
  expect(notices).toEqual([expect.stringContaining('Back to the index')]);
});

test('nested check boxes become subitems', async () => {
  const { list, rows } = await importText('- [ ] Tent\n  - [x] Poles\n  - [ ] Pegs\n');

  expect(list.type).toBe('miniList');
  expect(rows).toMatchObject([{ subitems: 'Poles | Pegs', subitemStates: 'completed | normal' }]);
});

test('lines indented with tabs become an outline', async () => {
  const { list, items } = await importText('Birds\n\tAuks\n\t\tPuffin\nFish\n');

  expect(list.type).toBe('outline');
  expect(items.map(({ level }) => level)).toEqual([1, 2, 3, 1]);
});

test('sentences with commas are items, not a table', async () => {
  const { items } = await importText('Call Ana, then Bo\nBuy milk, eggs\n');

  expect(items.map(({ title }) => title)).toEqual(['Call Ana, then Bo', 'Buy milk, eggs']);
});

test('a chosen type replaces the inferred one', async () => {
  expect(
    (await importFile('Milk\nEggs', { fileName: 'a.txt', listType: 'shopping' })).list.type,
  ).toBe('shopping');
});

test.each([
  ['Markdown', writeMarkdown],
  ['plain text', writePlainText],
])('export as %s then import keeps text that looks like syntax', async (_format, write) => {
  const list = buildList({ name: 'Hike' });
  const section = buildSection(list.id, { title: 'Gear' });
  const values = {
    title: '[x] marks **the** spot',
    content: '- one\n1. two\n# three\n---\n**four**',
    state: 'completed' as const,
  };
  const items = [buildItem(list, { ...values, sectionId: section.id })];

  const imported = await importText(
    write({ list, sections: [section], items }, buildFormatContext()),
  );

  expect(imported).toMatchObject({
    list: { name: 'Hike' },
    sections: [{ title: 'Gear' }],
    items: [values],
  });
});

test('front matter gives no items', async () => {
  const { items } = await importText('---\ntags:\n  - travel\n---\n- [ ] Boots\n');

  expect(items).toMatchObject([{ title: 'Boots' }]);
});

test('a bold line heads a section', async () => {
  const { rows } = await importText('**Clothes**\n- [ ] Boots\n');

  expect(rows).toMatchObject([{ title: 'Boots', section: 'Clothes' }]);
});

test('emphasis and a link leave their text in the title', async () => {
  const { items } = await importText('- Print **the** [map](https://example.com) first\n');

  expect(items).toMatchObject([{ title: 'Print the map first', url: 'https://example.com' }]);
});

test('a Markdown table is read by its columns', async () => {
  const { rows } = await importFile('# Gear\n\n| Item | Weight |\n|---|--:|\n| Tent | 560 g |\n', {
    fileName: 'gear.md',
  });

  expect(rows).toMatchObject([{ title: 'Tent', weight: '560 g' }]);
});

test('a line that ends in a colon heads a section of a plain list', async () => {
  const { rows } = await importText('Dairy:\nMilk\nEggs\n');

  expect(rows).toMatchObject([{ title: 'Milk', section: 'Dairy' }, { title: 'Eggs' }]);
});

test.each(['~~Tent~~ Tarp', 'Delete C:\\*.txt'])(
  'the title "%s" keeps its marks',
  async (title) => {
    const { items } = await importText(`- ${title}\n`);

    expect(items).toMatchObject([{ title }]);
  },
);

test('the last line of a plain list is an item even if it ends in a colon', async () => {
  const { items } = await importText('Milk\nAsk Bob about:\n');

  expect(items).toMatchObject([{ title: 'Milk' }, { title: 'Ask Bob about:' }]);
});
