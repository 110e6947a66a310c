import { useFormatContext } from '@/contexts/FormatContext';
import { useAppState } from '@/contexts/StoreContext';
import { formatMoment } from '@/lib/backups/formatMoment';

import { useBackups } from './useBackups';

/** One line, such as "Last backup today, 7:02 AM". It is blank while loading, to hold its height. */
export function useBackupStatus(): string {
  const context = useFormatContext();
  const { t } = context;
  const { backups, failureMessage } = useBackups();
  const isEnabled = useAppState((state) => state.settings.dailyBackups);

  if (!isEnabled) return t('backups.status.off');
  if (failureMessage) return t('backups.status.failed');
  if (!backups) return ' ';
  if (backups === 'unreadable') return t('backups.status.unreadable');
  const newest = backups.find(({ overview }) => overview);
  return newest
    ? t('backups.status.last', { moment: formatMoment(newest.createdAt, context) })
    : t('backups.status.none');
}
