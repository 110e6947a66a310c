import { useTranslation } from 'react-i18next';

import { KeyDialog } from '@/components/share/KeyDialog';
import { useOverlays, type MenuAction } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { getBundleLists } from '@/lib/bundles/bundleChanges';
import type { IconName } from '@/lib/design/iconName';
import { getExportFormats, type ExportFormat } from '@/lib/export/exportFormats';
import { createEncryptionKey } from '@/lib/files/encryptionKey';
import { splitFileName } from '@/lib/files/fileNames';
import { isList, type Entry } from '@/lib/lists/placement';
import {
  createAppFileExport,
  createTextFileExport,
  exportToFile,
  shareStoredFile,
  type FileExport,
} from '@/stores/actions/exportFile';
import { showNotice } from '@/stores/actions/notices';
import { printList } from '@/stores/actions/printList';
import { getFormatContext } from '@/stores/getFormatContext';

import { useNavigator } from './useNavigator';
import { useProgressDialog } from './useProgressDialog';

const TEXT_FORMAT_ICONS: Record<ExportFormat['id'], IconName> = {
  csv: 'file-delimited-outline',
  gpx: 'map-marker-path',
  opml: 'file-tree-outline',
  markdown: 'language-markdown-outline',
  text: 'text',
};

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

  async function shareExport(fileExport: FileExport) {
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

  async function saveExport(fileExport: FileExport) {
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

  function createTextChoices(run: (fileExport: FileExport) => Promise<void>): MenuAction[] {
    if (!isList(entry)) return [];
    return getExportFormats(entry, getFormatContext(store)).map((format) => ({
      key: format.id,
      label: format.label,
      detail: format.description,
      icon: TEXT_FORMAT_ICONS[format.id],
      run: () => void run(createTextFileExport(store, entry, format)),
    }));
  }

  function showShareChoices() {
    const choices: MenuAction[] = [
      createAppFileChoice(shareExport),
      {
        key: 'encryptedFile',
        label: t('files.share.encryptedFile'),
        detail: t('files.share.encryptedFileDetail'),
        icon: 'lock-outline',
        run: () => void shareEncrypted(),
      },
      ...createTextChoices(shareExport),
    ];
    if (isList(entry)) {
      choices.push({
        key: 'print',
        label: t('fileExport.print.label'),
        detail: t('fileExport.print.description'),
        icon: 'printer-outline',
        run: () => void printList(store, entry),
      });
    }
    showActionSheet(t('files.share.title', { name }), choices);
  }

  function showSaveChoices() {
    const choices = [createAppFileChoice(saveExport), ...createTextChoices(saveExport)];
    if (choices.length > 1) showActionSheet(t('files.share.saveTitle', { name }), choices);
    else void saveExport(createAppFile());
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
