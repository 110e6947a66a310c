import type { ComponentProps } from 'react';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GpsProblemBanner } from '@/components/GpsProblemBanner';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useFormatContext } from '@/contexts/FormatContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useGps } from '@/hooks/useGps';
import { sizes, spacing } from '@/lib/design/metrics';
import { formatRange } from '@/lib/geo/formatNavigation';
import type { ItemFormValues } from '@/lib/itemForm/itemFormValues';

import { ItemFieldRow } from '../ItemFieldRow';
import { useLocationTexts } from './useLocationTexts';

/** The item's coordinate, with "Get GPS" and what came of it. */
export function CoordinateRow(props: Omit<ComponentProps<typeof ItemFieldRow>, 'trailing'>) {
  const context = useFormatContext();
  const { t } = context;
  const { colors } = useTheme();
  const { writeText, formatCoordinate } = useLocationTexts();
  const text = useWatch<ItemFormValues, 'texts.coordinate'>({ name: 'texts.coordinate' });
  const { state, start } = useGps(({ coordinate }) =>
    writeText({ property: 'coordinate', text: formatCoordinate(coordinate) }),
  );
  const isLocating = state.status === 'locating';
  const isShowingFix =
    state.status === 'located' && text === formatCoordinate(state.fix.coordinate);
  const accuracyMeters = isShowingFix ? state.fix.accuracyMeters : undefined;

  const gpsButton = (
    <Touchable
      aria-label={t(isLocating ? 'gps.locating' : 'gps.get')}
      aria-busy={isLocating}
      onPress={start}
      style={styles.button}
    >
      {isLocating ? (
        <ActivityIndicator aria-hidden size={18} color={colors.link} />
      ) : (
        <Icon name="crosshairs-gps" size={18} color="link" />
      )}
      <AppText variant="secondaryStrong" color="link" maxFontSizeMultiplier={1.3}>
        {t('gps.get')}
      </AppText>
    </Touchable>
  );

  return (
    <View>
      <ItemFieldRow {...props} trailing={gpsButton} />
      {accuracyMeters !== undefined && (
        <AppText aria-live="polite" variant="caption" tint="teal" style={styles.note}>
          {t('gps.accuracy', { distance: formatRange(accuracyMeters, context) })}
        </AppText>
      )}
      <GpsProblemBanner status={state.status} style={styles.problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  problem: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
});
