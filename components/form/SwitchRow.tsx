import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { radii } from '@/lib/design/metrics';

import { rowStyles } from './rowStyles';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ label, detail, value, onChange, disabled }: SwitchRowProps) {
  const { colors, shadows } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <View style={rowStyles.text}>
        <AppText>{label}</AppText>
        {detail ? (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, { backgroundColor: value ? colors.focus : colors.hairline }]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: colors.switchThumb,
              boxShadow: shadows.card,
              transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: 140,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.round },
  thumb: { width: 22, height: 22, borderRadius: radii.round },
});
