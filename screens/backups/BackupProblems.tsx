import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';
import { getBackupStore } from '@/stores/backups/backupStore';
import { runDailyBackup } from '@/stores/backups/dailyBackup';

export function BackupProblems() {
  const { t } = useTranslation();
  const store = useAppStore();
  const isEnabled = useAppState((state) => state.settings.dailyBackups);
  const { backups, failureMessage } = useStore(getBackupStore(store));
  const retry = useSingleFlight(() => runDailyBackup(store, yieldToEventLoop));
  const hasFailed = isEnabled && failureMessage !== undefined;
  if (!hasFailed && backups !== 'unreadable') return null;

  return (
    <Banner
      tint="red"
      icon="alert-circle-outline"
      title={hasFailed ? t('backups.status.failed') : undefined}
      message={hasFailed ? failureMessage : t('backups.unreadable')}
      action={{ label: t('common.tryAgain'), run: retry }}
    />
  );
}
