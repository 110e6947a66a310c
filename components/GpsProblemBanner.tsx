import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppStore } from '@/contexts/StoreContext';
import type { GpsState } from '@/hooks/useGps';
import { openAppSettings } from '@/stores/actions/links';

import { Banner } from './Banner';

interface GpsProblemBannerProps {
  status: GpsState['status'];
  style?: StyleProp<ViewStyle>;
}

/** Says why "Get GPS" gave no position. It shows nothing in any other state. */
export function GpsProblemBanner({ status, style }: GpsProblemBannerProps) {
  const { t } = useTranslation();
  const store = useAppStore();

  if (status !== 'denied' && status !== 'noSignal') return null;
  const settingsAction = {
    label: t('common.tabs.settings'),
    accessibilityLabel: t('gps.openSettings'),
    run: () => openAppSettings(store),
  };
  return (
    <View style={style}>
      <Banner
        icon={status === 'denied' ? 'crosshairs-off' : 'crosshairs-question'}
        message={t(`gps.${status}`)}
        action={status === 'denied' ? settingsAction : undefined}
      />
    </View>
  );
}
