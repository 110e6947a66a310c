import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useIsDelayElapsed } from '@/hooks/useIsDelayElapsed';
import { spacing } from '@/lib/design/metrics';

/** A shorter load shows nothing, which avoids a flash. */
const INDICATOR_DELAY_MS = 300;

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isVisible = useIsDelayElapsed(INDICATOR_DELAY_MS);

  return (
    <View style={styles.frame}>
      {isVisible && <ActivityIndicator aria-label={t('common.loading')} color={colors.focus} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
