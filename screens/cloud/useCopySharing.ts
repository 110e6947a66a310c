import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useProgressDialog } from '@/hooks/useProgressDialog';
import { exportToFile, shareStoredFile } from '@/stores/actions/exportFile';
import type { OutgoingCopy } from '@/stores/cloud/outgoingCopies';

/** Returns a function that opens the share sheet with a copy, and then asks if it was saved. */
export function useCopySharing() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showDialog } = useOverlays();
  const runWithProgress = useProgressDialog();

  return async function shareCopy(progressTitle: string, copy: OutgoingCopy): Promise<void> {
    const target = { directory: 'temporary', name: copy.name } as const;
    const address = await runWithProgress(progressTitle, (reportProgress) =>
      exportToFile(store, copy.fileExport, target, reportProgress),
    );
    if (!address || !(await shareStoredFile(store, address))) return;

    const isSaved = await showDialog({
      title: t('backups.confirmSave.title'),
      message: t('backups.confirmSave.message'),
      buttons: [{ label: t('backups.confirmSave.yes'), value: true }],
      cancelLabel: t('backups.confirmSave.no'),
    });
    if (isSaved) await copy.markSaved();
  };
}
