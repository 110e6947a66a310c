import type { Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { maxFontScales, textStyles, type TextVariant } from '@/lib/design/typography';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

export function AppTextInput({ variant = 'body', style, ...props }: AppTextInputProps) {
  const { colors, tints, scheme } = useTheme();
  // A line height shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = textStyles[variant];
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.focus}
      selectionHandleColor={colors.focus}
      // iOS colours the cursor with it and lightens it for a selection. Android uses it as it is.
      selectionColor={Platform.OS === 'ios' ? colors.focus : tints.teal.fill}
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
