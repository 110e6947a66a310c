import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/contexts/OverlayContext';
import { useWatchSync } from '@/contexts/WatchSyncContext';
import type { List } from '@/lib/model/list';
import { isChecklist } from '@/lib/watch/createWatchPayload';
import { sendToWatch } from '@/stores/actions/watch';

/** "Send to watch" for a checklist, and no action for any other list. */
export function useWatchActions(list: List): MenuAction[] {
  const { t } = useTranslation();
  const sync = useWatchSync();
  if (!isChecklist(list)) return [];
  const run = () => void sendToWatch(sync, list, () => router.navigate('/settings/watch'));
  return [{ key: 'sendToWatch', label: t('watch.send'), icon: 'watch', run }];
}
