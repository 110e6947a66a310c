import { useTranslation } from 'react-i18next';

import { KeyDialog } from '@/components/share/KeyDialog';
import { useOverlays, type MenuAction } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { getBundleLists } from '@/lib/bundles/bundleChanges';
import { createEncryptionKey } from '@/lib/files/encryptionKey';
import { splitFileName } from '@/lib/files/fileNames';
import { isList, type Entry } from '@/lib/lists/placement';
import {
  createAppFileExport,
  exportToFile,
  shareStoredFile,
  type FileExport,
} from '@/stores/actions/exportFile';
import { showNotice } from '@/stores/actions/notices';

import { useNavigator } from './useNavigator';
import { useProgressDialog } from './useProgressDialog';

/** Share and Save to Documents, for a list or a bundle. */
export function useShareActions(entry: Entry): MenuAction[] {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showActionSheet, showOverlay } = useOverlays();
  const { openFiles } = useNavigator();
  const runWithProgress = useProgressDialog();
  const { name } = entry;

  function createAppFile(key?: Uint8Array): FileExport {
    const selection = isList(entry)
      ? { bundles: [], lists: [entry] }
      : { bundles: [entry], lists: getBundleLists(store.getState().lists, entry.id) };
    return createAppFileExport(store, selection, key);
  }

  function writeFile(fileExport: FileExport, directory: 'temporary' | 'documents') {
    return runWithProgress(t('files.share.progress', { name }), (reportProgress) =>
      exportToFile(store, fileExport, { directory, name }, reportProgress),
    );
  }

  async function share(fileExport: FileExport) {
    const file = await writeFile(fileExport, 'temporary');
    if (file) await shareStoredFile(store, file);
  }

  async function shareEncrypted() {
    const key = createEncryptionKey(store.services.cryptography);
    const file = await writeFile(createAppFile(key), 'temporary');
    if (!file) return;
    const shareFile = () => shareStoredFile(store, file);
    showOverlay((close) => <KeyDialog encryptionKey={key} shareFile={shareFile} onClose={close} />);
  }

  async function save(fileExport: FileExport) {
    const file = await writeFile(fileExport, 'documents');
    if (!file) return;
    showNotice(store, {
      message: t('files.share.saved', { name: splitFileName(file.fileName).baseName }),
      action: { label: t('files.actions.show'), run: () => openFiles('documents') },
    });
  }

  function createAppFileChoice(run: (fileExport: FileExport) => Promise<void>): MenuAction {
    return {
      key: 'appFile',
      label: t('files.share.appFile'),
      detail: t('files.share.appFileDetail'),
      icon: 'file-document-outline',
      run: () => void run(createAppFile()),
    };
  }

  function showShareChoices() {
    showActionSheet(t('files.share.title', { name }), [
      createAppFileChoice(share),
      {
        key: 'encryptedFile',
        label: t('files.share.encryptedFile'),
        detail: t('files.share.encryptedFileDetail'),
        icon: 'lock-outline',
        run: () => void shareEncrypted(),
      },
    ]);
  }

  function showSaveChoices() {
    void save(createAppFile());
  }

  return [
    {
      key: 'share',
      label: t('files.actions.share'),
      icon: 'export-variant',
      run: showShareChoices,
    },
    {
      key: 'saveToDocuments',
      label: t('files.actions.saveToDocuments'),
      icon: 'content-save-outline',
      run: showSaveChoices,
    },
  ];
}
