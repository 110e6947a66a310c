import { Text, type TextProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorRole, TintName } from '@/lib/design/theme';
import { maxFontScales, textStyles, type TextVariant } from '@/lib/design/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Uses the tint's text colour instead of `color`. */
  tint?: TintName;
}

export function AppText({ variant = 'body', color = 'text', tint, style, ...props }: AppTextProps) {
  const { colors, tints } = useTheme();
  const textColor = tint ? tints[tint].text : colors[color];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...props}
      style={[textStyles[variant], { color: textColor }, style]}
    />
  );
}
