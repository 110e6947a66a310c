import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/design/metrics';

export const fieldRowStyles = StyleSheet.create({
  /** Aligns the glyph of an icon button with the row's end padding. */
  endButton: { marginEnd: -spacing.md },
  value: { flex: 1, minWidth: 0, paddingVertical: 15 },
});
