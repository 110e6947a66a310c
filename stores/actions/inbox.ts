import { encodeUtf8 } from '@/lib/files/bytes';
import { t } from '@/locales/i18n';
import type { FileAddress } from '@/services/fileStore/fileStore';
import type { IncomingFile } from '@/services/incomingFiles/incomingFiles';

import type { AppStore } from '../appStore';
import { refreshFileListing } from '../fileListings';
import { showFileError } from './fileErrors';
import { showNotice } from './notices';
import { findUnusedFileName } from './storedFiles';

/** Copies files into Shared Files, and resolves to the names of those that arrived. */
export async function receiveFiles(
  store: AppStore,
  files: readonly IncomingFile[],
): Promise<string[]> {
  const fileNames: string[] = [];
  for (const file of files) {
    try {
      fileNames.push(await copyToInbox(store, file));
    } catch (error) {
      showFileError(store, t('files.errors.receiveFailed'), error);
    }
  }
  await refreshFileListing(store, 'inbox');
  return fileNames;
}

/** Lets the user pick files for Shared Files, and resolves to the names of those that arrived. */
export async function importFiles(store: AppStore): Promise<string[]> {
  try {
    // Drives report unreliable types for CSV and app files, so the picker offers every file.
    return await receiveFiles(store, await store.services.documentPicker.pickFiles());
  } catch (error) {
    showFileError(store, t('files.errors.receiveFailed'), error);
    return [];
  }
}

async function copyToInbox(store: AppStore, file: IncomingFile): Promise<string> {
  const { fileStore } = store.services;
  const name = 'text' in file ? `${t('files.sharedTextName')}.txt` : file.name;
  const fileName = await findUnusedFileName(store, 'inbox', name);
  if ('text' in file) {
    await fileStore.writeFile('inbox', fileName, encodeUtf8(file.text));
  } else {
    await fileStore.importFile('inbox', fileName, file.uri);
  }
  return fileName;
}

/** The file moves to the temporary directory, from where Undo brings it back. */
export async function discardSharedFile(store: AppStore, fileName: string, name: string) {
  const { createId, fileStore } = store.services;
  const discardedFile: FileAddress = { directory: 'temporary', fileName: createId() };
  const undo = () =>
    receiveFiles(store, [
      { name: fileName, uri: fileStore.getUri('temporary', discardedFile.fileName) },
    ]);
  try {
    await fileStore.moveFile({ directory: 'inbox', fileName }, discardedFile);
    showNotice(store, {
      message: t('files.shared.discarded', { name }),
      action: { label: t('common.undo'), run: () => void undo() },
    });
  } catch (error) {
    showFileError(store, t('files.errors.deleteFailed'), error);
  }
  await refreshFileListing(store, 'inbox');
}
