import { MAX_INLINE_ATTACHMENT_BYTE_COUNT } from '@/lib/files/limits';

/** Any single attachment fits an app file. */
export const MAX_ATTACHMENT_BYTE_COUNT = MAX_INLINE_ATTACHMENT_BYTE_COUNT;

export const MAX_PICKED_PHOTO_COUNT = 20;
export const MAX_PHOTO_EDGE_PIXELS = 3072;
export const JPEG_QUALITY = 0.85;

/** The longest recording has 14.4 MB at this rate, which leaves room for the container. */
export const RECORDING_BITS_PER_SECOND = 64_000;
export const MAX_RECORDING_MINUTES = 30;
