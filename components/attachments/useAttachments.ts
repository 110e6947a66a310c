import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/contexts/StoreContext';
import type { Media } from '@/lib/model/media';

export interface Attachment {
  id: string;
  /** Tells attachments of the same name apart, for screen readers. */
  label: string;
  /** Undefined if the row or the file is missing. */
  media?: Media;
}

export function useAttachments(mediaIds: readonly string[]): Attachment[] {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const mediaById = useAppState((state) => state.media);
  const [missingIds, setMissingIds] = useState<readonly string[]>([]);

  useEffect(() => {
    async function findMissingIds() {
      const rows = mediaIds.flatMap((id) => mediaById.get(id) ?? []);
      const files = await Promise.all(
        rows.map(({ fileName }) => fileStore.getFileInfo('media', fileName)),
      );
      const ids = rows.filter((_, index) => !files[index]).map(({ id }) => id);
      if (ids.length > 0) setMissingIds(ids);
    }
    findMissingIds().catch((error: unknown) => console.warn('Checking media files failed', error));
  }, [fileStore, mediaById, mediaIds]);

  const getName = (id: string) => mediaById.get(id)?.displayName ?? t('attachments.missing');
  return mediaIds.map((id) => {
    const name = getName(id);
    const sameNameIds = mediaIds.filter((otherId) => getName(otherId) === name);
    const count = sameNameIds.length;
    const position = sameNameIds.indexOf(id) + 1;
    return {
      id,
      label: count > 1 ? t('attachments.numberedName', { name, position, count }) : name,
      media: missingIds.includes(id) ? undefined : mediaById.get(id),
    };
  });
}
