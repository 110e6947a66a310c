import { createContext, use, useLayoutEffect, useRef, type Ref } from 'react';
import { Animated, Easing, type View, type ViewProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

import { useCellLayoutHandler, VirtualList, type VirtualListProps } from './VirtualList';

const SLIDE_ANIMATION = {
  toValue: 0,
  duration: 220,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: true,
};

/** Long enough for FlashList to measure a resized row and move those below it. */
const RESIZE_LAYOUT_TIMEOUT_MS = 250;

let resizeDeadlineMs = 0;

/** Call before a row changes its height. Otherwise such a move is a correction and does not slide. */
export function slideRowsAfterResize(): void {
  resizeDeadlineMs = performance.now() + RESIZE_LAYOUT_TIMEOUT_MS;
}

const RowsContext = createContext<readonly { id: string }[]>([]);

interface SlidingListProps<Row> extends VirtualListProps<Row> {
  data: readonly Row[];
}

/** A list whose rows slide when their index changes, as when one moves or a section folds. */
export function SlidingList<Row extends { id: string }>(props: SlidingListProps<Row>) {
  const isMotionReduced = useReducedMotion();
  return (
    <RowsContext value={props.data}>
      <VirtualList
        {...props}
        keyExtractor={getRowId}
        CellRendererComponent={isMotionReduced ? undefined : SlidingCell}
      />
    </RowsContext>
  );
}

function getRowId({ id }: { id: string }): string {
  return id;
}

interface SlidingCellProps extends ViewProps {
  index: number;
  style: ViewStyle & { top: number };
  ref: Ref<View>;
}

/** A layout transition would also animate a cell that is recycled for another row. */
function SlidingCell({ index, style, onLayout, ...props }: SlidingCellProps) {
  const rowId = use(RowsContext)[index]?.id;
  const handleLayout = useCellLayoutHandler(onLayout);
  const { top } = style;
  const offset = useAnimatedNumber(0);
  const previous = useRef({ rowId, index, top });

  useLayoutEffect(() => {
    const before = previous.current;
    previous.current = { rowId, index, top };
    if (before.rowId !== rowId) {
      offset.setValue(0);
    } else if (before.index !== index || performance.now() < resizeDeadlineMs) {
      offset.setValue(before.top - top);
      Animated.timing(offset, SLIDE_ANIMATION).start();
    }
  }, [rowId, index, top, offset]);

  return (
    <Animated.View
      {...props}
      onLayout={handleLayout}
      style={[style, { transform: [{ translateY: offset }] }]}
    />
  );
}
