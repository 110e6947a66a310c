import type { AppStore } from './appStore';

/**
 * Stores what the next start needs if the process ends, or removes it if `value` is undefined.
 * It never rejects, so that the task which it protects goes on.
 */
export async function writeRecoveryValue(store: AppStore, key: string, value: unknown) {
  await store.services.repository.writeValue(key, value).catch((error: unknown) => {
    console.warn(`Writing ${key} failed`, error);
  });
}
