import { spacing } from '@/lib/design/metrics';

export const MARKER_TARGET_SIZE = 48;
export const MARKER_SIZE = 24;
/** The empty part of the marker's target, which overlaps the gutter. */
export const MARKER_INSET = (MARKER_TARGET_SIZE - MARKER_SIZE) / 2;
/** From the gutter to the text of a row that has a marker. */
export const TEXT_INDENT = MARKER_SIZE + spacing.md;
