import isEqual from 'fast-deep-equal';

import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Instant } from '@/lib/model/values';
import { createSearchTextReader } from '@/lib/search/itemSearchText';
import { getItemTotals } from '@/lib/totals/itemTotals';
import { accumulateTotals, type Totals } from '@/lib/totals/totals';

import { applyRowChanges, getAffectedListIds, type ChangeSet, type RowChange } from './changeSet';
import { assignRevision, isStateOnlyChange } from './itemChanges';

/** A change set with the derived data that the same transaction stores. */
export interface Commit {
  changeSet: ChangeSet;
  /**
   * The search text of the changed item. Undefined for a deletion, or if only the state changes.
   * It is computed on demand, so that a large commit does not hold the text of all its items.
   */
  getSearchText(change: RowChange<Item>): string | undefined;
  /** An entry for every affected list that exists after the commit, even if no total changes. */
  totalsDeltasByListId: ReadonlyMap<string, Totals>;
  committedAt: Instant;
}

/** The ids of the lists whose items have other fields after `changeSet`. */
export function getReshapedListIds({ lists = [] }: ChangeSet): string[] {
  return lists
    .filter(
      ({ before, after }) =>
        before && after && (before.type !== after.type || !isEqual(before.columns, after.columns)),
    )
    .map(({ id }) => id);
}

/**
 * `reshapedItems` are the current items of the lists from `getReshapedListIds`. Their search text
 * and totals are derived again even where the items themselves stay the same.
 */
export function prepareCommit(
  changeSet: ChangeSet,
  listsBefore: ReadonlyMap<string, List>,
  reshapedItems: readonly Item[],
  committedAt: Instant,
): Commit {
  const listsAfter = applyRowChanges(listsBefore, changeSet.lists);
  const itemChanges = addUnchangedItems(changeSet.items?.map(assignRevision) ?? [], reshapedItems);
  const reshapedListIds = new Set(getReshapedListIds(changeSet));

  const totalsDeltasByListId = new Map<string, Record<string, number>>();
  const searchTextReaders = new Map<string, (item: Item) => string>();
  for (const listId of getAffectedListIds(changeSet, (id) => listsAfter.has(id))) {
    const list = listsAfter.get(listId);
    if (!list) continue;
    totalsDeltasByListId.set(listId, {});
    searchTextReaders.set(listId, createSearchTextReader(list));
  }

  function accumulateItem(item: Item, list: List | undefined, sign: 1 | -1) {
    const totalsDelta = totalsDeltasByListId.get(item.listId);
    if (list && totalsDelta) accumulateTotals(totalsDelta, getItemTotals(item, list), sign);
  }

  for (const { before, after } of itemChanges) {
    if (before) accumulateItem(before, listsBefore.get(before.listId), -1);
    if (!after) continue;
    const list = listsAfter.get(after.listId);
    if (!list) throw new Error(`Item ${after.id} refers to missing list ${after.listId}`);
    accumulateItem(after, list, 1);
  }

  function getSearchText(change: RowChange<Item>) {
    const { after } = change;
    if (!after || (isStateOnlyChange(change) && !reshapedListIds.has(after.listId)))
      return undefined;
    return searchTextReaders.get(after.listId)?.(after);
  }

  return {
    changeSet: { ...changeSet, items: itemChanges },
    getSearchText,
    totalsDeltasByListId,
    committedAt,
  };
}

function addUnchangedItems(changes: RowChange<Item>[], items: readonly Item[]): RowChange<Item>[] {
  if (items.length === 0) return changes;
  const changedIds = new Set(changes.map(({ id }) => id));
  const unchangedItems = items.filter(({ id }) => !changedIds.has(id));
  return [
    ...changes,
    ...unchangedItems.map((item) => ({ id: item.id, before: item, after: item })),
  ];
}
