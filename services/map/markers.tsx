import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { MapColors } from '@/lib/design/mapColors';
import { fontFamilies } from '@/lib/design/typography';
import { PIN_SIZE } from '@/lib/map/pins';

export const FIX_MARKER_SIZE = 44;
export const ROUTE_STYLE = { width: 3, dashPattern: [0.1, 8] };

const PIN_PATH = 'M22 51C14 40 4 32 4 20a18 18 0 0 1 36 0c0 12-10 20-18 31Z';
const PIN_HEAD_HEIGHT = 40;
const UNSELECTED_SCALE = 0.8;
const FONT_SIZES_BY_DIGIT_COUNT = [18, 18, 17, 14];
const MIN_FONT_SIZE = 11;

interface PinMarkerProps {
  number: number;
  isSelected: boolean;
  colors: MapColors;
}

export const PinMarker = memo(function PinMarker({ number, isSelected, colors }: PinMarkerProps) {
  const fontSize = FONT_SIZES_BY_DIGIT_COUNT[String(number).length] ?? MIN_FONT_SIZE;
  return (
    <View style={PIN_SIZE}>
      <View style={!isSelected && styles.unselected}>
        <Svg {...PIN_SIZE}>
          <Path
            d={PIN_PATH}
            fill={isSelected ? colors.selectedPin : colors.pin}
            stroke={colors.pinOutline}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
        <Text
          allowFontScaling={false}
          style={[styles.number, { color: colors.pinLabel, fontSize }]}
        >
          {number}
        </Text>
      </View>
    </View>
  );
});

/** Marks the last GPS fix. */
export function FixMarker({ colors }: { colors: MapColors }) {
  const center = FIX_MARKER_SIZE / 2;
  return (
    <Svg width={FIX_MARKER_SIZE} height={FIX_MARKER_SIZE}>
      <Circle cx={center} cy={center} r={center - 2} fill={colors.fixHalo} />
      <Circle
        cx={center}
        cy={center}
        r={8}
        fill={colors.fix}
        stroke={colors.pinOutline}
        strokeWidth={3}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  unselected: { transformOrigin: 'bottom', transform: [{ scale: UNSELECTED_SCALE }] },
  number: {
    position: 'absolute',
    width: '100%',
    lineHeight: PIN_HEAD_HEIGHT,
    fontFamily: fontFamilies.bold,
    textAlign: 'center',
  },
});
