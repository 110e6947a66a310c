import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/lib/design/metrics';

import { FieldErrorText } from './FieldErrorText';
import { rowStyles } from './rowStyles';

interface FormRowProps {
  /** Without a label, the content takes the whole row. */
  label?: string;
  error?: string;
  children: ReactNode;
}

/** A table row with a label column, then its input or value. */
export function FormRow({ label, error, children }: FormRowProps) {
  return (
    <View>
      <View style={rowStyles.row}>
        {label ? (
          <AppText color="secondaryText" style={rowStyles.labelColumn}>
            {label}
          </AppText>
        ) : null}
        {children}
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldErrorText message={error} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
