import { createUniqueFileName } from '@/lib/files/fileNames';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { refreshFileListing, type ListedDirectoryName } from '../fileListings';
import { showFileError } from './fileErrors';

export async function findUnusedFileName(
  { services }: AppStore,
  directory: ListedDirectoryName,
  name: string,
): Promise<string> {
  const files = await services.fileStore.listFiles(directory);
  return createUniqueFileName(
    name,
    files.map(({ fileName }) => fileName),
  );
}

/** Removes a file from Shared Files or Documents. */
export async function deleteStoredFile(
  store: AppStore,
  directory: ListedDirectoryName,
  fileName: string,
): Promise<void> {
  try {
    await store.services.fileStore.deleteFile(directory, fileName);
  } catch (error) {
    showFileError(store, t('files.errors.deleteFailed'), error);
  }
  await refreshFileListing(store, directory);
}
