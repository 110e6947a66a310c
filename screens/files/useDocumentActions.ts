import { useTranslation } from 'react-i18next';

import { useOverlays, type MenuAction } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { createDeleteAction } from '@/hooks/createDeleteAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useFileListing } from '@/hooks/useFileListing';
import { APP_FILE_EXTENSION, getRenameError, splitFileName } from '@/lib/files/fileNames';
import { renameDocument } from '@/stores/actions/documents';
import { shareStoredFile } from '@/stores/actions/exportFile';
import { deleteStoredFile } from '@/stores/actions/storedFiles';

import { useFileLoader } from './useFileLoader';

export function useDocumentActions(fileName: string): MenuAction[] {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showPrompt } = useOverlays();
  const requestConfirmation = useConfirmation();
  const { load, review } = useFileLoader('documents', fileName);
  const documents = useFileListing('documents');
  const { baseName: name, extension } = splitFileName(fileName);

  function promptForName() {
    const fileNames = typeof documents === 'object' ? documents.map((file) => file.fileName) : [];
    showPrompt({
      title: t('files.documents.renameTitle'),
      fieldLabel: t('files.documents.nameLabel'),
      initialText: name,
      submitLabel: t('common.rename'),
      getError: (baseName) => getRenameError(fileName, baseName, fileNames, t),
      submit: (baseName) => renameDocument(store, fileName, baseName),
    });
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('files.documents.deleteTitle', { name }),
      message: t('files.documents.deleteMessage'),
      confirmLabel: t('files.documents.delete'),
    });
    if (isConfirmed) await deleteStoredFile(store, 'documents', fileName);
  }

  return [
    {
      key: 'load',
      label: t('files.actions.load'),
      detail: t('files.documents.loadDetail'),
      icon: 'playlist-plus',
      run: () => void (extension === APP_FILE_EXTENSION ? load(name) : review()),
    },
    {
      key: 'share',
      label: t('files.actions.share'),
      icon: 'export-variant',
      swipeTint: 'teal',
      run: () => void shareStoredFile(store, { directory: 'documents', fileName }),
    },
    { key: 'rename', label: t('common.rename'), icon: 'pencil-outline', run: promptForName },
    createDeleteAction(t, () => void confirmDeletion()),
  ];
}
