import type { ChangeSet } from '@/lib/changes/changeSet';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { affectsItems, computeListEdit, countUncategorizedItems } from '@/lib/lists/editList';
import type { ListSettings } from '@/lib/lists/listForm';
import { placeEntries } from '@/lib/lists/placement';
import type { List } from '@/lib/model/list';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';

/** Adds `list` at the end of its bundle or section. */
export function addList(store: AppStore, list: List) {
  return runOperation(store, {
    computeChanges: (context) =>
      placeEntries(context, [{ ...list, createdAt: context.now.toISOString() }], list),
  });
}

function describeListEdit(changeSet: ChangeSet): string {
  const count = countUncategorizedItems(changeSet);
  return count > 0 ? t('listEditor.uncategorized', { count }) : t('listEditor.saved');
}

export function saveListEdits(
  store: AppStore,
  listId: string,
  edits: Partial<ListSettings>,
  formatContext: FormatContext,
) {
  const mayChangeItems = affectsItems(edits);
  return runOperation(store, {
    listIds: mayChangeItems ? [listId] : [],
    computeChanges: (context) => computeListEdit(context, listId, edits, formatContext),
    undoMessage: mayChangeItems ? describeListEdit : undefined,
  });
}
