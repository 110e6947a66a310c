import type { Instant } from './values';

export const MEDIA_KINDS = ['image', 'pdf', 'audio'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export interface Media {
  id: string;
  kind: MediaKind;
  /** Relative to the media directory, because iOS moves the app container on update. */
  fileName: string;
  /** The name that the user sees, such as "Menu.pdf". */
  displayName: string;
  byteCount: number;
  durationMs?: number;
  /** The loudness of a recording over its duration, from 0 to 1. */
  waveform?: readonly number[];
  createdAt: Instant;
}
