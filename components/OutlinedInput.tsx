import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, spacing } from '@/lib/design/metrics';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';

export interface OutlinedInputProps extends AppTextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** A text field that stands by itself: search, add and dialog fields. */
export function OutlinedInput({
  leading,
  trailing,
  hasError,
  style,
  ...props
}: OutlinedInputProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const regularBorderColor = isFocused ? colors.focus : colors.hairline;
  const borderColor = hasError ? colors.destructiveText : regularBorderColor;

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.card, borderColor, paddingEnd: trailing ? 0 : spacing.lg },
      ]}
    >
      {leading}
      <AppTextInput
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  input: { flex: 1, minHeight: sizes.button - 2, paddingVertical: spacing.md },
});
