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
    title: '[x] marks the spot',
    content: '- one\n1. two\n# three\n---',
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
