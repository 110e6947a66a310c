import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { AppText } from '@/components/AppText';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import { spacing } from '@/lib/design/metrics';

import { FieldErrorText } from './FieldErrorText';
import { rowStyles } from './rowStyles';

const LABEL_COLUMN_WIDTH = 100;

interface FormRowProps {
  /** Without a label, the content takes the whole row. */
  label?: string;
  error?: string;
  children: ReactNode;
}

/** A table row with a label, then its input or value: beside it or, without room, below it. */
export function FormRow({ label, error, children }: FormRowProps) {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const isStacked = isLargeText || (isNarrow && label !== undefined);
  const labelStyle = isStacked
    ? styles.stackedLabel
    : [styles.columnLabel, { width: LABEL_COLUMN_WIDTH * fontScale }];
  return (
    <View>
      <View style={[rowStyles.row, isStacked && styles.stackedRow]}>
        {label ? (
          <AppText
            variant={isStacked ? 'secondary' : 'body'}
            color="secondaryText"
            style={labelStyle}
          >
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
  columnLabel: { paddingVertical: spacing.sm },
  stackedRow: { flexWrap: 'wrap' },
  stackedLabel: { width: '100%', paddingTop: spacing.md, marginBottom: -spacing.md },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
