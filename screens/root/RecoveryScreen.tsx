import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/screen/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { useAppStore } from '@/contexts/StoreContext';
import { startApp } from '@/stores/actions/startApp';

export function RecoveryScreen({ isNewer }: { isNewer: boolean }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const cause = isNewer ? 'newer' : 'unreadable';
  return (
    <Screen>
      <EmptyState
        scene="recovery"
        title={t(`common.recovery.${cause}Title`)}
        message={t(`common.recovery.${cause}Message`)}
      >
        <Button label={t('common.tryAgain')} onPress={() => void startApp(store)} />
      </EmptyState>
    </Screen>
  );
}
