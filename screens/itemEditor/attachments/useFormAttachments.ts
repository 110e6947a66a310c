import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/contexts/StoreContext';
import type { ItemFormValues } from '@/lib/itemForm/itemFormValues';
import { dismissNotice, showNotice } from '@/stores/actions/notices';
import {
  addPendingAttachment,
  clearPendingAttachments,
  readPendingAttachments,
  type EditorAddress,
} from '@/stores/actions/pendingAttachments';
import type { Notice } from '@/stores/appStore';
import { retainMedia } from '@/stores/mediaUsage';

/** The form's `mediaIds`. Removing one leaves its file, which another item may use. */
export function useFormAttachments({ listId, itemId }: EditorAddress) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { getValues, setValue } = useFormContext<ItemFormValues>();
  const mediaIds = useWatch<ItemFormValues, 'mediaIds'>({ name: 'mediaIds' });
  const isMounted = useRef(false);
  const undoNotice = useRef<Notice>(undefined);

  function insertIds(newIds: readonly string[], index = Infinity) {
    const ids = getValues('mediaIds');
    setValue('mediaIds', [...new Set([...ids.slice(0, index), ...newIds, ...ids.slice(index)])]);
  }

  const takePendingAttachments = useEffectEvent(async () => {
    const pendingIds = await readPendingAttachments(store, { listId, itemId });
    if (pendingIds.length === 0 || !isMounted.current) return;
    insertIds(pendingIds);
    await clearPendingAttachments(store, { listId, itemId });
  });

  useEffect(() => retainMedia(store, mediaIds), [store, mediaIds]);
  useEffect(() => {
    isMounted.current = true;
    takePendingAttachments().catch((error: unknown) => {
      console.warn('Reading the pending attachments failed', error);
    });
    return () => {
      isMounted.current = false;
      if (undoNotice.current) dismissNotice(store, undoNotice.current);
    };
  }, [store]);

  async function addAttachment(mediaId: string) {
    if (isMounted.current) {
      insertIds([mediaId]);
    } else {
      await addPendingAttachment(store, { listId, itemId }, mediaId);
      showNotice(store, { message: t('attachments.keptForLater') });
    }
  }

  function removeAttachment(mediaId: string) {
    const index = mediaIds.indexOf(mediaId);
    setValue(
      'mediaIds',
      mediaIds.filter((id) => id !== mediaId),
    );
    undoNotice.current = {
      message: t('attachments.removed'),
      action: { label: t('common.undo'), run: () => insertIds([mediaId], index) },
    };
    showNotice(store, undoNotice.current);
  }

  return { mediaIds, addAttachment, removeAttachment };
}
