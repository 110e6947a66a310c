import { act, render, screen, userEvent } from '@testing-library/react-native';

import { LinkError } from '@/lib/watch/linkError';
import { createWatchPayload } from '@/lib/watch/createWatchPayload';
import { buildItems, buildList, TEST_NOW } from '@/test/builders';
import { createFakeWatchServices, InMemoryWatchStorage } from '@/test/fakes/fakeWatchServices';

import { WatchApp } from '../screens/WatchApp';
import type { WatchServices } from '../services/watchServices';
import { createReplicaStore } from '../stores/replicaStore';
import { startWatchApp } from '../stores/startWatchApp';

function createStorageWithList() {
  const list = buildList({ name: 'Camping' });
  const storage = new InMemoryWatchStorage();
  const payload = createWatchPayload(list, buildItems(list, ['Tent', 'Stove']), TEST_NOW);
  storage.values.set('lists', JSON.stringify([payload]));
  return storage;
}

async function renderWatchApp(services: Partial<WatchServices> = {}) {
  const store = createReplicaStore(createFakeWatchServices(services));
  render(<WatchApp store={store} shape="round" />);
  await act(() => startWatchApp(store));
  return userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a watch without lists says how to send one', async () => {
  await renderWatchApp();

  expect(await screen.findByText(/choose Send to watch/)).toBeOnTheScreen();
});

test('a denied permission says how to allow it', async () => {
  await renderWatchApp({
    ensureLinkReady: () => Promise.reject(new LinkError('permissionDenied')),
  });

  expect(await screen.findByText(/Allow Nearby devices/)).toBeOnTheScreen();
});

test('a tap on a row completes it and advances the list’s progress', async () => {
  const user = await renderWatchApp({ storage: createStorageWithList() });

  await user.press(await screen.findByRole('button', { name: 'Camping, 0 of 2 done' }));
  await user.press(screen.getByRole('checkbox', { name: 'Tent' }));
  await user.press(screen.getByRole('button', { name: 'Back to lists' }));

  expect(screen.getByRole('button', { name: 'Camping, 1 of 2 done' })).toBeOnTheScreen();
});

test('a tick that cannot be stored shows an error and leaves the row unchecked', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const storage = createStorageWithList();
  const user = await renderWatchApp({ storage });
  await user.press(await screen.findByRole('button', { name: /Camping/ }));
  storage.error = new Error('Disk full');

  await user.press(screen.getByRole('checkbox', { name: 'Tent' }));
  expect(await screen.findByText('Couldn’t save')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'OK' }));

  expect(screen.getByRole('checkbox', { name: 'Tent' })).not.toBeChecked();
});
