import type { AppStore } from '../appStore';
import { PENDING_ATTACHMENTS_KEY_PREFIX } from '../mediaUsage';

/** Identifies an Item Editor. That of a new item has no `itemId`. */
export interface EditorAddress {
  listId: string;
  itemId?: string;
}

function getPendingKey({ listId, itemId }: EditorAddress): string {
  return PENDING_ATTACHMENTS_KEY_PREFIX + (itemId ?? listId);
}

export async function readPendingAttachments({ services }: AppStore, editor: EditorAddress) {
  const value = await services.repository.readValue(getPendingKey(editor));
  return (value as { mediaIds: string[] } | undefined)?.mediaIds ?? [];
}

/** Keeps an attachment that arrived after `editor` closed, for the next time that it opens. */
export async function addPendingAttachment(store: AppStore, editor: EditorAddress, id: string) {
  const mediaIds = [...(await readPendingAttachments(store, editor)), id];
  await store.services.repository.writeValue(getPendingKey(editor), { mediaIds });
}

export function clearPendingAttachments({ services }: AppStore, editor: EditorAddress) {
  return services.repository.writeValue(getPendingKey(editor), undefined);
}
