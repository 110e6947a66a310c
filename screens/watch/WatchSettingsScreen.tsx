import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { FormScrollView } from '@/components/form/FormScrollView';
import { HelpLink } from '@/components/HelpLink';
import { EmptyState } from '@/components/screen/EmptyState';
import { LoadingState } from '@/components/screen/LoadingState';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useWatchSync } from '@/contexts/WatchSyncContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { WatchDevice } from '@/services/watch/watchLink';
import { forgetWatch } from '@/stores/actions/watch';

import { ConnectionCard } from './ConnectionCard';
import { useWatchPicker } from './useWatchPicker';
import { WatchListGroups } from './WatchListGroups';

export function WatchSettingsScreen() {
  const { t } = useTranslation();
  const { watchLink } = useServices();
  return (
    <Screen>
      <ScreenHeader title={t('watch.title')} />
      {watchLink.isSupported ? (
        <WatchSettings />
      ) : (
        <EmptyState
          scene="watch"
          title={t('watch.unsupported.title')}
          message={t('watch.unsupported.message')}
        >
          <HelpLink topicId="watch" />
        </EmptyState>
      )}
    </Screen>
  );
}

function WatchSettings() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const sync = useWatchSync();
  const { isLoaded, device, entries } = useStore(sync);
  const pickWatch = useWatchPicker();

  async function confirmForget({ name }: WatchDevice) {
    const isConfirmed = await requestConfirmation({
      title: t('watch.connection.forgetTitle', { name }),
      message: t('watch.connection.forgetMessage'),
      confirmLabel: t('watch.connection.forgetConfirm'),
    });
    if (isConfirmed) await forgetWatch(sync);
  }

  if (!isLoaded) return <LoadingState />;
  if (!device && entries.length === 0) {
    return (
      <EmptyState scene="watch" title={t('watch.intro.title')} message={t('watch.intro.message')}>
        <Button label={t('watch.intro.choose')} icon="watch" onPress={pickWatch} />
        <HelpLink topicId="watch" />
      </EmptyState>
    );
  }
  return (
    <FormScrollView>
      <ConnectionCard onPickWatch={pickWatch} />
      <WatchListGroups />
      {device && (
        <FormGroup>
          <ButtonRow label={t('watch.connection.change')} onPress={pickWatch} />
          <ButtonRow
            variant="destructive"
            label={t('watch.connection.forget')}
            onPress={() => void confirmForget(device)}
          />
        </FormGroup>
      )}
      <HelpLink topicId="watch" />
    </FormScrollView>
  );
}
