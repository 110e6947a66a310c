import { fireEvent, screen } from '@testing-library/react-native';

import type { Item } from '@/lib/model/item';
import { buildItem, buildList } from '@/test/builders';
import { renderApp } from '@/test/renderApp';

async function openLookup(values: Partial<Item> = {}) {
  const list = buildList({ type: 'business' });
  const item = buildItem(list, values);
  const app = await renderApp({
    data: { lists: [list], items: [item] },
    url: `/lists/${list.id}/items/${item.id}/edit`,
  });
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));
  await pressButton('Lookup');
  return { ...app, pressButton };
}

function enterQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

afterEach(() => jest.restoreAllMocks());

test('picking a town fills in the empty address, location and website', async () => {
  const { pressButton } = await openLookup();
  enterQuery('denver');

  await pressButton(/^Denver/);

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue(
    'Denver, Colorado, United States',
  );
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('39.7392, -104.9903');
  expect(screen.getByLabelText('Website')).toHaveDisplayValue(
    'https://en.wikipedia.org/wiki/Denver',
  );
});

test.each([
  ['Replace', 'Denver, Colorado, United States'],
  ['Fill empty fields only', '18 Pier Lane'],
])('with a filled address, choosing "%s" leaves the address "%s"', async (choice, expected) => {
  const { pressButton } = await openLookup({ address: '18 Pier Lane' });
  enterQuery('denver');
  await pressButton(/^Denver/);

  await pressButton(choice);

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue(expected);
});

test('a query without a match shows "No results"', async () => {
  await openLookup();

  enterQuery('zzqx');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('after the place file fails to load, "Try again" runs the kept query', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services, pressButton } = await openLookup();
  services.places.isFailing = true;
  enterQuery('denver');
  await screen.findByText('No connection');
  services.places.isFailing = false;

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /^Denver/ })).toBeOnTheScreen();
});
