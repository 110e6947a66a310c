import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useFormatContext } from '@/contexts/FormatContext';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';
import { toLocalDay } from '@/lib/dates/localDate';
import { runDailyBackup } from '@/stores/backups/dailyBackup';

/** Start-up and the first taps come first. */
export const BACKUP_DELAY_MS = 5000;

/** Checks for a due backup after start-up, on a new day and on return to the app. Mount it once. */
export function useDailyBackup(): void {
  const store = useAppStore();
  const today = toLocalDay(useFormatContext().now);
  const isEnabled = useAppState((state) => state.settings.dailyBackups);
  const scheduleBackup = useDebouncedCallback(
    () => runDailyBackup(store, yieldToEventLoop),
    BACKUP_DELAY_MS,
  );

  useEffect(() => {
    void scheduleBackup();
    return () => scheduleBackup.cancel();
  }, [scheduleBackup, today, isEnabled]);

  useAppStateChange((status) => {
    if (status === 'active') void scheduleBackup();
  });
}
