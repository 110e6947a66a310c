import { insertRow } from '@/lib/changes/changeSet';
import { indexById } from '@/lib/collections/indexById';
import { NewerDatabaseError } from '@/services/database/listRepository';

import type { AppStore } from '../appStore';
import { commitChangeSet } from '../commitChangeSet';
import { recoverSubmittedText } from './submittedText';

/** Opens the database and loads the overview. A failure sets `status` and changes no data. */
export function startApp(store: AppStore): Promise<void> {
  return store.enqueue(async () => {
    try {
      await store.services.repository.open();
      await loadOverview(store);
      await recoverSubmittedText(store);
      store.setState({ status: 'ready' });
    } catch (error) {
      console.warn('Opening the database failed', error);
      const isNewer = error instanceof NewerDatabaseError;
      store.setState({ status: isNewer ? 'newerDatabase' : 'unreadableDatabase' });
    }
  });
}

async function loadOverview(store: AppStore) {
  const overview = await store.services.repository.loadOverview();
  const settings = overview.settings ?? store.getState().settings;
  store.setState({
    settings,
    bundles: indexById(overview.bundles),
    lists: indexById(overview.lists),
    sections: indexById(overview.sections),
    media: indexById(overview.media),
    totalsByListId: overview.totalsByListId,
    updatedAtByListId: overview.updatedAtByListId,
    itemIndexesByListId: new Map(),
  });
  // Storing the defaults at first launch keeps the currency when the device's locale changes.
  if (!overview.settings) await commitChangeSet(store, { settings: [insertRow(settings)] });
}
