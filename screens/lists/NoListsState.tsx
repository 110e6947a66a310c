import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { HelpLink } from '@/components/HelpLink';
import { EmptyState } from '@/components/screen/EmptyState';
import { useFileImport } from '@/hooks/useFileImport';

export function NoListsState() {
  const { t } = useTranslation();
  const importFile = useFileImport();
  return (
    <EmptyState scene="noLists" title={t('lists.empty.title')} message={t('lists.empty.message')}>
      <Button
        variant="link"
        icon="tray-arrow-down"
        label={t('files.importFile')}
        onPress={importFile}
      />
      <HelpLink topicId="gettingStarted" />
    </EmptyState>
  );
}
