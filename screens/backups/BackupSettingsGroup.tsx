import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { useAppState } from '@/contexts/StoreContext';
import { CloudSaveSwitch } from '@/screens/cloud/CloudSaveSwitch';
import { useCloudSummary } from '@/screens/cloud/useCloudStatus';

import { DailyBackupSwitch } from './DailyBackupSwitch';

export function BackupSettingsGroup() {
  const { t } = useTranslation();
  const isCloudSaveOn = useAppState((state) => state.settings.cloudSave);
  const cloudSummary = useCloudSummary();
  return (
    <FormGroup title={t('backups.settingsGroup')}>
      <DailyBackupSwitch />
      <CloudSaveSwitch />
      {isCloudSaveOn && (
        <ButtonRow
          icon="cloud-upload-outline"
          label={t('cloud.driveLabel')}
          value={cloudSummary}
          onPress={() => router.navigate('/files/cloud')}
        />
      )}
      <ButtonRow
        icon="history"
        label={t('backups.openBackups')}
        onPress={() => router.navigate('/files/backups')}
      />
    </FormGroup>
  );
}
