import { useNavigation } from 'expo-router';
import { createContext, memo, use, useLayoutEffect, useMemo, useRef, type Ref } from 'react';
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

interface SlideControl {
  /** Call before a row changes its height. Otherwise such a move is a correction and does not slide. */
  slideAfterResize(): void;
  shouldSlide(hasIndexChanged: boolean): boolean;
}

const SlideControlContext = createContext<SlideControl | undefined>(undefined);
const RowsContext = createContext<readonly { id: string }[]>([]);

/** Undefined outside a `SlidingList`. */
export function useSlideControl(): SlideControl | undefined {
  return use(SlideControlContext);
}

interface SlidingListProps<Row> extends VirtualListProps<Row> {
  data: readonly Row[];
}

/** A list whose rows slide when their index changes, as when one moves or a section folds. */
export function SlidingList<Row extends { id: string }>(props: SlidingListProps<Row>) {
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigation();
  const resizeDeadlineMs = useRef(0);
  const slideControl = useMemo<SlideControl>(
    () => ({
      slideAfterResize() {
        resizeDeadlineMs.current = performance.now() + RESIZE_LAYOUT_TIMEOUT_MS;
      },
      // Nobody sees the rows of a covered screen slide.
      shouldSlide: (hasIndexChanged) =>
        (hasIndexChanged || performance.now() < resizeDeadlineMs.current) && navigation.isFocused(),
    }),
    [navigation],
  );

  return (
    <SlideControlContext value={slideControl}>
      <RowsContext value={props.data}>
        <VirtualList
          {...props}
          keyExtractor={getRowId}
          CellRendererComponent={isMotionReduced ? undefined : Cell}
        />
      </RowsContext>
    </SlideControlContext>
  );
}

function getRowId({ id }: { id: string }): string {
  return id;
}

interface CellProps extends ViewProps {
  index: number;
  style: ViewStyle & { top: number };
  ref: Ref<View>;
}

/** Reads the rows for `SlidingCell`, so that a change to another row does not render that. */
function Cell(props: CellProps) {
  return <SlidingCell {...props} rowId={use(RowsContext)[props.index]?.id} />;
}

/** A layout transition would also animate a cell that is recycled for another row. */
const SlidingCell = memo(function SlidingCell({
  rowId,
  index,
  style,
  onLayout,
  ...props
}: CellProps & { rowId: string | undefined }) {
  const slideControl = useSlideControl();
  const handleLayout = useCellLayoutHandler(onLayout);
  const { top } = style;
  const offset = useAnimatedNumber(0);
  const previous = useRef({ rowId, index, top });

  useLayoutEffect(() => {
    const before = previous.current;
    previous.current = { rowId, index, top };
    if (before.rowId !== rowId) {
      offset.setValue(0);
    } else if (before.top !== top && slideControl?.shouldSlide(before.index !== index)) {
      offset.setValue(before.top - top);
      Animated.timing(offset, SLIDE_ANIMATION).start();
    }
  }, [rowId, index, top, offset, slideControl]);

  return (
    <Animated.View
      {...props}
      onLayout={handleLayout}
      style={[style, { transform: [{ translateY: offset }] }]}
    />
  );
});
