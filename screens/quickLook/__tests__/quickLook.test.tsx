import { screen } from '@testing-library/react-native';

import type { Item } from '@/lib/model/item';
import { buildItem, buildList } from '@/test/builders';
import { renderApp } from '@/test/renderApp';

const list = buildList({ type: 'miniList' });

function openQuickLook(values: Partial<Item>) {
  const item = buildItem(list, { title: 'Harbor Bakery', ...values });
  return renderApp({
    data: { lists: [list], items: [item], settings: { mapsApp: 'google' } },
    url: `/lists/${list.id}/items/${item.id}`,
  });
}

afterEach(() => jest.restoreAllMocks());

test('Directions opens the address in the maps app chosen in Settings', async () => {
  const { services, user } = await openQuickLook({ address: 'Pier Lane' });

  await user.press(await screen.findByRole('button', { name: 'Directions' }));

  expect(services.links.appUrls).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=Pier%20Lane',
  ]);
});

test('a phone number on a device without a dialer shows a message', async () => {
  const { services, user } = await openQuickLook({ phone: '555 0142' });
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  services.links.isFailing = true;

  await user.press(await screen.findByRole('link', { name: '555 0142' }));

  expect(await screen.findByText('This device can’t call 555 0142.')).toBeOnTheScreen();
});

test('an imported web address with another scheme does not open', async () => {
  const { services, user } = await openQuickLook({ url: 'ftp://example.com' });

  await user.press(await screen.findByRole('button', { name: 'Website' }));

  expect(screen.getByText(/can’t be opened as a web page/)).toBeOnTheScreen();
  expect(services.links.browserUrls).toEqual([]);
});

test('a subitem is ticked in place', async () => {
  const { user } = await openQuickLook({ subitems: [{ id: 'rye', text: 'Rye', done: false }] });

  await user.press(await screen.findByRole('checkbox', { name: 'Rye' }));

  expect(await screen.findByText('Subitems · 1 of 1')).toBeOnTheScreen();
});

test('a link to a deleted item shows the not-found state', async () => {
  await renderApp({ data: { lists: [list] }, url: `/lists/${list.id}/items/deleted` });

  expect(await screen.findByText('This item is gone')).toBeOnTheScreen();
});
