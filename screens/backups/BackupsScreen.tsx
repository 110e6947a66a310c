import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { FormScrollView } from '@/components/form/FormScrollView';
import { HelpLink } from '@/components/HelpLink';
import { EmptyState } from '@/components/screen/EmptyState';
import { LoadingState } from '@/components/screen/LoadingState';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useAppState } from '@/contexts/StoreContext';
import { useCloudSummary } from '@/screens/cloud/useCloudStatus';

import { BackupProblems } from './BackupProblems';
import { BackupRow } from './BackupRow';
import { DailyBackupSwitch } from './DailyBackupSwitch';
import { FullBackupCard } from './FullBackupCard';
import { useBackups } from './useBackups';
import { useRestore } from './useRestore';

export function BackupsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('backups.title')} />
      <BackupsContent />
    </Screen>
  );
}

function BackupsContent() {
  const { t } = useTranslation();
  const { backups } = useBackups();
  const { pickBackup } = useRestore();
  const cloudSummary = useCloudSummary();
  const hasLists = useAppState((state) => state.lists.size > 0);

  if (!backups) return <LoadingState />;
  if (!hasLists && backups !== 'unreadable' && backups.length === 0) {
    return (
      <EmptyState
        scene="backups"
        title={t('backups.emptyTitle')}
        message={t('backups.emptyMessage')}
      >
        <Button label={t('backups.restore.fromFile')} onPress={pickBackup} />
        <HelpLink topicId="backups" />
      </EmptyState>
    );
  }

  return (
    <FormScrollView>
      <BackupProblems />
      {hasLists && <FullBackupCard />}
      <FormGroup>
        <ButtonRow
          icon="cloud-upload-outline"
          label={t('cloud.title')}
          value={cloudSummary}
          onPress={() => router.navigate('/files/cloud')}
        />
        <ButtonRow
          icon="file-restore-outline"
          label={t('backups.restore.fromFile')}
          onPress={pickBackup}
        />
      </FormGroup>
      <FormGroup title={t('backups.onDevice')} footnote={t('backups.onDeviceFootnote')}>
        <DailyBackupSwitch />
        {backups !== 'unreadable' &&
          backups.map((backup) => <BackupRow key={backup.fileName} backup={backup} isDeletable />)}
      </FormGroup>
      <HelpLink topicId="backups" />
    </FormScrollView>
  );
}
