import { splitFileName } from '@/lib/files/fileNames';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { refreshFileListing } from '../fileListings';
import { showFileError } from './fileErrors';

/** Keeps the extension. Check `baseName` with `getRenameError` first. */
export async function renameDocument(
  store: AppStore,
  fileName: string,
  baseName: string,
): Promise<boolean> {
  const newFileName = baseName + splitFileName(fileName).extension;
  // iOS treats both Unicode forms of a name as one file, which must not overwrite itself.
  if (newFileName.normalize() === fileName.normalize()) return true;
  try {
    await store.services.fileStore.moveFile(
      { directory: 'documents', fileName },
      { directory: 'documents', fileName: newFileName },
    );
    await refreshFileListing(store, 'documents');
    return true;
  } catch (error) {
    showFileError(store, t('files.errors.renameFailed'), error);
    return false;
  }
}
