import { buildItem, buildList, buildOperationContext, buildSection } from '@/test/builders';

import { copyListContents } from '../copyListContents';

const list = buildList();
const section = buildSection(list.id);
const item = buildItem(list, {
  sectionId: section.id,
  subitems: [{ id: 'subitem', text: 'Pegs', done: true }],
  repeat: { frequency: 'weekly', anchorDate: '2027-01-10', nextItemId: 'next' },
});
const { createId } = buildOperationContext();
const copy = copyListContents({ sections: [section], items: [item] }, 'copy', createId);

test('a copy shares no section, item or subitem id with the original', () => {
  expect(JSON.stringify(copy)).not.toMatch(new RegExp(`"(${section.id}|${item.id}|subitem)"`));
});

test('a copied item is in the copy of its section', () => {
  expect(copy.items[0]).toMatchObject({ listId: 'copy', sectionId: copy.sections[0]?.id });
});

test('a copied repeating item has no link to the next occurrence of the original', () => {
  expect(copy.items[0]?.repeat).toEqual({ frequency: 'weekly', anchorDate: '2027-01-10' });
});

test('a copied repeating item links to the copy of its next occurrence', () => {
  const items = [item, buildItem(list, { id: 'next' })];

  const [itemCopy, nextCopy] = copyListContents({ sections: [], items }, 'copy', createId).items;

  expect(itemCopy.repeat.nextItemId).toBe(nextCopy.id);
});
