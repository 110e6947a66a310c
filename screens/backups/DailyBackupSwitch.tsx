import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/form/SwitchRow';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { DAILY_BACKUP_COUNT } from '@/lib/backups/retention';
import { updateSettings } from '@/stores/actions/settings';

export function DailyBackupSwitch() {
  const { t } = useTranslation();
  const store = useAppStore();
  const isEnabled = useAppState((state) => state.settings.dailyBackups);
  return (
    <SwitchRow
      label={t('backups.daily')}
      detail={t('backups.dailyDetail', { backupCount: DAILY_BACKUP_COUNT })}
      value={isEnabled}
      onChange={(dailyBackups) => void updateSettings(store, { dailyBackups })}
    />
  );
}
