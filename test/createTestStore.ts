import { insertRow, updateRow } from '@/lib/changes/changeSet';
import type { Services } from '@/services/services';
import { startApp } from '@/stores/actions/startApp';
import { createAppStore } from '@/stores/appStore';
import { commitChangeSet } from '@/stores/commitChangeSet';

import type { TestData } from './builders';
import { createFakeServices } from './fakes/createFakeServices';

/** A started store whose repository holds `data`. */
export async function createTestStore(
  data: TestData = {},
  services: Services = createFakeServices(),
) {
  const store = createAppStore(services);
  await startApp(store);
  await commitChangeSet(store, {
    bundles: data.bundles?.map(insertRow),
    lists: data.lists?.map(insertRow),
    sections: data.sections?.map(insertRow),
    items: data.items?.map(insertRow),
    media: data.media?.map(insertRow),
    settings: data.settings && [updateRow(store.getState().settings, data.settings)],
  });
  return store;
}
