import { deleteRow } from '@/lib/changes/changeSet';
import type { TrashSummary } from '@/lib/model/trashEntry';
import { restoreFromTrash } from '@/lib/trash/restoreFromTrash';
import { isExpired } from '@/lib/trash/retention';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { getFormatContext } from '../getFormatContext';
import { runOperation } from '../runOperation';
import { removeOrphanedDrafts } from './drafts';

export function restoreTrashEntry(store: AppStore, { id, name, sourceList }: TrashSummary) {
  return runOperation(store, {
    listIds: sourceList ? [sourceList.id] : [],
    async computeChanges(context) {
      const entry = await store.services.repository.loadTrashEntry(id);
      return entry ? restoreFromTrash(context, entry, getFormatContext(store)) : {};
    },
    undoMessage: ({ lists }) =>
      sourceList
        ? t('trash.restoredTo', { name: lists?.[0]?.after?.name ?? sourceList.name })
        : t('trash.restored', { name }),
  });
}

/** Deletes the entries for good, one at a time, so that only one is in memory. */
export async function eraseTrashEntries(store: AppStore, summaries: readonly TrashSummary[]) {
  for (const { id } of summaries) {
    const changeSet = await runOperation(store, {
      async computeChanges() {
        const entry = await store.services.repository.loadTrashEntry(id);
        return entry ? { trashEntries: [deleteRow(entry)] } : {};
      },
    });
    if (!changeSet) return;
  }
  await removeOrphanedDrafts(store);
}

export async function eraseExpiredTrashEntries(store: AppStore) {
  const { repository, getNow } = store.services;
  const summaries = await repository.loadTrashSummaries();
  await eraseTrashEntries(
    store,
    summaries.filter((summary) => isExpired(summary, getNow())),
  );
}
