import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useNavigator } from '@/hooks/useNavigator';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export function NotFoundScreen({
  subject = 'page',
}: {
  subject?: 'list' | 'bundle' | 'item' | 'page';
}) {
  const { t } = useTranslation();
  const { goToLists } = useNavigator();
  return (
    <Screen>
      <ScreenHeader />
      <EmptyState
        scene="notFound"
        title={t(`common.notFound.${subject}`)}
        message={t(
          subject === 'page' ? 'common.notFound.pageMessage' : 'common.notFound.deletedMessage',
        )}
      >
        <Button label={t('common.notFound.goToLists')} onPress={goToLists} />
      </EmptyState>
    </Screen>
  );
}
