import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/lib/design/metrics';

/** Tells the user that an editor opened with unsaved changes from an earlier visit. */
export function DraftBanner({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="history"
      tint="teal"
      message={t('drafts.restored')}
      trailing={
        <Touchable
          aria-label={t('drafts.discardRestored')}
          onPress={() => onDiscard()}
          style={styles.button}
        >
          <AppText variant="bodyStrong" tint="teal">
            {t('drafts.discard')}
          </AppText>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
