import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { watchTheme } from '@/lib/design/watchTheme';
import type { WatchPayload } from '@/lib/watch/protocol';
import { countCompletedItems } from '@/lib/watch/replica';

import { Glyph } from './Glyph';

const SIZE = 32;
const STROKE_WIDTH = 4;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function ListProgressRing({ list }: { list: WatchPayload }) {
  const fraction = countCompletedItems(list) / Math.max(list.items.length, 1);
  const color = watchTheme.tints[list.tint].text;
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={color} strokeOpacity={0.22} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {fraction === 1 && <Glyph name="check" color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
