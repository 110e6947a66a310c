import type { ItemReference } from '@/lib/items/sectionItems';
import { updateItem } from '@/lib/items/updateItem';
import type { OutlineLevel } from '@/lib/model/item';
import { findAncestors, shiftLevel, type LevelRefusal } from '@/lib/outline/changeLevel';
import { applyShownLevel, expandRows } from '@/lib/outline/collapse';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';
import { showNotice } from './notices';

export function showLevelRefusal(store: AppStore, refusal: LevelRefusal | 'sorted'): void {
  store.services.haptics.play('refusal');
  showNotice(store, { message: t(`listDetail.levelRefusals.${refusal}`) });
}

/** Indents for a `difference` of 1 and outdents for -1, or says why that is refused. */
export async function shiftItemLevel(store: AppStore, item: ItemReference, difference: 1 | -1) {
  // The new parent is the row above in manual order, which another sort shows somewhere else.
  if (store.getState().lists.get(item.listId)?.sortMode !== 'manual') {
    showLevelRefusal(store, 'sorted');
    return;
  }
  const changeSet = await runOperation(store, {
    listIds: [item.listId],
    undoMessage: t(difference > 0 ? 'listDetail.notices.indented' : 'listDetail.notices.outdented'),
    computeChanges(context) {
      const levelChange = shiftLevel(context, item, difference);
      if (levelChange.refusal) showLevelRefusal(store, levelChange.refusal);
      return levelChange.changeSet ?? {};
    },
  });
  if (changeSet?.items?.length) await expandAncestors(store, item);
}

export function expandAncestors(store: AppStore, item: ItemReference) {
  return runOperation(store, {
    listIds: [item.listId],
    computeChanges(context) {
      const list = context.lists.get(item.listId);
      return list ? expandRows(context, list, findAncestors(context, item)) : {};
    },
  });
}

export function setRowCollapsed(store: AppStore, item: ItemReference, collapsed: boolean) {
  return runOperation(store, {
    listIds: [item.listId],
    computeChanges: (context) => updateItem(context, item, () => ({ collapsed })),
  });
}

export function setShownLevel(store: AppStore, listId: string, level: OutlineLevel) {
  return runOperation(store, {
    listIds: [listId],
    computeChanges(context) {
      const list = context.lists.get(listId);
      return list ? applyShownLevel(context, list, level) : {};
    },
  });
}
