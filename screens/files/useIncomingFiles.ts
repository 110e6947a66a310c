import { useEffect } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { useNavigator } from '@/hooks/useNavigator';
import { t } from '@/locales/i18n';
import { showFileError } from '@/stores/actions/fileErrors';
import { receiveFiles } from '@/stores/actions/inbox';
import { deleteOldTemporaryFiles } from '@/stores/actions/temporaryFiles';

/** Puts what other apps send into Shared Files, and shows it there. Mount it once. */
export function useIncomingFiles(): void {
  const store = useAppStore();
  const { openFiles } = useNavigator();

  useEffect(() => {
    void deleteOldTemporaryFiles(store);
    return store.services.incomingFiles.subscribe({
      async onFiles(files) {
        const fileNames = await receiveFiles(store, files);
        if (fileNames.length > 0) openFiles('shared');
      },
      onError: (error) => showFileError(store, t('files.errors.receiveFailed'), error),
    });
  }, [store, openFiles]);
}
