import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useWatchSync } from '@/contexts/WatchSyncContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { getLinkFailure, type LinkFailure } from '@/lib/watch/linkError';
import type { WatchDevice } from '@/services/watch/watchLink';
import { openAppSettings } from '@/stores/actions/links';
import { formatLinkFailure, selectWatch } from '@/stores/actions/watch';

/** Returns a handler that asks for the Bluetooth permission and offers the bonded devices. */
export function useWatchPicker(): () => void {
  const { t } = useTranslation();
  const { watchLink } = useServices();
  const { showActionSheet, showDialog } = useOverlays();
  const sync = useWatchSync();

  async function showDevices(devices: readonly WatchDevice[]) {
    if (devices.length === 0) {
      await showDialog({
        title: t('watch.picker.emptyTitle'),
        message: t('watch.picker.emptyMessage'),
        buttons: [],
        cancelLabel: t('common.close'),
      });
      return;
    }
    showActionSheet(
      t('watch.picker.title'),
      devices.map((device) => ({
        key: device.id,
        label: device.name,
        icon: 'bluetooth',
        isSelected: device.id === sync.getState().device?.id,
        run: () => void selectWatch(sync, device),
      })),
    );
  }

  async function showFailure(failure: LinkFailure) {
    const opensSettings = await showDialog({
      title: t('watch.picker.failedTitle'),
      message: formatLinkFailure(failure),
      buttons:
        failure === 'permissionDenied'
          ? [{ label: t('watch.picker.openSettings'), value: true }]
          : [],
      cancelLabel: t('common.close'),
    });
    if (opensSettings) openAppSettings(sync.appStore);
  }

  return useSingleFlight(() =>
    watchLink.findDevices().then(showDevices, (error) => showFailure(getLinkFailure(error))),
  );
}
