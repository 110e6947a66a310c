import { convertToRadians } from '@/lib/geo/angles';
import { selectRangeUnit } from '@/lib/geo/formatNavigation';
import { EARTH_RADIUS_METERS } from '@/lib/geo/greatCircle';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { formatNumber } from '@/lib/numbers/formatNumber';
import { METERS_PER_UNIT } from '@/lib/units/units';

import { getWorldSize, type Camera } from './camera';
import { unprojectPoint } from './projection';

const MAX_BAR_WIDTH = 110;
const ROUND_MULTIPLES = [5, 2, 1];

/** The longest round distance that fits the bar at the center of the view, and its width. */
export function calculateScaleBar(camera: Camera, context: FormatContext) {
  const parallelMeters =
    2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(convertToRadians(unprojectPoint(camera).latitude));
  const maxMeters = (parallelMeters / getWorldSize(camera.zoom)) * MAX_BAR_WIDTH;
  const unit = selectRangeUnit(maxMeters, context);
  const maxAmount = maxMeters / METERS_PER_UNIT[unit];
  const magnitude = 10 ** Math.floor(Math.log10(maxAmount));
  const amount = magnitude * (ROUND_MULTIPLES.find((step) => step * magnitude <= maxAmount) ?? 1);
  return {
    label: `${formatNumber(amount, context)} ${unit}`,
    width: Math.round((amount / maxAmount) * MAX_BAR_WIDTH),
  };
}
