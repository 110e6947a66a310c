import { t } from '@/locales/i18n';

import { showFileError } from '../actions/fileErrors';
import { startApp } from '../actions/startApp';
import type { AppStore } from '../appStore';

/** Shows the recovery screen, for a database that opened but has a corrupt page further in. */
export function markDatabaseUnreadable(store: AppStore): Promise<void> {
  return store.enqueue(async () => {
    const { settings } = store.getState();
    store.setState({ ...store.getInitialState(), settings, status: 'unreadableDatabase' });
  });
}

/**
 * Renames the unreadable database, runs `fillDatabase` on a new one and starts the app. On failure
 * the unreadable one gets its name back. A readable or newer database is refused.
 */
export async function replaceUnreadableDatabase(
  store: AppStore,
  fillDatabase?: () => Promise<void>,
): Promise<void> {
  const { databaseFiles, getNow, repository } = store.services;
  const { status } = store.getState();
  if (status !== 'unreadableDatabase') throw new Error(`Status ${status} allows no replacement`);

  const keptName = `unreadable-${getNow().getTime()}.db`;
  await databaseFiles.moveAside(keptName);
  try {
    await repository.open();
    await fillDatabase?.();
  } catch (error) {
    await databaseFiles.moveBack(keptName);
    throw error;
  }
  await startApp(store);
}

export async function resetDatabase(store: AppStore): Promise<void> {
  try {
    await replaceUnreadableDatabase(store);
  } catch (error) {
    showFileError(store, t('backups.recovery.resetDatabaseFailed'), error);
  }
}
