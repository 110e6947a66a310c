import type { ErrorBoundaryProps } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/screen/EmptyState';
import { useServices } from '@/contexts/ServicesContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useAppFonts } from '@/hooks/useAppFonts';
import { themes } from '@/lib/design/theme';
import { t } from '@/locales/i18n';

/** Replaces the root layout after a render error, so it depends on none of its providers. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  const { colorScheme } = useServices();
  const theme = themes[useSyncExternalStore(colorScheme.subscribe, colorScheme.getColorScheme)];
  // The error may come before the root layout has loaded the fonts.
  if (!useAppFonts()) return null;
  return (
    <ThemeContext value={theme}>
      <View style={[styles.screen, { backgroundColor: theme.colors.background }]}>
        <EmptyState
          scene="error"
          title={t('common.renderError.title')}
          message={t('common.renderError.message')}
        >
          <Button label={t('common.tryAgain')} onPress={() => void retry()} />
        </EmptyState>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
