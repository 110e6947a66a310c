import { t } from '@/locales/i18n';
import type { IncomingFile } from '@/services/incomingFiles/incomingFiles';

import type { AppStore } from '../appStore';
import { refreshFileListing } from '../fileListings';
import { showFileError } from './fileErrors';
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
    await fileStore.writeFile('inbox', fileName, new TextEncoder().encode(file.text));
  } else {
    await fileStore.importFile('inbox', fileName, file.uri);
  }
  return fileName;
}
