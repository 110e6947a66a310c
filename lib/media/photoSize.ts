import type { Size } from '@/lib/geometry/geometry';

import { MAX_PHOTO_EDGE_PIXELS } from './limits';

/** Scales a size down to `MAX_PHOTO_EDGE_PIXELS`, and never up. */
export function fitPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  const scaleEdge = (pixelCount: number) => Math.max(1, Math.round(pixelCount * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
