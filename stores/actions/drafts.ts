import { DRAFT_KEY_PREFIX, getDraftOwnerId } from '@/lib/drafts/draftKey';

import type { AppStore } from '../appStore';
import { PENDING_ATTACHMENTS_KEY_PREFIX } from '../mediaUsage';

/**
 * Removes the drafts and pending attachments of lists and items that no longer exist. A deletion
 * does not call it, so that Undo also brings back the draft.
 */
export function removeOrphanedDrafts(store: AppStore): Promise<void> {
  const { repository } = store.services;

  async function isStored(ownerId: string): Promise<boolean> {
    if (store.getState().lists.has(ownerId)) return true;
    return (await repository.loadItemsById([ownerId])).length > 0;
  }

  async function removeOrphans(prefix: string, getOwnerId: (key: string) => string | undefined) {
    for (const key of (await repository.readValues(prefix)).keys()) {
      const ownerId = getOwnerId(key);
      if (ownerId && !(await isStored(ownerId))) await repository.writeValue(key, undefined);
    }
  }

  return store
    .enqueue(async () => {
      await removeOrphans(DRAFT_KEY_PREFIX, getDraftOwnerId);
      await removeOrphans(PENDING_ATTACHMENTS_KEY_PREFIX, (key) =>
        key.slice(PENDING_ATTACHMENTS_KEY_PREFIX.length),
      );
    })
    .catch((error: unknown) => console.warn('Removing the orphaned drafts failed', error));
}
