import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/lib/design/metrics';
import { watchTheme } from '@/lib/design/watchTheme';

export type WatchShape = 'round' | 'square';

const ROW_HEIGHT = 52;

/** On a round screen, the padding lets the first and the last row scroll clear of the curve. */
export const contentStyles = StyleSheet.create({
  round: { gap: spacing.xs, paddingHorizontal: '7%', paddingTop: '11%', paddingBottom: '16%' },
  square: { gap: spacing.xs, padding: spacing.sm, paddingBottom: spacing.lg },
});

export const headerStyles = StyleSheet.create({
  round: { alignItems: 'center', paddingHorizontal: '9%', paddingBottom: spacing.xs },
  square: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});

export const sharedStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: ROW_HEIGHT / 2,
    backgroundColor: watchTheme.colors.mutedFill,
  },
  rowText: { flex: 1 },
  rowTitle: { fontSize: 15, lineHeight: 19 },
  title: { fontSize: 18, lineHeight: 22, textAlign: 'center' },
  centeredText: { textAlign: 'center' },
  status: { paddingHorizontal: '14%', paddingTop: spacing.sm, textAlign: 'center' },
  button: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: 48,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.round,
    backgroundColor: watchTheme.tints.red.fill,
  },
});
