import { StyleSheet, View } from 'react-native';

import { radii } from '@/lib/design/metrics';

const MIN_BAR_HEIGHT = 4;

interface WaveformProps {
  /** One bar for each level from 0 to 1. */
  levels: readonly number[];
  height: number;
  getBarColor(index: number): string;
}

export function Waveform({ levels, height, getBarColor }: WaveformProps) {
  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(MIN_BAR_HEIGHT, level * height),
              backgroundColor: getBarColor(index),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: '1.8%', maxWidth: 5, borderRadius: radii.round },
});
