import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { maxFontScales, textStyles, type TextVariant } from '@/lib/design/typography';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

export function AppTextInput({ variant = 'body', style, ...props }: AppTextInputProps) {
  const { colors, scheme } = useTheme();
  // A line height shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = textStyles[variant];
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.focus}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...props}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
