import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { HelpLink } from '@/components/HelpLink';
import { EmptyState } from '@/components/screen/EmptyState';
import { useFileImport } from '@/hooks/useFileImport';

export function NoListsState() {
  const { t } = useTranslation();
  const importFile = useFileImport();
  return (
    <EmptyState
      isAboveAddButton
      scene="noLists"
      title={t('lists.empty.title').replace('— ', '—\n')}
      message={t('lists.empty.message')}
    >
      <View>
        <Button
          variant="link"
          icon="tray-arrow-down"
          label={t('files.importFile')}
          onPress={importFile}
        />
        <HelpLink topicId="gettingStarted" />
      </View>
    </EmptyState>
  );
}
