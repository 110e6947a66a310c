import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ListsTabRow } from '@/lib/lists/listsTabRows';

/** Scrolls a tablet's sidebar to a list that was opened from elsewhere. Returns the list's props. */
export function useSelectedCardReveal(rows: readonly ListsTabRow[], selectedListId?: string) {
  const ref = useRef<FlashListRef<ListsTabRow>>(null);
  const [hasLoaded, setHasLoaded] = useState(false);

  const revealCard = useEffectEvent((listId: string) => {
    const index = rows.findIndex(({ id }) => id === listId);
    if (!ref.current || index < 0) return;
    const { startIndex, endIndex } = ref.current.computeVisibleIndices();
    if (index >= startIndex && index <= endIndex) return;
    void ref.current.scrollToIndex({ index, viewPosition: 0.5 });
  });

  useEffect(() => {
    if (hasLoaded && selectedListId) revealCard(selectedListId);
  }, [hasLoaded, selectedListId]);

  return { ref, onLoad: () => setHasLoaded(true) };
}
