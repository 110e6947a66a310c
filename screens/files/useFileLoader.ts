import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/contexts/StoreContext';
import { useNavigator } from '@/hooks/useNavigator';
import { useProgressDialog } from '@/hooks/useProgressDialog';
import { loadFile } from '@/stores/actions/loadFile';
import type { LoadedLists } from '@/stores/actions/loadListContents';
import { showNotice } from '@/stores/actions/notices';
import { deleteStoredFile } from '@/stores/actions/storedFiles';
import type { ListedDirectoryName } from '@/stores/fileListings';

export function useFileLoader(directory: ListedDirectoryName, fileName: string) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { openBundle, openList } = useNavigator();
  const runWithProgress = useProgressDialog();

  function showLoadNotice({ bundles: [bundle], lists }: LoadedLists) {
    const [list] = lists;
    const entry = bundle ?? list;
    if (!entry) return;
    const isSingleEntry = lists.every(({ id, bundleId }) => (bundleId ?? id) === entry.id);
    showNotice(store, {
      message: isSingleEntry
        ? t('files.load.done', { name: entry.name })
        : t('files.load.doneLists', { count: lists.length }),
      action: {
        label: t('files.actions.open'),
        run: () => (bundle ? openBundle(entry.id) : openList(entry.id)),
      },
    });
  }

  /** A loaded file leaves Shared Files, but stays in Documents. */
  function load(name: string, key?: Uint8Array) {
    return runWithProgress(t('files.load.progress', { name }), async (reportProgress) => {
      const loadedLists = await loadFile(store, { directory, fileName }, { key, reportProgress });
      if (!loadedLists) return;
      showLoadNotice(loadedLists);
      if (directory === 'inbox') await deleteStoredFile(store, directory, fileName);
    });
  }

  function review() {
    router.navigate({ pathname: '/files/review', params: { directory, fileName } });
  }

  return { load, review };
}
