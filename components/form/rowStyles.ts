import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/design/metrics';

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, paddingVertical: 10 },
});
