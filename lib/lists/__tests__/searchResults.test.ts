import { buildBundle, buildItem, buildList, buildOperationContext } from '@/test/builders';

import { buildSearchRows } from '../searchResults';

test('"tromso" matches the bundle and the list named with "Tromsø"', () => {
  const context = buildOperationContext({
    bundles: [buildBundle({ name: 'Tromsø' })],
    lists: [buildList({ name: 'TROMSØ gear' }), buildList({ name: 'Oslo' })],
  });

  expect(buildSearchRows(context, [], 'tromso').map(({ kind }) => kind)).toEqual([
    'bundle',
    'list',
  ]);
});

test('a match in a step is the excerpt of its item, below the header of its list', () => {
  const list = buildList({ type: 'multiList' });
  const subitems = [{ id: 'step', text: 'Buy primer', done: false }];
  const item = buildItem(list, { title: 'Paint', subitems });

  expect(buildSearchRows(buildOperationContext({ lists: [list] }), [item], 'primer')).toMatchObject(
    [
      { kind: 'itemGroup', itemCount: 1 },
      { kind: 'item', title: 'Paint', excerpt: 'Buy primer' },
    ],
  );
});
