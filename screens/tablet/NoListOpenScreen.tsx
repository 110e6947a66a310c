import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/screen/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { useAppState } from '@/contexts/StoreContext';
import { spacing } from '@/lib/design/metrics';
import { useCreateActions } from '@/screens/lists/useCreateActions';

/** The detail pane while the sidebar has no selection. */
export function NoListOpenScreen() {
  const { t } = useTranslation();
  const hasEntries = useAppState(({ lists, bundles }) => lists.size + bundles.size > 0);
  return (
    <Screen isTab>
      {hasEntries ? (
        <EmptyState
          scene="tablets"
          title={t('tablet.noListOpen.title')}
          message={t('tablet.noListOpen.message')}
        />
      ) : (
        <FirstListPrompt />
      )}
    </Screen>
  );
}

/** Has no mascot, because the empty sidebar beside it shows one. */
function FirstListPrompt() {
  const { t } = useTranslation();
  const { newListAction } = useCreateActions();
  return (
    <View style={styles.prompt}>
      <AppText variant="heading" role="heading" style={styles.text}>
        {t('tablet.noListOpen.firstListTitle')}
      </AppText>
      <AppText color="secondaryText" style={[styles.text, styles.message]}>
        {t('tablet.noListOpen.firstListMessage')}
      </AppText>
      <Button icon="plus" label={newListAction.label} onPress={newListAction.run} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  message: { marginBottom: spacing.sm },
});
