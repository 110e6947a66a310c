import { useFormatContext } from '@/contexts/FormatContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useProgressDialog } from '@/hooks/useProgressDialog';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { OpenedBackup } from '@/lib/backups/backupRows';
import { formatMoment } from '@/lib/backups/formatMoment';
import type { FileAddress } from '@/services/fileStore/fileStore';
import { showNotice } from '@/stores/actions/notices';
import { deleteStoredFile } from '@/stores/actions/storedFiles';
import { openBackup, pickBackupFile } from '@/stores/backups/backupFiles';
import { restoreBackup, showRestoreError } from '@/stores/backups/restoreBackup';

import { RestoreSheet } from './RestoreSheet';

/** Each way to restore shows the backup's contents first. */
export function useRestore() {
  const context = useFormatContext();
  const { t } = context;
  const store = useAppStore();
  const { showSheet } = useOverlays();
  const runWithProgress = useProgressDialog();

  async function runRestore(archive: OpenedBackup, { directory, fileName }: FileAddress) {
    const isRestored = await runWithProgress(t('backups.restore.progress'), (reportProgress) =>
      restoreBackup(store, archive, reportProgress),
    );
    if (!isRestored) return;
    const moment = formatMoment(archive.createdAt, context);
    showNotice(store, { message: t('backups.restore.done', { moment }) });
    if (directory === 'inbox') await deleteStoredFile(store, directory, fileName);
  }

  async function previewBackup(address: FileAddress, onDelete?: () => void) {
    try {
      const archive = await openBackup(store, address);
      const moment = formatMoment(archive.createdAt, context);
      showSheet(t('backups.restore.title', { moment }), (close) => (
        <RestoreSheet
          archive={archive}
          onRestore={() => void runRestore(archive, address)}
          onDelete={onDelete}
          onClose={close}
        />
      ));
    } catch (error) {
      showRestoreError(store, error);
    }
  }

  const pickBackup = useSingleFlight(async () => {
    const address = await pickBackupFile(store);
    if (address) await previewBackup(address);
  });

  return { previewBackup, pickBackup };
}
