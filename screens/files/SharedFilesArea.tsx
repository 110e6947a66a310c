import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { HelpLink } from '@/components/HelpLink';
import { EmptyState } from '@/components/screen/EmptyState';
import { useFileImport } from '@/hooks/useFileImport';

import { FileList } from './FileList';
import { SharedFileCard } from './SharedFileCard';

export function SharedFilesArea() {
  const { t } = useTranslation();
  const importFile = useFileImport();
  return (
    <FileList
      directory="inbox"
      errorTitle={t('files.shared.unreadable')}
      renderFile={(file) => <SharedFileCard file={file} />}
      emptyState={
        <EmptyState
          scene="sharedFiles"
          title={t('files.shared.emptyTitle')}
          message={t('files.shared.emptyMessage')}
        >
          <Button label={t('files.shared.chooseFile')} variant="secondary" onPress={importFile} />
          <HelpLink topicId="files" />
        </EmptyState>
      }
    />
  );
}
