import { useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 10;
/** A swipe from the left edge belongs to the back gesture of iOS, which a row would take. */
const HIT_SLOP = { left: -20 };
/** A released row counts as being where its velocity would take it in this time. */
const PROJECTION_SECONDS = 0.05;
const SPRING_CONFIG = { duration: 200, dampingRatio: 1, overshootClamping: true };

type Side = 'left' | 'right';

function settleRow(
  offset: SharedValue<number>,
  targetOffset: number,
  setUncoveredSide: (side: undefined) => void,
): void {
  'worklet';
  offset.set(
    withSpring(targetOffset, SPRING_CONFIG, (isFinished) => {
      if (isFinished && targetOffset === 0) scheduleOnRN(setUncoveredSide, undefined);
    }),
  );
}

/**
 * Lets a row be dragged by up to `panelWidth` to either side. The library's Swipeable takes three
 * times the animated styles and twice the gestures, and every row of a list has to mount them.
 */
export function useRowSwipe(subjectId: string, panelWidth: number) {
  const offset = useSharedValue(0);
  const [uncoveredSide, setUncoveredSide] = useState<Side>();

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .hitSlop(HIT_SLOP)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onChange(({ changeX }) => {
          const nextOffset = clamp(offset.get() + changeX, -panelWidth, panelWidth);
          if (Math.sign(nextOffset) !== Math.sign(offset.get())) {
            scheduleOnRN(setUncoveredSide, nextOffset > 0 ? 'left' : 'right');
          }
          offset.set(nextOffset);
        })
        .onEnd(({ velocityX }) => {
          const direction = Math.sign(offset.get());
          const distance = direction * (offset.get() + velocityX * PROJECTION_SECONDS);
          settleRow(
            offset,
            distance > panelWidth / 2 ? direction * panelWidth : 0,
            setUncoveredSide,
          );
        }),
    [offset, panelWidth],
  );
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const close = () => settleRow(offset, 0, setUncoveredSide);
  const reset = useEffectEvent(() => {
    if (!uncoveredSide) return;
    offset.set(0);
    close();
  });
  // A recycled row must not stay open for its next subject.
  useLayoutEffect(() => reset(), [subjectId]);

  return { gesture, rowStyle, uncoveredSide, close };
}
