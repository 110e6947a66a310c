import { CancelledError, type ReportProgress } from '@/lib/async/progress';
import { isChangeSetEmpty, type ChangeSet } from '@/lib/changes/changeSet';
import { invertChangeSet } from '@/lib/changes/invertChangeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import { indexById } from '@/lib/collections/indexById';
import { createItemIndex } from '@/lib/items/itemIndex';
import { t } from '@/locales/i18n';

import { showError, showNotice } from './actions/notices';
import type { AppStore } from './appStore';
import { commitChangeSet } from './commitChangeSet';
import { ensureItemsLoaded } from './itemLoading';

export interface Operation {
  /** The lists whose items `computeChanges` reads through `getItemIndex`. */
  listIds?: readonly string[];
  /** Runs inside the queue, so it sees every earlier operation. It must not run another one. */
  computeChanges(context: OperationContext): ChangeSet | Promise<ChangeSet>;
  /** Shown in the snackbar with an Undo button, if anything changed. */
  undoMessage?: string | ((changeSet: ChangeSet) => string | undefined);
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

export function undoChangeSet(store: AppStore, changeSet: ChangeSet) {
  const { repository } = store.services;
  return runOperation(store, {
    async computeChanges({ bundles, lists, sections, media, settings }) {
      const itemIds = changeSet.items?.map(({ id }) => id) ?? [];
      const items = indexById(await repository.loadItemsById(itemIds));
      const trashEntries = await Promise.all(
        changeSet.trashEntries?.map(({ id }) => repository.loadTrashEntry(id)) ?? [],
      );
      return invertChangeSet(changeSet, {
        bundles: (id) => bundles.get(id),
        lists: (id) => lists.get(id),
        sections: (id) => sections.get(id),
        items: (id) => items.get(id),
        media: (id) => media.get(id),
        trashEntries: (id) => trashEntries.find((entry) => entry?.id === id),
        settings: () => settings,
      });
    },
  });
}

function offerUndo(store: AppStore, changeSet: ChangeSet, { undoMessage }: Operation) {
  const message = typeof undoMessage === 'function' ? undoMessage(changeSet) : undoMessage;
  if (message === undefined) return;
  showNotice(store, {
    message,
    action: { label: t('common.undo'), run: () => void undoChangeSet(store, changeSet) },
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
