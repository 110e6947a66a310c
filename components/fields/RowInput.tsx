import { Keyboard, StyleSheet } from 'react-native';

import { AppTextInput, type AppTextInputProps } from '@/components/AppTextInput';

interface RowInputProps extends AppTextInputProps {
  /** `single` scrolls sideways, `wrapped` grows, and `multiple` also takes Return as a line break. */
  lines?: 'single' | 'wrapped' | 'multiple';
  /** Called on Return. Without it, Return closes the keyboard. */
  onNext?(): void;
}

/** The text input of a table row. */
export function RowInput({ lines = 'single', onNext, style, ...props }: RowInputProps) {
  const returnKeyProps: AppTextInputProps = {
    returnKeyType: onNext ? 'next' : 'done',
    submitBehavior: 'submit',
    // Ignored where `submitBehavior` is supported. Elsewhere it makes a wrapped input submit.
    blurOnSubmit: lines === 'wrapped',
    onSubmitEditing: () => (onNext ? onNext() : Keyboard.dismiss()),
  };
  return (
    <AppTextInput
      multiline={lines !== 'single'}
      scrollEnabled={lines === 'single' ? undefined : false}
      {...(lines === 'multiple' ? undefined : returnKeyProps)}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  // iOS gives a multiline input a top padding that `paddingVertical` does not override.
  input: { flex: 1, paddingTop: 15, paddingBottom: 15 },
});
