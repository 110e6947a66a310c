import type { ReportProgress } from '@/lib/async/progress';
import { applyRowChanges, isChangeSetEmpty, type ChangeSet } from '@/lib/changes/changeSet';
import { isTickChange } from '@/lib/changes/itemChanges';
import { getReshapedListIds, prepareCommit, type Commit } from '@/lib/changes/prepareCommit';
import { updateItemIndex, type ItemIndex } from '@/lib/items/itemIndex';
import { addTotals, EMPTY_TOTALS } from '@/lib/totals/totals';

import type { AppState, AppStore } from './appStore';

/** Stores `changeSet` in one transaction and publishes it. Call it only from a queued task. */
export async function commitChangeSet(
  store: AppStore,
  changeSet: ChangeSet,
  reportProgress?: ReportProgress,
): Promise<void> {
  const { repository, getNow } = store.services;
  const reshapedItems = await Promise.all(
    getReshapedListIds(changeSet).map((listId) => repository.loadItems(listId)),
  );
  const { lists } = store.getState();
  const commit = prepareCommit(changeSet, lists, reshapedItems.flat(), getNow().toISOString());

  const storing = repository.commit(commit, reportProgress);
  if (isSingleTickOrInsertion(changeSet)) {
    await publishWhileStoring(store, commit, storing);
  } else {
    await storing;
    store.setState((state) => applyCommit(state, commit));
  }
  for (const listener of store.commitListeners) listener(commit.changeSet);
}

function isSingleTickOrInsertion({ items = [], ...otherChanges }: ChangeSet): boolean {
  const [change] = items;
  if (!change || items.length > 1 || !isChangeSetEmpty(otherChanges)) return false;
  return !change.before || isTickChange(change);
}

/** Publishes a change to items without waiting for the disk, and reverts it if `storing` fails. */
async function publishWhileStoring(store: AppStore, commit: Commit, storing: Promise<void>) {
  const { totalsByListId, updatedAtByListId } = store.getState();
  store.setState((state) => applyCommit(state, commit));
  try {
    await storing;
  } catch (error) {
    const items = commit.changeSet.items?.map(({ id, before, after }) => ({
      id,
      before: after,
      after: before,
    }));
    const { itemIndexesByListId } = applyCommit(store.getState(), {
      ...commit,
      changeSet: { items },
    });
    store.setState({ itemIndexesByListId, totalsByListId, updatedAtByListId });
    throw error;
  }
}

function applyCommit(state: AppState, commit: Commit): Omit<AppState, 'status'> {
  const { changeSet } = commit;
  const lists = applyRowChanges(state.lists, changeSet.lists);

  const totalsByListId = new Map(state.totalsByListId);
  const updatedAtByListId = new Map(state.updatedAtByListId);
  for (const [listId, delta] of commit.totalsDeltasByListId) {
    totalsByListId.set(listId, addTotals(totalsByListId.get(listId) ?? EMPTY_TOTALS, delta));
    updatedAtByListId.set(listId, commit.committedAt);
  }
  for (const { id, after } of changeSet.lists ?? []) {
    if (after) continue;
    totalsByListId.delete(id);
    updatedAtByListId.delete(id);
  }

  const itemIndexesByListId = new Map<string, ItemIndex>();
  for (const [listId, index] of state.itemIndexesByListId) {
    if (!lists.has(listId)) continue;
    itemIndexesByListId.set(listId, updateItemIndex(index, listId, changeSet.items ?? []));
  }

  return {
    settings: changeSet.settings?.[0]?.after ?? state.settings,
    bundles: applyRowChanges(state.bundles, changeSet.bundles),
    sections: applyRowChanges(state.sections, changeSet.sections),
    media: applyRowChanges(state.media, changeSet.media),
    lists,
    totalsByListId,
    updatedAtByListId,
    itemIndexesByListId,
  };
}
