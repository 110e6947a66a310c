import { create } from 'zustand';

// Outside the row, because a recycled row would lose or pass on its own state.
const useExpandedItemIds = create<Record<string, boolean | undefined>>(() => ({}));

export function useRowExpansion(itemId: string) {
  const isExpanded = useExpandedItemIds((state) => state[itemId] === true);
  return {
    isExpanded,
    toggleExpansion: () => useExpandedItemIds.setState({ [itemId]: !isExpanded }),
  };
}
