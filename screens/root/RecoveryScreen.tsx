import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/screen/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { useAppStore } from '@/contexts/StoreContext';
import { spacing } from '@/lib/design/metrics';
import { RecoveryOptions } from '@/screens/backups/RecoveryOptions';
import { startApp } from '@/stores/actions/startApp';

/** A newer database is intact, so nothing that would replace it is offered. */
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
        {!isNewer && (
          <View style={styles.options}>
            <RecoveryOptions />
          </View>
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.sm },
});
