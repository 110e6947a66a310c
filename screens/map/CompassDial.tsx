import { memo, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { fontFamilies } from '@/lib/design/typography';
import { normalizeSignedAngle } from '@/lib/geo/angles';

const VIEW_BOX = '-64 -64 128 128';
const TICK_ANGLES = Array.from({ length: 36 }, (_, index) => index * 10);
const CARDINAL_POINTS = ['N', 'E', 'S', 'W'] as const;
const ARROW_PATH = 'M0 -31L16 23L0 13L-16 23Z';
const ROTATION_TIMING = { duration: 200, easing: Easing.out(Easing.quad) };

interface CompassDialProps {
  size: number;
  /** Where the top of the screen points, clockwise from true north. */
  heading: number;
  /** Where the arrow points, clockwise from true north. Without it there is no arrow. */
  bearing: number | undefined;
}

/** The text beside the dial says the same, so screen readers skip it. */
export function CompassDial({ size, heading, bearing }: CompassDialProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Rotation degrees={-heading}>
        <CompassRose />
      </Rotation>
      <Rotation degrees={(bearing ?? 0) - heading}>
        <Svg viewBox={VIEW_BOX} width={size} height={size}>
          {bearing === undefined ? (
            <Circle r={4} fill={colors.controlOutline} />
          ) : (
            <Path
              d={ARROW_PATH}
              fill={colors.accentIcon}
              stroke={colors.accentIcon}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </Rotation>
    </View>
  );
}

/** Turns its children to `degrees` the shorter way, so that passing north is no full turn. */
function Rotation({ degrees, children }: { degrees: number; children: ReactNode }) {
  const angle = useSharedValue(degrees);
  useEffect(() => {
    const currentAngle = angle.get();
    angle.set(
      withTiming(currentAngle + normalizeSignedAngle(degrees - currentAngle), ROTATION_TIMING),
    );
  }, [angle, degrees]);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

const CompassRose = memo(function CompassRose() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%">
      <Circle r={63} fill={colors.card} stroke={colors.hairline} />
      {TICK_ANGLES.map((angle) => (
        <Line
          key={angle}
          y1={-59}
          y2={angle % 30 === 0 ? -53 : -56}
          stroke={colors.controlOutline}
          transform={`rotate(${angle})`}
        />
      ))}
      {CARDINAL_POINTS.map((point, index) => (
        <Text
          key={point}
          y={-39}
          textAnchor="middle"
          fontFamily={fontFamilies.bold}
          fontSize={13}
          fill={point === 'N' ? colors.link : colors.secondaryText}
          transform={`rotate(${index * 90})`}
        >
          {t(`map.compassPoints.${point}`)}
        </Text>
      ))}
    </Svg>
  );
});
