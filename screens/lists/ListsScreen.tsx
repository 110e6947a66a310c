import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/screen/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';

export function ListsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.lists')} />
      <EmptyState
        scene="noLists"
        title={t('lists.empty.title')}
        message={t('lists.empty.message')}
      />
    </Screen>
  );
}
