import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { useAppStore } from '@/contexts/StoreContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { resetDatabase } from '@/stores/backups/replaceDatabase';

import { BackupRow } from './BackupRow';
import { useBackups } from './useBackups';
import { useRestore } from './useRestore';

/** The ways to replace an unreadable database. */
export function RecoveryOptions() {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { backups } = useBackups();
  const { pickBackup } = useRestore();

  const confirmReset = useSingleFlight(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('backups.recovery.resetDatabaseTitle'),
      message: t('backups.recovery.resetDatabaseMessage'),
      confirmLabel: t('backups.recovery.resetDatabase'),
    });
    if (isConfirmed) await resetDatabase(store);
  });

  function getFootnote() {
    if (backups === 'unreadable') return t('backups.unreadable');
    return backups?.length === 0 ? t('backups.recovery.noBackups') : undefined;
  }

  return (
    <>
      <FormGroup title={t('backups.recovery.backupsTitle')} footnote={getFootnote()}>
        {backups !== 'unreadable' &&
          backups?.map((backup) => <BackupRow key={backup.fileName} backup={backup} />)}
        <ButtonRow
          icon="file-restore-outline"
          label={t('backups.restore.fromFile')}
          onPress={pickBackup}
        />
      </FormGroup>
      <FormGroup>
        <ButtonRow
          variant="destructive"
          label={t('backups.recovery.resetDatabase')}
          onPress={confirmReset}
        />
      </FormGroup>
    </>
  );
}
