import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/lib/design/iconName';
import { radii, sizes } from '@/lib/design/metrics';
import type { ColorRole } from '@/lib/design/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** The round, filled button of a header. */
  isRaised?: boolean;
  color?: ColorRole;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, isRaised, color, disabled }: IconButtonProps) {
  const { colors, shadows } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isRaised && { backgroundColor: colors.card, boxShadow: shadows.card }]}
    >
      <Icon name={icon} size={22} color={color ?? (isRaised ? 'accentIcon' : 'secondaryText')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
