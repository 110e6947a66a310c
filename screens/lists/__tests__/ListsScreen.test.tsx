import { act, screen } from '@testing-library/react-native';

import type { Item } from '@/lib/model/item';
import { buildBundle, buildItem, buildItems, buildList } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { advanceTime, renderApp } from '@/test/renderApp';

const list = buildList({ name: 'Packing' });
const tent = buildItem(list, { title: 'Tent', state: 'completed' });
const stove = buildItem(list, { title: 'Stove', content: 'For the crêpes' });
const data = { lists: [list], items: [tent, stove] };

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const findSearchField = () => screen.findByLabelText('Search everything');

test('a card shows the progress of its list without loading the items', async () => {
  const services = createFakeServices();
  const loadItems = jest.spyOn(services.repository, 'loadItems');

  await renderApp({ data, services });

  expect(await findButton('Packing, 1 of 2 done')).toBeOnTheScreen();
  expect(loadItems).not.toHaveBeenCalled();
});

test('of 500 lists, fewer than 50 cards are mounted', async () => {
  await renderApp({ data: { lists: Array.from({ length: 500 }, () => buildList()) } });

  expect((await screen.findAllByText('Packing')).length).toBeLessThan(50);
});

test('Undo after a confirmed deletion brings the list back with its items', async () => {
  const { user } = await renderApp({ data });
  await user.longPress(await findButton(/^Packing/));
  await user.press(await findButton('Delete'));
  await user.press(await findButton('Delete list'));
  await screen.findByText('No lists yet — tap + to create one.');

  await user.press(await findButton('Undo'));

  expect(await findButton('Packing, 1 of 2 done')).toBeOnTheScreen();
});

test('a list chosen in an empty bundle moves into it', async () => {
  const bundle = buildBundle();
  const { user } = await renderApp({
    data: { ...data, bundles: [bundle] },
    url: `/bundles/${bundle.id}`,
  });

  await user.press(await findButton('Add existing lists'));
  await user.press(await screen.findByRole('checkbox', { name: 'Packing' }));
  await user.press(await findButton('Add'));

  expect(await findButton(/^Packing/)).toBeOnTheScreen();
});

test('a search result opens Quick Look, and Back leads to its list', async () => {
  const { user, view } = await renderApp({ data });
  await user.paste(await findSearchField(), 'CREPES');

  await user.press(await findButton('Stove, For the crêpes'));
  expect(view.getPathname()).toBe(`/lists/${list.id}/items/${stove.id}`);

  await user.press(await findButton('Back'));
  expect(view.getPathname()).toBe(`/lists/${list.id}`);
});

test('a late response to an earlier query does not replace the results', async () => {
  const { user, services } = await renderApp({ data });
  let resolveFirstSearch = (_items: Item[]) => {};
  jest
    .spyOn(services.repository, 'searchItems')
    .mockReturnValueOnce(new Promise((resolve) => (resolveFirstSearch = resolve)));
  await user.paste(await findSearchField(), 'tent');
  await advanceTime(500);
  await user.paste(await findSearchField(), 'stove');
  await findButton('Stove');

  await act(async () => resolveFirstSearch([tent]));

  expect(screen.getByRole('button', { name: 'Stove' })).toBeOnTheScreen();
});

test('items that are added during a search join its results', async () => {
  const { user } = await renderApp({
    data: { lists: [list], items: buildItems(list, ['Backpack']) },
  });
  await user.paste(await findSearchField(), 'pack');
  await findButton('Backpack');

  await user.longPress(await findButton('Packing, 0 of 1 done'));
  await user.press(await findButton('Duplicate'));

  expect(await findButton('Packing (2), 1 match')).toBeOnTheScreen();
});

test('a search with 201 matches says that it shows 200', async () => {
  const items = buildItems(list, Array(201).fill('Peg'));
  const { user } = await renderApp({ data: { lists: [list], items } });

  await user.paste(await findSearchField(), 'peg');

  expect(await screen.findByText(/^Showing 200 matches/)).toBeOnTheScreen();
});
