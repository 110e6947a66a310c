import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/contexts/StoreContext';
import type { GpsState } from '@/hooks/useGps';
import { showError } from '@/stores/actions/notices';

import { Banner } from './Banner';
import { IconButton } from './IconButton';

/** Says why "Get GPS" gave no position. It shows nothing in any other state. */
export function GpsProblemBanner({ status }: Pick<GpsState, 'status'>) {
  const { t } = useTranslation();
  const store = useAppStore();

  function openSettings() {
    store.services.gps
      .openSettings()
      .catch((error: unknown) => showError(store, t('gps.settingsFailed'), error));
  }

  if (status === 'noSignal')
    return <Banner icon="crosshairs-question" message={t('gps.noSignal')} />;
  if (status !== 'denied') return null;
  return (
    <Banner
      icon="crosshairs-off"
      message={t('gps.denied')}
      trailing={
        <IconButton icon="cog-outline" label={t('gps.openSettings')} onPress={openSettings} />
      }
    />
  );
}
