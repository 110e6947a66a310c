import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const FADE_HEIGHT = 32;

/** Fades the map out behind the header, so that town names do not run into the title. */
export function HeaderScrim({ headerHeight, color }: { headerHeight: number; color: string }) {
  const gradientId = useId();
  const height = headerHeight + FADE_HEIGHT;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x2={0} y2={1}>
            <Stop offset={1 - (1.5 * FADE_HEIGHT) / height} stopColor={color} stopOpacity={0.92} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
