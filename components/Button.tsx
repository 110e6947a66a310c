import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/lib/design/iconName';
import { radii, sizes, spacing } from '@/lib/design/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'labelOnFill',
  secondary: 'text',
  destructive: 'destructiveText',
  link: 'link',
  quietLink: 'secondaryText',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** The fully rounded shape of a header's Save button. */
  isRound?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, to name what the button acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isRound,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors, tints } = useTheme();
  const surface = {
    primary: { backgroundColor: colors.buttonFill },
    secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
    destructive: { backgroundColor: tints.red.fill },
    link: styles.link,
    quietLink: styles.link,
  }[variant];
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isRound && styles.round, surface, style]}
    >
      {icon && (
        <Icon name={icon} size={20} color={variant === 'secondary' ? 'accentIcon' : labelColor} />
      )}
      <AppText
        variant={variant === 'quietLink' ? 'secondaryStrong' : 'bodyStrong'}
        color={labelColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  link: { paddingHorizontal: spacing.sm },
  round: { minHeight: sizes.touchTarget, borderRadius: radii.round },
  label: { flexShrink: 1, textAlign: 'center' },
});
