import type { ChangeSet } from '@/lib/changes/changeSet';
import { trashCompletedItems, trashItems } from '@/lib/items/deleteItems';
import { duplicateSubtree } from '@/lib/items/duplicateSubtree';
import { insertItems, type ItemPosition } from '@/lib/items/insertItems';
import { getOrderedItems } from '@/lib/items/itemIndex';
import { getItemLabel } from '@/lib/items/itemLabel';
import { changeItemStates } from '@/lib/items/itemState';
import { moveSubtree, transferItems, type MoveTarget } from '@/lib/items/moveItems';
import type { ItemReference } from '@/lib/items/sectionItems';
import { findSubtreesById, getStoredItems } from '@/lib/items/subtrees';
import { uncheckItems } from '@/lib/items/uncheckItems';
import { getCategoryChanges } from '@/lib/lists/categories';
import { truncateText } from '@/lib/lists/names';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item, ItemState } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { runOperation, runOptimisticOperation } from '../runOperation';
import { undoItemDeletion } from './trash';

const MAX_NOTICE_LABEL_LENGTH = 40;

/** Adds one item for each of `itemValues`, with the type's initial values. */
export function addItems(
  store: AppStore,
  listId: string,
  itemValues: readonly Partial<Item>[],
  position?: ItemPosition,
) {
  store.services.haptics.play('add');
  const count = itemValues.length;
  return runOptimisticOperation(store, {
    listId,
    undoMessage: count > 1 ? t('listDetail.notices.added', { count }) : undefined,
    computeChanges(context) {
      const list = context.lists.get(listId);
      if (!list) return {};
      const initialValues = listTypes[list.type].getNewItemValues?.(
        getOrderedItems(context.getItemIndex(listId)),
        context.now,
      );
      const completeValues = itemValues.map((values) => ({
        ...initialValues,
        ...values,
        fields: { ...initialValues?.fields, ...values.fields },
      }));
      const categories = itemValues.flatMap(({ category }) => category ?? []);
      return {
        ...insertItems(context, listId, completeValues, position),
        lists: getCategoryChanges(list, categories),
      };
    },
  });
}

export function deleteItems(store: AppStore, listId: string, itemIds: readonly string[]) {
  return runOperation(store, {
    listIds: [listId],
    undoMessage: describeDeletion,
    undo: undoItemDeletion,
    computeChanges: (context) => trashItems(context, listId, itemIds),
  });
}

export function deleteCompletedItems(store: AppStore, listId: string) {
  return runOperation(store, {
    listIds: [listId],
    undoMessage: describeDeletion,
    undo: undoItemDeletion,
    computeChanges: (context) => trashCompletedItems(context, listId),
  });
}

export function duplicateItem(store: AppStore, item: ItemReference) {
  return runOperation(store, {
    listIds: [item.listId],
    undoMessage: ({ items = [] }) => {
      const subject = describeItems(items.filter(({ before }) => !before));
      return t('listDetail.notices.duplicated', { subject });
    },
    computeChanges: (context) => duplicateSubtree(context, item),
  });
}

export function moveItem(store: AppStore, item: ItemReference, target: MoveTarget) {
  return runOperation(store, {
    listIds: [item.listId],
    undoMessage: ({ items = [] }) => {
      const subject = describeItems(items.filter(({ id }) => id === item.id));
      return t('listDetail.notices.moved', { subject });
    },
    computeChanges: (context) => moveSubtree(context, item, target),
  });
}

export function moveItemsToList(
  store: AppStore,
  listId: string,
  itemIds: readonly string[],
  targetList: List,
) {
  return runOperation(store, {
    listIds: [listId, targetList.id],
    undoMessage: ({ items = [] }) => {
      const subject = describeItems(items.filter(({ before }) => before?.listId === listId));
      return t('listDetail.notices.movedToList', { subject, listName: targetList.name });
    },
    computeChanges: (context) => transferItems(context, listId, itemIds, targetList.id),
  });
}

/** Sets the state of the items and their descendants. */
export function setItemStates(
  store: AppStore,
  listId: string,
  itemIds: readonly string[],
  state: ItemState,
) {
  return runOperation(store, {
    listIds: [listId],
    undoMessage: ({ items = [] }) => {
      const subject = describeItems(items.filter(({ before }) => before));
      return t(`listDetail.notices.marked.${state}`, { subject });
    },
    computeChanges(context) {
      const items = getStoredItems(context, listId, findSubtreesById(context, listId, itemIds));
      return changeItemStates(context, items, state);
    },
  });
}

export function uncheckAllItems(store: AppStore, listId: string) {
  return runOperation(store, {
    listIds: [listId],
    undoMessage: ({ items }) =>
      t('listDetail.notices.unchecked', { subject: describeItems(items) }),
    computeChanges: (context) => uncheckItems(getOrderedItems(context.getItemIndex(listId))),
  });
}

function describeDeletion({ items }: ChangeSet): string {
  return t('listDetail.notices.deleted', { subject: describeItems(items) });
}

/** The quoted label of a single item, or else the item count. */
function describeItems(changes: ChangeSet['items'] = []): string {
  const item = changes.length === 1 ? (changes[0]?.after ?? changes[0]?.before) : undefined;
  const label = item && getItemLabel(item);
  if (!label) return t('common.itemCount', { count: changes.length });
  const shortLabel = truncateText(label, MAX_NOTICE_LABEL_LENGTH);
  return t('listDetail.notices.quoted', { label: shortLabel === label ? label : `${shortLabel}…` });
}
