import type { Services } from '@/services/services';
import { startApp } from '@/stores/actions/startApp';
import { createAppStore } from '@/stores/appStore';
import { runOperation } from '@/stores/runOperation';

import { addSampleMedia } from './addSampleMedia';
import { createLongTextData, createSampleData } from './createSampleData';

/** Stores the sample lists, or those with long text, unless the database has a list or a bundle. */
export async function loadSampleData(services: Services, variant?: string | null): Promise<void> {
  const isLongText = variant === 'longText';
  const createData = isLongText ? createLongTextData : createSampleData;
  const store = createAppStore(services);
  await startApp(store);
  if (store.getState().status !== 'ready') return;
  const changeSet = await runOperation(store, {
    computeChanges: ({ lists, bundles, now }) =>
      lists.size + bundles.size === 0 ? createData(now) : {},
  });
  if (changeSet?.lists && !isLongText) await addSampleMedia(store);
}
