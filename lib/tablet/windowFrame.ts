import type { Point, Size } from '@/lib/geometry/geometry';

import { COLUMN_WIDTH } from './splitLayout';

export type DockSide = 'left' | 'right';

/** A docked window follows its side when the app is resized. */
export type WindowPosition = DockSide | Point;

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The range of a window's top left corner. */
export interface PositionLimits {
  min: Point;
  max: Point;
}

export interface WindowFrame extends Point, Size {
  limits: PositionLimits;
}

const MARGIN = 8;
const WIDTH = COLUMN_WIDTH - 2 * MARGIN;
const MAX_HEIGHT = 680;

export function clampPoint({ x, y }: Point, { min, max }: PositionLimits): Point {
  'worklet';
  return { x: Math.min(Math.max(x, min.x), max.x), y: Math.min(Math.max(y, min.y), max.y) };
}

/** Keeps the whole window inside `insets`, whose `bottom` includes the keyboard. */
export function getWindowFrame(
  position: WindowPosition,
  appSize: Size,
  insets: Insets,
): WindowFrame {
  const min = { x: insets.left + MARGIN, y: insets.top + MARGIN };
  const bottomEdge = appSize.height - insets.bottom - MARGIN;
  const height = Math.min(MAX_HEIGHT, bottomEdge - min.y);
  const max = { x: appSize.width - insets.right - MARGIN - WIDTH, y: bottomEdge - height };
  const limits = { min, max };

  const dockedPoints = { left: min, right: { x: max.x, y: min.y } };
  const point = typeof position === 'string' ? dockedPoints[position] : position;
  return { ...clampPoint(point, limits), width: WIDTH, height, limits };
}
