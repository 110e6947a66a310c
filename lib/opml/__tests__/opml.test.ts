import { buildFormatContext, buildItem, buildList, buildSection } from '@/test/builders';
import { importFile } from '@/test/importFile';

import { writeOpml } from '../writeOpml';

const importOpml = (body: string) => importFile(`<opml version="2.0"><body>${body}</body></opml>`);

test('levels below the third are clamped, with a notice', async () => {
  const { items, notices } = await importOpml(
    `${'<outline text="Row">'.repeat(5)}${'</outline>'.repeat(5)}`,
  );

  expect(items.map(({ level }) => level)).toEqual([1, 2, 3, 3, 3]);
  expect(notices).toEqual([expect.stringContaining('level 3')]);
});

test('an unknown attribute goes into the content with its name', async () => {
  expect((await importOpml('<outline text="News" xmlUrl="feed.xml"/>')).items[0]?.content).toBe(
    'xmlUrl: feed.xml',
  );
});

test('2,000 escaped ampersands are within the expansion limit', async () => {
  const { items } = await importOpml('<outline text="A &amp; B"/>'.repeat(2000));

  expect(items.at(-1)?.title).toBe('A & B');
});

test('export then import keeps the levels, notes, states and sections', async () => {
  const list = buildList({ type: 'outline' });
  const section = buildSection(list.id, { title: 'Part <2>' });
  const items = [
    buildItem(list, { title: 'Intro "A" & B', content: 'First\nSecond' }),
    buildItem(list, { title: 'Goals', level: 2, state: 'completed' }),
    buildItem(list, { title: 'Detail', level: 3, state: 'inactive' }),
    buildItem(list, { title: 'End', sectionId: section.id }),
  ];

  const { rows } = await importFile(
    writeOpml({ list, sections: [section], items }, buildFormatContext()),
  );

  expect(rows).toMatchObject([
    { title: 'Intro "A" & B', content: 'First\nSecond', level: '1', section: '' },
    { title: 'Goals', level: '2', state: 'completed' },
    { title: 'Detail', level: '3', state: 'inactive' },
    { title: 'End', level: '1', section: 'Part <2>' },
  ]);
});
