import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GpsProblemBanner } from '@/components/GpsProblemBanner';
import { IconButton } from '@/components/IconButton';
import { useTheme } from '@/contexts/ThemeContext';
import { useGps } from '@/hooks/useGps';
import { useLinks } from '@/hooks/useLinks';
import { radii, spacing } from '@/lib/design/metrics';
import { formatItemLabel } from '@/lib/items/itemLabel';
import type { Waypoint } from '@/lib/map/waypoints';
import type { Coordinate } from '@/lib/model/values';

import { WaypointCompass } from './WaypointCompass';

const SIDE_PANEL_WIDTH = 350;

interface WaypointPanelProps {
  waypoints: readonly Waypoint[];
  selected: Waypoint;
  isSideBySide: boolean;
  onSelect(itemId: string): void;
  /** Called with a new fix if the selected waypoint has no coordinate. */
  onLocate(itemId: string, coordinate: Coordinate): Promise<void>;
}

export function WaypointPanel(props: WaypointPanelProps) {
  const { waypoints, selected, isSideBySide, onSelect, onLocate } = props;
  const { item, number } = selected;
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const links = useLinks();
  const gpsRequest = useGps(({ coordinate }) => {
    if (!item.coordinate) void onLocate(item.id, coordinate);
  });
  const isLocating = gpsRequest.state.status === 'locating';

  function renderStepButton(step: -1 | 1) {
    const neighbor = waypoints[waypoints.indexOf(selected) + step];
    return (
      <IconButton
        icon={step < 0 ? 'chevron-left' : 'chevron-right'}
        label={t(step < 0 ? 'map.previous' : 'map.next')}
        disabled={!neighbor}
        onPress={() => neighbor && onSelect(neighbor.item.id)}
      />
    );
  }

  return (
    <View
      style={[
        isSideBySide
          ? { width: SIDE_PANEL_WIDTH + insets.right, paddingTop: insets.top }
          : styles.bottomPanel,
        {
          backgroundColor: colors.background,
          boxShadow: shadows.floating,
          paddingRight: insets.right,
          paddingBottom: insets.bottom + spacing.lg,
        },
      ]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.titleRow}>
          <AppText
            variant="cardTitle"
            accessibilityLiveRegion="polite"
            numberOfLines={2}
            style={styles.title}
          >
            {t('map.numberedName', { number, name: formatItemLabel(item, t) })}
          </AppText>
          {waypoints.length > 1 && renderStepButton(-1)}
          {waypoints.length > 1 && renderStepButton(1)}
        </View>
        <GpsProblemBanner status={gpsRequest.state.status} style={styles.problem} />
        <WaypointCompass item={item} />
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="directions"
          label={t('map.directions')}
          disabled={!item.coordinate && !item.address}
          onPress={() => links.openDirections(item)}
          style={styles.button}
        />
        <Button
          icon="crosshairs-gps"
          label={t(isLocating ? 'gps.locating' : 'gps.get')}
          disabled={isLocating}
          onPress={gpsRequest.start}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomPanel: {
    maxHeight: '58%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: 44, marginRight: -spacing.sm },
  title: { flex: 1 },
  problem: { marginBottom: spacing.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.md },
});
