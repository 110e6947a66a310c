import { sizes, spacing } from '@/lib/design/metrics';

/** The FlashList props that the cards, the search results and the list picker share. */
export const cardListProps = {
  keyExtractor: ({ id }: { id: string }) => id,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  // A row that is added or moved above the first one must come into view.
  maintainVisibleContentPosition: { disabled: true },
  contentContainerStyle: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: sizes.addButtonClearance,
  },
} as const;
