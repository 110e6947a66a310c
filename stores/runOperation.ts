import { CancelledError, type ReportProgress } from '@/lib/async/progress';
import { isChangeSetEmpty, type ChangeSet } from '@/lib/changes/changeSet';
import { invertChangeSet } from '@/lib/changes/invertChangeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import { createItemIndex } from '@/lib/items/itemIndex';
import { t } from '@/locales/i18n';

import { showError, showNotice } from './actions/notices';
import type { AppStore, OptimisticOperation, UndoMessage } from './appStore';
import { commitChangeSet, commitOptimistically } from './commitChangeSet';
import { findCurrentRows } from './findCurrentRows';
import { ensureItemsLoaded } from './itemLoading';

export interface Operation {
  /** The lists whose items `computeChanges` reads through `getItemIndex`. */
  listIds?: readonly string[];
  /** Runs inside the queue, so it sees every earlier operation. It must not run another one. */
  computeChanges(context: OperationContext): ChangeSet | Promise<ChangeSet>;
  undoMessage?: UndoMessage;
  /** What Undo runs in place of `undoChangeSet`. */
  undo?: typeof undoChangeSet;
  /** Follows the writing of items. Cancel rolls it back, as a failure that shows no error. */
  reportProgress?: ReportProgress;
}

/**
 * Computes, stores and publishes one change, and resolves to it. It never rejects: on failure it
 * shows an error, leaves all data as it was and resolves to undefined.
 */
export function runOperation(
  store: AppStore,
  operation: Operation,
): Promise<ChangeSet | undefined> {
  return store.enqueue(async () => {
    try {
      await ensureItemsLoaded(store, operation.listIds ?? []);
      const changeSet = await operation.computeChanges(createOperationContext(store));
      if (isChangeSetEmpty(changeSet)) return changeSet;

      await commitChangeSet(store, changeSet, operation.reportProgress);
      offerUndo(store, changeSet, operation);
      return changeSet;
    } catch (error) {
      if (!(error instanceof CancelledError)) showError(store, t('common.saveFailed'), error);
      return undefined;
    }
  });
}

/**
 * Like `runOperation`, but the change shows before it is stored. Operations that arrive during a
 * write share the next one, so however fast they come, at most one write is waiting.
 */
export function runOptimisticOperation(
  store: AppStore,
  operation: OptimisticOperation,
): Promise<ChangeSet | undefined> {
  return store.enqueueInBatch(operation, (operations) => runOptimisticBatch(store, operations));
}

/** Resolves to the change set of each operation, or to none on failure. */
async function runOptimisticBatch(store: AppStore, operations: readonly OptimisticOperation[]) {
  try {
    const listIds = operations.map(({ listId }) => listId);
    await ensureItemsLoaded(store, listIds);
    const changeSets = await commitOptimistically(
      store,
      operations.map((operation) => () => operation.computeChanges(createOperationContext(store))),
    );
    for (const [index, changeSet] of changeSets.entries()) {
      if (!isChangeSetEmpty(changeSet)) offerUndo(store, changeSet, operations[index]);
    }
    return changeSets;
  } catch (error) {
    showError(store, t('common.saveFailed'), error);
    return [];
  }
}

export function undoChangeSet(
  store: AppStore,
  changeSet: ChangeSet,
): Promise<ChangeSet | undefined> {
  return runOperation(store, {
    computeChanges: async () => invertChangeSet(changeSet, await findCurrentRows(store, changeSet)),
  });
}

function offerUndo(
  store: AppStore,
  changeSet: ChangeSet,
  { undoMessage, undo = undoChangeSet }: Pick<Operation, 'undoMessage' | 'undo'> = {},
) {
  const message = typeof undoMessage === 'function' ? undoMessage(changeSet) : undoMessage;
  if (message === undefined) return;
  showNotice(store, {
    message,
    action: { label: t('common.undo'), run: () => void undo(store, changeSet) },
  });
}

function createOperationContext(store: AppStore): OperationContext {
  const { bundles, lists, sections, media, settings, itemIndexesByListId } = store.getState();
  return {
    bundles,
    lists,
    sections,
    media,
    settings,
    now: store.services.getNow(),
    createId: store.services.createId,
    getItemIndex(listId) {
      if (!lists.has(listId)) return createItemIndex([]);
      const index = itemIndexesByListId.get(listId);
      if (!index?.isComplete) throw new Error(`List ${listId} is not in the operation's listIds`);
      return index;
    },
  };
}
