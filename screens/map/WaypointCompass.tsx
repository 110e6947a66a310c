import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { useFormatContext } from '@/contexts/FormatContext';
import { useServices } from '@/contexts/ServicesContext';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { spacing } from '@/lib/design/metrics';
import {
  formatBearing,
  formatDegrees,
  formatFixAge,
  formatRange,
} from '@/lib/geo/formatNavigation';
import { calculateBearing, calculateDistance } from '@/lib/geo/greatCircle';
import { joinTexts } from '@/lib/i18n/joinTexts';
import { getNumber } from '@/lib/listTypes/storedValues';
import type { Item } from '@/lib/model/item';
import { formatNumber } from '@/lib/numbers/formatNumber';

import { CompassDial } from './CompassDial';
import { useTrueHeading } from './useTrueHeading';

const DIAL_SIZES = { compact: 96, regular: 128 };

/** The dial, and the distance and bearing from the last fix to `item`. */
export function WaypointCompass({ item }: { item: Item }) {
  const context = useFormatContext();
  const { t } = context;
  const fix = useStore(useServices().gps.lastFixStore);
  const { heading, isSensorMissing } = useTrueHeading(fix?.coordinate ?? item.coordinate);
  const isCompact = useIsShortWindow();
  const mileMarker = getNumber(item, 'mileMarker');
  const course = fix &&
    item.coordinate && {
      meters: calculateDistance(fix.coordinate, item.coordinate),
      bearing: calculateBearing(fix.coordinate, item.coordinate),
    };
  // Within the fix's own uncertainty, a bearing is noise.
  const bearing = course && course.meters > (fix.accuracyMeters ?? 0) ? course.bearing : undefined;
  const directionText = joinTexts(
    course && (bearing === undefined ? t('map.arrived') : formatBearing(bearing, context)),
    heading !== undefined &&
      t(course ? 'map.heading' : 'map.headingAlone', { degrees: formatDegrees(heading) }),
  );

  return (
    <View style={styles.row}>
      <CompassDial
        size={isCompact ? DIAL_SIZES.compact : DIAL_SIZES.regular}
        heading={heading ?? 0}
        bearing={bearing}
      />
      <View style={styles.readout}>
        {course ? (
          <AppText variant="screenTitle" maxFontSizeMultiplier={1.4}>
            {formatRange(course.meters, context)}
          </AppText>
        ) : (
          <AppText variant="secondaryStrong">
            {t(item.coordinate ? 'map.noFix' : 'map.noCoordinate')}
          </AppText>
        )}
        {directionText ? (
          <AppText variant="secondary" color="secondaryText">
            {directionText}
          </AppText>
        ) : null}
        {isSensorMissing && (
          <AppText variant="caption" color="secondaryText">
            {t('map.noSensor')}
          </AppText>
        )}
        <View style={styles.pills}>
          {mileMarker !== undefined && (
            <Pill
              tint="yellow"
              text={t('listTypes.row.mile', { mileMarker: formatNumber(mileMarker, context) })}
            />
          )}
          {fix && <Pill tint="blue" text={formatFixAge(fix.takenAt, context)} />}
          {fix?.accuracyMeters !== undefined && (
            <Pill
              tint="teal"
              text={t('map.accuracy', { distance: formatRange(fix.accuracyMeters, context) })}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  readout: { flex: 1, gap: 2 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
