import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/lib/geometry/geometry';
import { clampPoint, type PositionLimits } from '@/lib/tablet/windowFrame';

/** A shorter movement is a tap on one of the title bar's buttons. */
const MIN_DRAG_DISTANCE = 6;

/** Moves a window from `origin` on the UI thread. Without `limits` the window cannot be dragged. */
export function useWindowDrag(
  { x, y }: Point,
  limits: PositionLimits | undefined,
  onDrop: (point: Point) => void,
) {
  const point = useSharedValue({ x, y });
  useEffect(() => point.set({ x, y }), [point, x, y]);

  const gesture = Gesture.Pan()
    .enabled(limits !== undefined)
    .minDistance(MIN_DRAG_DISTANCE)
    .onUpdate(({ translationX, translationY }) => {
      if (limits) point.set(clampPoint({ x: x + translationX, y: y + translationY }, limits));
    })
    .onEnd(() => scheduleOnRN(onDrop, point.get()));

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: point.get().x }, { translateY: point.get().y }],
  }));

  return { gesture, positionStyle };
}
