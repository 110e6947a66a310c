import type { WatchPayload } from '@/lib/watch/protocol';
import { countCompletedItems } from '@/lib/watch/replica';

import type { ReplicaState } from '../stores/replicaStore';
import { t } from './translation';

export function getBluetoothWarning({ failure }: ReplicaState): string | undefined {
  const isFixableByUser = failure === 'bluetoothOff' || failure === 'permissionDenied';
  return isFixableByUser ? t(`watchApp.${failure}`) : undefined;
}

export function getStatusText(state: ReplicaState): string {
  if (state.channel) return t('watchApp.connected');
  return (
    getBluetoothWarning(state) ??
    t(state.changes.length > 0 ? 'watchApp.changesWaiting' : 'watchApp.disconnected')
  );
}

export function getProgressText(list: WatchPayload): string {
  const completedCount = countCompletedItems(list);
  const itemCount = list.items.length;
  if (itemCount === 0) return t('watchApp.noItems');
  if (completedCount === itemCount) return t('watchApp.allDone');
  return t('watchApp.progress', { completedCount, itemCount });
}
