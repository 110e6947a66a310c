import { screen } from '@testing-library/react-native';

import { listTypes } from '@/lib/listTypes/listTypes';
import { buildList } from '@/test/builders';
import { renderApp } from '@/test/renderApp';

afterEach(() => jest.restoreAllMocks());

test('"Try again" after a render error shows the lists', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const summarize = jest.spyOn(listTypes.standard, 'summarize').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  const { user } = await renderApp({ data: { lists: [buildList({ name: 'Packing' })] } });
  await screen.findByText('This screen tripped up');
  summarize.mockRestore();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Packing')).toBeOnTheScreen();
});

test.each([
  ['/bundles/deleted', 'This bundle is gone'],
  ['/lists/deleted/edit', 'This list is gone'],
  ['/lists/deleted/items/new', 'This list is gone'],
  ['/unknown', 'Nothing to see here'],
])('a link to %s shows "%s"', async (url, title) => {
  await renderApp({ url });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('"Go to Lists" leaves the not-found state', async () => {
  const { user } = await renderApp({ url: '/lists/deleted' });

  await user.press(await screen.findByRole('button', { name: 'Go to Lists' }));

  expect(await screen.findByText('No lists yet — tap + to create one.')).toBeOnTheScreen();
});
