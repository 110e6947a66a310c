import type { Coordinate } from '@/lib/model/values';

import { getWorldSize, locateInView, type Camera, type Size } from './camera';
import type { Point } from './projection';

export interface Pin {
  id: string;
  number: number;
  /** What a screen reader says. */
  label: string;
  coordinate: Coordinate;
  /** `coordinate` in world units. */
  point: Point;
}

/** In points. The tip of a pin is the middle of its bottom edge. */
export const PIN_SIZE: Size = { width: 44, height: 52 };
/** Closer pins would hide each other's numbers. */
const MIN_PIN_SPACING = 30;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

/**
 * The pins that do not overlap at `zoom`, with the selected one last so that it is drawn on top.
 * The result does not depend on the center, so panning never changes which pins show.
 */
export function selectSpacedPins(
  pins: readonly Pin[],
  selectedPinId: string | undefined,
  zoom: number,
): Pin[] {
  const cellsPerWorld = getWorldSize(zoom) / MIN_PIN_SPACING;
  const occupiedCells = new Map<string, Point>();

  function claimCell({ point }: Pin): boolean {
    const x = point.x * cellsPerWorld;
    const y = point.y * cellsPerWorld;
    const getCellKey = (column: number, row: number) =>
      `${Math.floor(x) + column} ${Math.floor(y) + row}`;
    const hasOverlap = NEIGHBOR_OFFSETS.some((column) =>
      NEIGHBOR_OFFSETS.some((row) => {
        const other = occupiedCells.get(getCellKey(column, row));
        return other !== undefined && Math.abs(other.x - x) < 1 && Math.abs(other.y - y) < 1;
      }),
    );
    if (!hasOverlap) occupiedCells.set(getCellKey(0, 0), { x, y });
    return !hasOverlap;
  }

  const selectedPins = pins.filter((pin) => pin.id === selectedPinId && claimCell(pin));
  return [...pins.filter(claimCell), ...selectedPins];
}

/** The topmost of `pins` that covers `touch`. */
export function findPinAt(
  pins: readonly Pin[],
  touch: Point,
  camera: Camera,
  size: Size,
): Pin | undefined {
  return pins.findLast(({ point }) => {
    const tip = locateInView(point, camera, size);
    const heightAboveTip = tip.y - touch.y;
    return (
      Math.abs(touch.x - tip.x) <= PIN_SIZE.width / 2 &&
      heightAboveTip >= 0 &&
      heightAboveTip <= PIN_SIZE.height
    );
  });
}
