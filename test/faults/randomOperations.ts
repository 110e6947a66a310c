import { getOrderedItems } from '@/lib/items/itemIndex';
import { createList } from '@/lib/lists/createList';
import { ITEM_STATES, OUTLINE_LEVELS, type Item } from '@/lib/model/item';
import { LIST_TYPE_IDS, type List } from '@/lib/model/list';
import { LISTS_TAB_OWNER_ID } from '@/lib/model/section';
import { sortByOrder } from '@/lib/ordering/order';
import * as bundles from '@/stores/actions/bundles';
import * as items from '@/stores/actions/items';
import * as itemSections from '@/stores/actions/itemSections';
import { toggleItem } from '@/stores/actions/itemState';
import { addList, saveListEdits } from '@/stores/actions/listEditor';
import * as lists from '@/stores/actions/lists';
import * as outline from '@/stores/actions/outline';
import { rescheduleItem } from '@/stores/actions/reschedule';
import * as sections from '@/stores/actions/sections';
import { restoreTrashEntry } from '@/stores/actions/trash';
import type { AppStore } from '@/stores/appStore';
import { getFormatContext } from '@/stores/getFormatContext';
import { openList } from '@/stores/itemLoading';

/** Returns one of `choices`, or undefined if there are none. */
type Pick = <Choice>(choices: readonly Choice[]) => Choice | undefined;
type Action = () => Promise<unknown>;

const ITEM_VALUES: readonly Partial<Item>[] = [
  { title: 'Tent', fields: { weight: 1540.5, quantity: 2, worn: true } },
  { title: 'Crème', fields: { price: { minorUnits: 1999, exponent: 2 }, quantity: 1.5 } },
  { content: 'Rent', date: '2026-12-31', fields: { amount: { minorUnits: -115, exponent: 0 } } },
  { title: 'Trip', date: '2027-01-02', fields: { odometerStart: 1000, odometerEnd: 4200.7 } },
  { title: 'Steps', subitems: [{ id: 'step', text: 'First', done: true }] },
  {
    title: 'Ferns',
    date: '2027-01-31T09:00',
    dateKind: 'due',
    repeat: { frequency: 'monthly', anchorDate: '2027-01-31T09:00' },
  },
];

/** Runs one of the app's actions. The same `numbers` choose the same action in equal stores. */
export async function runRandomOperation(store: AppStore, numbers: readonly number[]) {
  let numberIndex = 0;
  const pick: Pick = (choices) => choices[numbers[numberIndex++ % numbers.length] % choices.length];

  const list = pick(sortByOrder(store.getState().lists.values()));
  if (list) await openList(store, list.id);
  const item = list && pick(getOrderedItems(store.getState().itemIndexesByListId.get(list.id)));

  await pick([
    ...getTabActions(store, pick),
    ...(list ? getListActions(store, list, pick) : []),
    // Item actions appear twice, since they are most of what users do.
    ...(item ? [1, 2].flatMap(() => getItemActions(store, item, pick)) : []),
  ])();
}

function getOwnedSections(store: AppStore, ownerId: string) {
  return sortByOrder(store.getState().sections.values()).filter((row) => row.ownerId === ownerId);
}

function getTabActions(store: AppStore, pick: Pick): Action[] {
  const { createId, repository } = store.services;
  const bundle = pick(sortByOrder(store.getState().bundles.values()));
  const section = pick(getOwnedSections(store, LISTS_TAB_OWNER_ID));
  const type = pick([...LIST_TYPE_IDS, ...Array(8).fill('outline')]);
  return [
    () =>
      addList(store, createList({ id: createId(), name: 'List', type, order: 0, createdAt: '' })),
    () => bundles.addBundle(store, 'Bundle', section?.id),
    () => sections.addSection(store, LISTS_TAB_OWNER_ID, 'Section'),
    async () => bundle && bundles.deleteBundle(store, bundle, { keepsLists: pick([true, false]) }),
    async () => bundle && bundles.duplicateBundle(store, bundle.id, { isUnticked: false }),
    async () => section && lists.deleteTabSection(store, section),
    async () => {
      const summaries = await repository.loadTrashSummaries();
      const summary = pick(summaries.sort((first, second) => first.id.localeCompare(second.id)));
      return summary && restoreTrashEntry(store, summary);
    },
  ];
}

function getListActions(store: AppStore, list: List, pick: Pick): Action[] {
  const section = pick(getOwnedSections(store, list.id));
  const bundle = pick(sortByOrder(store.getState().bundles.values()));
  const editList = (edits: Partial<List>) =>
    saveListEdits(store, list.id, edits, getFormatContext(store));
  const addItems = () => {
    const values = ITEM_VALUES.map((itemValues) => ({
      ...itemValues,
      category: pick(list.categories),
      level: list.type === 'outline' ? pick(OUTLINE_LEVELS) : 1,
    }));
    return items.addItems(store, list.id, values, { sectionId: section?.id });
  };
  return [
    addItems,
    addItems,
    addItems,
    () => editList({ type: pick(LIST_TYPE_IDS) }),
    () => editList({ categories: [pick(['Food', 'food', 'Shelter']), 'None'] }),
    () => items.uncheckAllItems(store, list.id),
    () => items.deleteCompletedItems(store, list.id),
    () => lists.duplicateList(store, list.id, { isUnticked: pick([true, false]) }),
    () => lists.deleteList(store, list),
    () => lists.moveEntries(store, [list.id], { bundleId: bundle?.id }),
    () => outline.setShownLevel(store, list.id, pick(OUTLINE_LEVELS)),
    async () => section && sections.moveSection(store, section.id, pick([-1, 1])),
    async () => section && itemSections.deleteItemSection(store, section),
  ];
}

function getItemActions(store: AppStore, item: Item, pick: Pick): Action[] {
  const { id, listId } = item;
  const targetList = pick(sortByOrder(store.getState().lists.values()));
  const target = pick(getOrderedItems(store.getState().itemIndexesByListId.get(listId)));
  return [
    () => toggleItem(store, item),
    () => toggleItem(store, item),
    () => items.setItemStates(store, listId, [id], pick(ITEM_STATES)),
    () => items.addItems(store, listId, [{ title: 'Below' }], { afterItemId: id }),
    () => items.duplicateItem(store, item),
    () => items.deleteItems(store, listId, [id]),
    () => items.moveItem(store, item, { sectionId: target.sectionId, beforeItemId: target.id }),
    async () => targetList.id !== listId && items.moveItemsToList(store, listId, [id], targetList),
    () => itemSections.addSectionAbove(store, item, 'Section'),
    () => outline.shiftItemLevel(store, item, pick([-1, 1])),
    () => rescheduleItem(store, item, '2027-02-14'),
  ];
}
