import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { useWatchSync } from '@/contexts/WatchSyncContext';

export function WatchSettingsGroup() {
  const { t } = useTranslation();
  const deviceName = useStore(useWatchSync(), (state) => state.device?.name);
  return (
    <FormGroup title={t('watch.groupTitle')}>
      <ButtonRow
        icon="watch"
        label={t('watch.title')}
        value={deviceName}
        onPress={() => router.navigate('/settings/watch')}
      />
    </FormGroup>
  );
}
