import type { Services } from '@/services/services';
import { startApp } from '@/stores/actions/startApp';
import { createAppStore } from '@/stores/appStore';
import { runOperation } from '@/stores/runOperation';

import { addSampleMedia } from './addSampleMedia';
import { createSampleData } from './createSampleData';

/** Stores the sample lists, unless the database already has a list or a bundle. */
export async function loadSampleData(services: Services): Promise<void> {
  const store = createAppStore(services);
  await startApp(store);
  if (store.getState().status !== 'ready') return;
  const changeSet = await runOperation(store, {
    computeChanges: ({ lists, bundles, now }) =>
      lists.size + bundles.size === 0 ? createSampleData(now) : {},
  });
  if (changeSet?.lists) await addSampleMedia(store);
}
