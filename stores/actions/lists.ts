import {
  collectListRows,
  computeListDuplication,
  computeTabSectionDeletion,
  type DuplicateOptions,
} from '@/lib/lists/listChanges';
import { findEntry, placeEntries, type Placement } from '@/lib/lists/placement';
import type { List } from '@/lib/model/list';
import type { Section } from '@/lib/model/section';
import { moveToTrash } from '@/lib/trash/moveToTrash';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';

/** Resolves to the copy, or to undefined on failure. */
export async function duplicateList(store: AppStore, listId: string, options: DuplicateOptions) {
  const changeSet = await runOperation(store, {
    listIds: [listId],
    computeChanges: (context) => computeListDuplication(context, listId, options),
  });
  return changeSet?.lists?.find(({ before }) => !before)?.after;
}

export function deleteList(store: AppStore, { id, name }: List) {
  return runOperation(store, {
    listIds: [id],
    computeChanges(context) {
      const list = context.lists.get(id);
      return list ? moveToTrash(context, collectListRows(context, [list])) : {};
    },
    undoMessage: t('lists.deleted', { name }),
  });
}

/** Moves lists or bundles to `index` of `placement`, or to its end. */
export function moveEntries(
  store: AppStore,
  entryIds: readonly string[],
  placement: Placement,
  index?: number,
) {
  const { bundles, sections } = store.getState();
  const destination =
    bundles.get(placement.bundleId ?? '')?.name ??
    sections.get(placement.sectionId ?? '')?.title ??
    t('common.tabs.lists');
  return runOperation(store, {
    computeChanges(context) {
      const entries = entryIds.flatMap((entryId) => findEntry(context, entryId) ?? []);
      return placeEntries(context, entries, placement, index);
    },
    undoMessage: index === undefined ? t('lists.movedTo', { destination }) : t('lists.reordered'),
  });
}

export function deleteTabSection(store: AppStore, { id, title }: Section) {
  return runOperation(store, {
    computeChanges: (context) => computeTabSectionDeletion(context, id),
    undoMessage: t('sections.deleted', { title }),
  });
}
