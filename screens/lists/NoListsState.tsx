import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/screen/EmptyState';

export function NoListsState() {
  const { t } = useTranslation();
  return (
    <EmptyState scene="noLists" title={t('lists.empty.title')} message={t('lists.empty.message')} />
  );
}
