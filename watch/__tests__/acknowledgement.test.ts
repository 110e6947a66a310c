import { MAX_WATCH_LIST_COUNT } from '@/lib/watch/protocol';
import { syncWatchNow } from '@/stores/actions/watch';
import { SYNC_INTERVAL_MS } from '@/stores/watch/startWatchSync';
import { createFakeWatchServices } from '@/test/fakes/fakeWatchServices';
import { startPhoneAndWatch } from '@/test/startPhoneAndWatch';

import { createReplicaStore } from '../stores/replicaStore';
import { startWatchApp } from '../stores/startWatchApp';
import { toggleWatchItem } from '../stores/toggleWatchItem';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a tick that the phone fails to store stays on the watch and merges at the next sync', async () => {
  const { list, items, repository, watch, loadPhoneItems } = await startPhoneAndWatch(['Tent']);
  repository.commitError = new Error('Disk full');
  await toggleWatchItem(watch, list.id, items[0]!.id);
  await jest.advanceTimersByTimeAsync(100);
  expect(watch.getState().changes).toHaveLength(1);

  repository.commitError = undefined;
  await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);

  expect(await loadPhoneItems()).toMatchObject([{ state: 'completed' }]);
});

test('lists and unacknowledged ticks survive a restart of the watch app', async () => {
  const { list, items, network, watch, watchStorage } = await startPhoneAndWatch(['Tent']);
  network.disconnect();
  await toggleWatchItem(watch, list.id, items[0]!.id);

  const restartedWatch = createReplicaStore(createFakeWatchServices({ storage: watchStorage }));
  await startWatchApp(restartedWatch);

  expect(restartedWatch.getState()).toMatchObject({
    lists: [{ name: list.name }],
    changes: [{ itemId: items[0]!.id, state: 'completed' }],
  });
});

test('a watch that cannot store a list refuses it, and the list stays pending', async () => {
  const { sync, watchStorage } = await startPhoneAndWatch(['Tent']);
  watchStorage.error = new Error('Disk full');

  void syncWatchNow(sync);
  await jest.advanceTimersByTimeAsync(100);

  expect(sync.getState()).toMatchObject({
    failure: 'storageFailed',
    entries: [{ needsSend: true }],
  });
});

test('a watch with 20 lists refuses another one', async () => {
  const { phone, watch } = await startPhoneAndWatch(['Tent']);
  const payload = watch.getState().lists[0]!;

  const results = Promise.allSettled(
    Array.from({ length: MAX_WATCH_LIST_COUNT }, (_, index) =>
      phone.services.watchLink.send({ ...payload, listId: `other-${index}` }),
    ),
  );
  await jest.advanceTimersByTimeAsync(1000);

  expect((await results).slice(-2)).toMatchObject([
    { status: 'fulfilled' },
    { reason: { failure: 'tooManyLists' } },
  ]);
});

test('two ticks that arrive separately add up in one notice', async () => {
  const { list, items, phone, watch } = await startPhoneAndWatch(['Tent', 'Stove']);

  for (const { id } of items) {
    await toggleWatchItem(watch, list.id, id);
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(phone.getState().notice?.message).toBe('2 items completed on your watch');
});
