import { applyChanges } from '@/lib/watch/replica';
import { createStreamWatchLink } from '@/services/watch/streamWatchLink';
import { selectWatch, sendToWatch } from '@/stores/actions/watch';
import { startWatchSync } from '@/stores/watch/startWatchSync';
import { createWatchSync } from '@/stores/watch/watchSync';
import { createReplicaStore } from '@/watch/stores/replicaStore';
import { startWatchApp } from '@/watch/stores/startWatchApp';

import { buildItems, buildList } from './builders';
import { createTestStore } from './createTestStore';
import { createFakeServices } from './fakes/createFakeServices';
import { TEST_WATCH } from './fakes/fakeWatchLink';
import { FakeWatchNetwork } from './fakes/fakeWatchNetwork';
import { createFakeWatchServices, InMemoryWatchStorage } from './fakes/fakeWatchServices';

/** Both apps' stores on the real protocol, with one list sent. It requires fake timers. */
export async function startPhoneAndWatch(itemTitles: readonly string[]) {
  const list = buildList();
  const items = buildItems(list, itemTitles);
  const network = new FakeWatchNetwork();
  const services = { ...createFakeServices(), watchLink: createStreamWatchLink(network) };
  const phone = await createTestStore({ lists: [list], items }, services);
  const watchStorage = new InMemoryWatchStorage();
  const watch = createReplicaStore(
    createFakeWatchServices({ storage: watchStorage, acceptStream: network.acceptStream }),
  );
  const sync = createWatchSync(phone);

  await startWatchApp(watch);
  startWatchSync(sync);
  await jest.advanceTimersByTimeAsync(0);
  void selectWatch(sync, TEST_WATCH).then(() => sendToWatch(sync, list, () => undefined));
  await jest.advanceTimersByTimeAsync(100);

  return {
    list,
    items,
    network,
    phone,
    repository: services.repository,
    sync,
    watch,
    watchStorage,
    loadPhoneItems: () => services.repository.loadItems(list.id),
    /** The items as the watch shows them. */
    getWatchItems() {
      const { lists, changes } = watch.getState();
      return lists.flatMap((payload) => applyChanges(payload, changes).items);
    },
  };
}
