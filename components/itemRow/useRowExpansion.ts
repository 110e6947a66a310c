import { create } from 'zustand';

import { useSlideControl } from '../SlidingList';

// Outside the row, because a recycled row would lose or pass on its own state.
const useExpandedItemIds = create<Record<string, boolean | undefined>>(() => ({}));

export function useRowExpansion(itemId: string) {
  const isExpanded = useExpandedItemIds((state) => state[itemId] === true);
  const slideControl = useSlideControl();
  return {
    isExpanded,
    toggleExpansion() {
      slideControl?.slideAfterResize();
      useExpandedItemIds.setState({ [itemId]: !isExpanded });
    },
  };
}
