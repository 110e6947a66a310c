import { deleteRow } from '@/lib/changes/changeSet';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { commitChangeSet } from '../commitChangeSet';
import { loadMediaInventory } from '../mediaUsage';
import { showError, showNotice } from './notices';

/**
 * Removes those of `confirmedFileNames` that are still unused. Rows go first, so a failure leaves an
 * orphaned file and never a row without its file. It never rejects.
 */
export function removeUnusedMedia(store: AppStore, confirmedFileNames: readonly string[]) {
  const confirmedNames = new Set(confirmedFileNames);
  return store.enqueue(async () => {
    try {
      const { unusedFiles } = await loadMediaInventory(store);
      const files = unusedFiles.filter(({ fileName }) => confirmedNames.has(fileName));
      await commitChangeSet(store, {
        media: files.flatMap(({ media }) => (media ? deleteRow(media) : [])),
      });
      for (const { fileName } of files)
        await store.services.fileStore.deleteFile('media', fileName);
      // This also replaces any Undo that would bring back a reference to a removed file.
      showNotice(store, { message: t('media.removed', { count: files.length }) });
    } catch (error) {
      showError(store, t('media.removeFailed'), error);
    }
  });
}
