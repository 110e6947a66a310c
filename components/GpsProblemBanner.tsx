import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppStore } from '@/contexts/StoreContext';
import type { GpsState } from '@/hooks/useGps';
import { openAppSettings } from '@/stores/actions/links';

import { Banner } from './Banner';
import { Button } from './Button';

interface GpsProblemBannerProps {
  status: GpsState['status'];
  style?: StyleProp<ViewStyle>;
}

/** Says why "Get GPS" gave no position. It shows nothing in any other state. */
export function GpsProblemBanner({ status, style }: GpsProblemBannerProps) {
  const { t } = useTranslation();
  const store = useAppStore();

  if (status !== 'denied' && status !== 'noSignal') return null;
  return (
    <View style={style}>
      <Banner
        icon={status === 'denied' ? 'crosshairs-off' : 'crosshairs-question'}
        message={t(`gps.${status}`)}
        trailing={
          status === 'denied' && (
            <Button
              variant="link"
              label={t('common.tabs.settings')}
              accessibilityLabel={t('gps.openSettings')}
              onPress={() => openAppSettings(store)}
            />
          )
        }
      />
    </View>
  );
}
