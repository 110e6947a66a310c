import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/contexts/StoreContext';
import { useProgressDialog } from '@/hooks/useProgressDialog';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { ReportProgress } from '@/lib/async/progress';
import type { ListContents } from '@/lib/files/listContents';
import { appendImportedItems } from '@/stores/actions/appendImportedItems';
import { loadListContents } from '@/stores/actions/loadListContents';
import { deleteStoredFile } from '@/stores/actions/storedFiles';

import type { Destination } from './useDestination';
import type { ReviewedFile } from './useFileReading';

/** Stores the reviewed items in one transaction, then shows their list in place of Review. */
export function useLoadAction(
  file: ReviewedFile,
  contents: ListContents,
  destination: Destination,
) {
  const { t } = useTranslation();
  const store = useAppStore();
  const runWithProgress = useProgressDialog();
  // Once stored, every item is a duplicate. The screen must not say so while it closes.
  const [frozenDestination, setFrozenDestination] = useState<Destination>();

  async function storeItems(reportProgress: ReportProgress): Promise<string | undefined> {
    const { list, name, itemsToLoad: items } = destination;
    if (list) {
      const changeSet = await appendImportedItems(
        store,
        list.id,
        { ...contents, items },
        reportProgress,
      );
      return changeSet && list.id;
    }
    const lists = [{ ...contents, list: { ...contents.list, name } }];
    return (await loadListContents(store, { lists }, reportProgress))?.lists[0]?.id;
  }

  const load = useSingleFlight(async () => {
    setFrozenDestination(destination);
    const listId = await runWithProgress(t('importReview.loading'), storeItems);
    if (!listId) return setFrozenDestination(undefined);
    if (file.directory === 'inbox') await deleteStoredFile(store, file.directory, file.fileName);
    router.replace(`/lists/${listId}`);
  });

  return { load, frozenDestination };
}
