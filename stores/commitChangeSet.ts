import type { ReportProgress } from '@/lib/async/progress';
import { applyRowChanges, isChangeSetEmpty, type ChangeSet } from '@/lib/changes/changeSet';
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
  const { lists, itemIndexesByListId } = store.getState();
  const reshapedItems = await Promise.all(
    getReshapedListIds(changeSet).map(async (listId) => {
      const index = itemIndexesByListId.get(listId);
      return index?.isComplete ? index.orderedItems : repository.loadItems(listId);
    }),
  );
  const commit = prepareCommit(changeSet, lists, reshapedItems.flat(), getNow().toISOString());

  await repository.commit([commit], reportProgress);
  store.setState((state) => applyCommit(state, commit));
  notifyCommitListeners(store, commit);
}

/**
 * Publishes each change set as soon as it is computed, so that the next one builds on it, and then
 * stores all in one transaction. A failure reverts them. Call it only from a queued task.
 */
export async function commitOptimistically(
  store: AppStore,
  changeComputers: readonly (() => ChangeSet)[],
): Promise<ChangeSet[]> {
  const { repository, getNow } = store.services;
  const previousState = store.getState();
  const changeSets: ChangeSet[] = [];
  const commits: Commit[] = [];
  try {
    for (const computeChanges of changeComputers) {
      const changeSet = computeChanges();
      changeSets.push(changeSet);
      if (isChangeSetEmpty(changeSet)) continue;
      const commit = prepareCommit(changeSet, store.getState().lists, [], getNow().toISOString());
      commits.push(commit);
      store.setState((state) => applyCommit(state, commit));
    }
    if (commits.length > 0) await repository.commit(commits);
  } catch (error) {
    store.setState((state) => revertCommits(state, previousState, commits));
    throw error;
  }
  for (const commit of commits) notifyCommitListeners(store, commit);
  return changeSets;
}

/** The commit is stored by now, so a listener's error must not be reported as a failed save. */
function notifyCommitListeners(store: AppStore, { changeSet }: Commit) {
  for (const listener of store.commitListeners) {
    try {
      listener(changeSet);
    } catch (error) {
      console.warn('A commit listener failed', error);
    }
  }
}

/** Item indexes are updated in place, so those of `previousState` cannot be used again. */
function revertCommits(state: AppState, previousState: AppState, commits: Commit[]): AppState {
  const reversals = commits
    .flatMap(({ changeSet }) => changeSet.items ?? [])
    .map(({ id, before, after }) => ({ id, before: after, after: before }))
    .reverse();
  const itemIndexesByListId = new Map<string, ItemIndex>();
  for (const [listId, index] of state.itemIndexesByListId) {
    itemIndexesByListId.set(listId, updateItemIndex(index, listId, reversals));
  }
  return { ...previousState, notice: state.notice, itemIndexesByListId };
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
