import type { IconName } from '@/lib/design/iconName';
import type { TintName } from '@/lib/design/theme';
import { formatByteCount } from '@/lib/files/formatByteCount';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { Media, MediaKind } from '@/lib/model/media';

export const MEDIA_APPEARANCES = {
  image: { icon: 'image-outline', tint: 'blue' },
  pdf: { icon: 'file-document-outline', tint: 'red' },
  audio: { icon: 'waveform', tint: 'teal' },
  missing: { icon: 'file-question-outline', tint: 'yellow' },
} as const satisfies Record<MediaKind | 'missing', { icon: IconName; tint: TintName }>;

/** Formats 62,000 as "1:02". */
export function formatPlaybackTime(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The size of the file, after the duration of a recording. */
export function formatMediaSize({ byteCount, durationMs }: Media, context: FormatContext): string {
  const size = formatByteCount(byteCount, context);
  return durationMs === undefined ? size : `${formatPlaybackTime(durationMs)} · ${size}`;
}
