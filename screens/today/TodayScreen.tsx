import { format } from 'date-fns/format';

import { Button } from '@/components/Button';
import { HelpLink } from '@/components/HelpLink';
import { EmptyState } from '@/components/screen/EmptyState';
import { LoadingState } from '@/components/screen/LoadingState';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { useFormatContext } from '@/contexts/FormatContext';

import { AgendaList } from './AgendaList';
import { useAgenda } from './useAgenda';

export function TodayScreen() {
  const { t, now } = useFormatContext();
  const { groups, hasFailed, retry } = useAgenda();

  function renderContent() {
    if (hasFailed) {
      return (
        <EmptyState
          scene="error"
          title={t('today.failed.title')}
          message={t('today.failed.message')}
        >
          <Button label={t('common.tryAgain')} onPress={retry} />
        </EmptyState>
      );
    }
    if (!groups) return <LoadingState />;
    if (groups.length > 0) return <AgendaList groups={groups} />;
    return (
      <EmptyState scene="today" title={t('today.empty.title')} message={t('today.empty.message')}>
        <HelpLink topicId="today" />
      </EmptyState>
    );
  }

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.today')} subtitle={format(now, 'EEEE, MMMM d')} />
      {renderContent()}
    </Screen>
  );
}
