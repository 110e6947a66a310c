import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/contexts/LargeTextContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/lib/design/metrics';
import type { RowTimeline } from '@/lib/listTypes/rowDescription';

import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

const TILE_SIZE = 32;

/** The time, the activity's icon and the line to the next row. The row's label speaks them. */
export function TimelineRail({ timeline }: { timeline: RowTimeline }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  // "8:00 AM" takes two lines, so that the column is as narrow as with a 24-hour clock.
  const [clockText, periodText] = timeline.timeText?.split(/\s/) ?? [];
  return (
    <View aria-hidden style={[styles.rail, isLargeText && styles.stackedRail]}>
      <View style={[styles.time, isLargeText && styles.stackedTime]}>
        {timeline.dayText ? (
          <AppText variant="caption" color="secondaryText">
            {timeline.dayText}
          </AppText>
        ) : null}
        {clockText ? (
          <AppText variant="secondaryStrong" numberOfLines={1} adjustsFontSizeToFit>
            {clockText}
          </AppText>
        ) : null}
        {periodText ? (
          <AppText variant="caption" color="secondaryText">
            {periodText}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, isLargeText && styles.stackedTrack]}>
        <IconTile icon={timeline.icon} tint={timeline.tint} size={TILE_SIZE} />
        {timeline.continuesBelow && (
          <View style={[styles.line, { backgroundColor: colors.hairline }]} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    paddingTop: spacing.md,
    marginRight: 10,
  },
  time: { width: 48, minHeight: TILE_SIZE, justifyContent: 'center' },
  stackedRail: { flexDirection: 'column', alignItems: 'center', gap: spacing.xs },
  stackedTime: { width: 76, alignItems: 'center' },
  track: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
  stackedTrack: { flexGrow: 1 },
  line: { flex: 1, width: 2, borderRadius: radii.round },
});
