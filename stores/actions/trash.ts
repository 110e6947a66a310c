import { deleteRow, type ChangeSet } from '@/lib/changes/changeSet';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { TrashSummary } from '@/lib/model/trashEntry';
import { restoreFromTrash } from '@/lib/trash/restoreFromTrash';
import { isExpired } from '@/lib/trash/retention';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { getFormatContext } from '../getFormatContext';
import { runOperation, undoChangeSet, type Operation } from '../runOperation';
import { removeOrphanedDrafts } from './drafts';

function createRestoreOperation(store: AppStore, { id, sourceList }: TrashSummary): Operation {
  return {
    listIds: sourceList ? [sourceList.id] : [],
    async computeChanges(context) {
      const entry = await store.services.repository.loadTrashEntry(id);
      return entry ? restoreFromTrash(context, entry, getFormatContext(store)) : {};
    },
  };
}

export function restoreTrashEntry(store: AppStore, summary: TrashSummary) {
  const { name, sourceList } = summary;
  return runOperation(store, {
    ...createRestoreOperation(store, summary),
    undoMessage: ({ lists }) =>
      sourceList
        ? t('trash.restoredTo', { name: lists?.[0]?.after?.name ?? sourceList.name })
        : t('trash.restored', { name }),
  });
}

/** Restores outline rows from the trash, since inverting would interleave them with newer rows. */
export function undoItemDeletion(store: AppStore, changeSet: ChangeSet) {
  const entry = changeSet.trashEntries?.[0]?.after;
  return entry?.sourceList && listTypes[entry.sourceList.type].hasLevels
    ? runOperation(store, createRestoreOperation(store, entry))
    : undoChangeSet(store, changeSet);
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
