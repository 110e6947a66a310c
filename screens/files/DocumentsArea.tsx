import { useTranslation } from 'react-i18next';

import { HelpLink } from '@/components/HelpLink';
import { EmptyState } from '@/components/screen/EmptyState';
import { FilesShortcuts } from '@/screens/backups/FilesShortcuts';

import { DocumentRow } from './DocumentRow';
import { FileList } from './FileList';

export function DocumentsArea() {
  const { t } = useTranslation();
  return (
    <FileList
      directory="documents"
      header={<FilesShortcuts />}
      errorTitle={t('files.documents.unreadable')}
      renderFile={(file) => <DocumentRow file={file} />}
      emptyState={
        <EmptyState
          scene="documents"
          title={t('files.documents.emptyTitle')}
          message={t('files.documents.emptyMessage')}
        >
          <HelpLink topicId="files" />
        </EmptyState>
      }
    />
  );
}
