import { model } from 'geomagnetism';

import { clamp } from '@/lib/numbers/clamp';
import type { Coordinate } from '@/lib/model/values';

/** The validity of World Magnetic Model 2025. `model` throws for a date outside it. */
const MODEL_START_TIME = Date.UTC(2025, 0, 1);
const MODEL_END_TIME = Date.UTC(2029, 10, 13);

/**
 * The degrees by which magnetic north lies east of true north. A `date` after the model's end uses
 * its last day, which adds an error of about 0.1° a year.
 */
export function calculateDeclination({ latitude, longitude }: Coordinate, date: Date): number {
  const modelDate = new Date(clamp(date.getTime(), MODEL_START_TIME, MODEL_END_TIME));
  return model(modelDate).point([latitude, longitude]).decl;
}
