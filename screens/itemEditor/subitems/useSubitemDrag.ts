import { useRef, useState } from 'react';
import type { Animated } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { getDropIndex } from '@/lib/itemForm/dropIndex';

interface DragState {
  index: number;
  dropIndex: number;
  rowHeight: number;
}

export interface SubitemDrag {
  draggedIndex?: number;
  /** The vertical offset of a row: the finger's for the dragged one, and the gap's for the rest. */
  getOffset(index: number): Animated.Value | number;
  setRowHeight(id: string, height: number): void;
  start(index: number): void;
  update(index: number, offset: number): void;
  drop(index: number, offset: number): void;
  reset(): void;
}

/**
 * Reorders rows that sit in the editor's own scroll view, where a virtualized reorderable list
 * cannot be nested.
 */
export function useSubitemDrag(
  ids: readonly string[],
  onMove: (index: number, targetIndex: number) => void,
): SubitemDrag {
  const { haptics } = useServices();
  const heightsById = useRef(new Map<string, number>());
  const fingerOffset = useAnimatedNumber(0);
  const [state, setState] = useState<DragState>();
  const getHeights = () => ids.map((id) => heightsById.current.get(id) ?? 0);

  return {
    draggedIndex: state?.index,
    getOffset(index) {
      if (!state) return 0;
      if (index === state.index) return fingerOffset;
      if (index > state.index && index <= state.dropIndex) return -state.rowHeight;
      if (index < state.index && index >= state.dropIndex) return state.rowHeight;
      return 0;
    },
    setRowHeight: (id, height) => void heightsById.current.set(id, height),
    start(index) {
      haptics.play('drag');
      fingerOffset.setValue(0);
      setState({ index, dropIndex: index, rowHeight: getHeights()[index] ?? 0 });
    },
    update(index, offset) {
      fingerOffset.setValue(offset);
      const dropIndex = getDropIndex(getHeights(), index, offset);
      if (state && dropIndex !== state.dropIndex) setState({ ...state, dropIndex });
    },
    drop(index, offset) {
      const dropIndex = getDropIndex(getHeights(), index, offset);
      if (dropIndex !== index) onMove(index, dropIndex);
    },
    reset: () => setState(undefined),
  };
}
