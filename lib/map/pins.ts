import type { Point, Size } from '@/lib/geometry/geometry';
import type { Coordinate } from '@/lib/model/values';

import { getWorldSize, locateInView, type Camera } from './camera';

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
 * The pins that do not overlap at `zoom`, in their own order. The selected one is always kept.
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

  const selectedPin = pins.find(({ id }) => id === selectedPinId);
  if (selectedPin) claimCell(selectedPin);
  return pins.filter((pin) => pin === selectedPin || claimCell(pin));
}

/** Of the `pins` that cover `touch`, the one whose center is nearest to it. */
export function findPinAt(
  pins: readonly Pin[],
  touch: Point,
  camera: Camera,
  size: Size,
): Pin | undefined {
  let nearest: { pin: Pin; distance: number } | undefined;
  for (const pin of pins) {
    const tip = locateInView(pin.point, camera, size);
    const offsetX = Math.abs(touch.x - tip.x);
    const offsetY = Math.abs(touch.y - (tip.y - PIN_SIZE.height / 2));
    if (offsetX > PIN_SIZE.width / 2 || offsetY > PIN_SIZE.height / 2) continue;
    const distance = Math.hypot(offsetX, offsetY);
    if (!nearest || distance < nearest.distance) nearest = { pin, distance };
  }
  return nearest?.pin;
}
