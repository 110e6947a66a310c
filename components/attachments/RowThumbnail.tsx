import type { ReactNode } from 'react';

import { useAppState } from '@/contexts/StoreContext';

import { MediaThumbnail } from './MediaThumbnail';

interface RowThumbnailProps {
  mediaIds: readonly string[];
  size: number;
  /** Shown if none of `mediaIds` is a photo. */
  fallback?: ReactNode;
}

/** The first photo of an item. It subscribes to the store, so mount it only for attachments. */
export function RowThumbnail({ mediaIds, size, fallback }: RowThumbnailProps) {
  const photo = useAppState(({ media }) =>
    mediaIds.map((id) => media.get(id)).find((row) => row?.kind === 'image'),
  );
  return photo ? <MediaThumbnail media={photo} style={{ width: size, height: size }} /> : fallback;
}
