import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAppStore } from '@/contexts/StoreContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useCommitListener } from '@/hooks/useCommitListener';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ignoreProgress } from '@/lib/async/progress';
import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';
import { getCloudStore, loadCloudRecord } from '@/stores/cloud/cloudStore';
import { saveToDirectory } from '@/stores/cloud/saveToDirectory';

/** A run of changes, such as ticking off a shopping list, is saved once, after it ends. */
export const CLOUD_SAVE_DELAY_MS = 10_000;

/** Loads the cloud record and keeps the drive directory current. Mount it once. */
export function useAutomaticCloudSave(): void {
  const store = useAppStore();
  const isOnline = useIsOnline();
  const scheduleSave = useDebouncedCallback(
    () => saveToDirectory(store, yieldToEventLoop),
    CLOUD_SAVE_DELAY_MS,
  );

  useEffect(() => {
    getCloudStore(store)
      .enqueue(() => loadCloudRecord(store))
      .catch((error: unknown) => console.warn('Loading the cloud record failed', error));
  }, [store]);

  useEffect(() => {
    if (isOnline && store.getState().settings.cloudSave) void scheduleSave();
    return () => scheduleSave.cancel();
  }, [store, isOnline, scheduleSave]);

  useCommitListener(() => {
    if (store.getState().settings.cloudSave) void scheduleSave();
  });

  useAppStateChange((status) => {
    if (!store.getState().settings.cloudSave) return;
    if (status === 'active') void scheduleSave();
    // Android pauses timers in the background, so this save must not wait for one.
    if (status === 'background') void saveToDirectory(store, ignoreProgress);
  });
}
