import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/AppText';
import { useFormatContext } from '@/contexts/FormatContext';
import { useTheme } from '@/contexts/ThemeContext';
import { mapColors } from '@/lib/design/mapColors';
import { radii, spacing } from '@/lib/design/metrics';
import { calculateScaleBar } from '@/lib/map/scaleBar';
import type { MapViewProps } from '@/services/map/mapService';

export function ScaleBar({ cameraStore }: Pick<MapViewProps, 'cameraStore'>) {
  const context = useFormatContext();
  const { colors, scheme } = useTheme();
  const { label, width } = useStore(
    cameraStore,
    useShallow((camera) => calculateScaleBar(camera, context)),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={context.t('map.scale', { distance: label })}
      style={styles.scale}
    >
      <View style={[styles.backdrop, { backgroundColor: mapColors[scheme].land }]} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.bar, { width, borderColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { pointerEvents: 'none' },
  // It fades the town names beneath the label, and still lets a pin show through.
  backdrop: { position: 'absolute', inset: -spacing.xs, borderRadius: radii.pill, opacity: 0.7 },
  label: { marginLeft: spacing.xs },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
