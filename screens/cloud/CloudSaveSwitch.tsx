import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/form/SwitchRow';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { updateSettings } from '@/stores/actions/settings';

import { useCloudActions } from './useCloudActions';
import { useCloudRecord } from './useCloudStatus';

export function CloudSaveSwitch() {
  const { t } = useTranslation();
  const store = useAppStore();
  const isEnabled = useAppState((state) => state.settings.cloudSave);
  const needsDirectory = !useCloudRecord()?.directory && store.services.drive.canRememberDirectory;
  const { chooseDirectory } = useCloudActions();

  async function handleChange(cloudSave: boolean) {
    const isStored = await updateSettings(store, { cloudSave });
    if (isStored && cloudSave && needsDirectory) chooseDirectory();
  }

  return (
    <SwitchRow
      label={t('cloud.title')}
      detail={t('cloud.switchDetail')}
      value={isEnabled}
      onChange={(cloudSave) => void handleChange(cloudSave)}
    />
  );
}
