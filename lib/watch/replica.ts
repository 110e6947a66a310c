import type { WatchChange, WatchItem, WatchPayload } from './protocol';

/** What the watch stores. */
export interface Replica {
  /** As the phone last sent them, with the changes that it has acknowledged since. */
  lists: readonly WatchPayload[];
  /** The newest unacknowledged change of each item. Only an acknowledgement removes one. */
  changes: readonly WatchChange[];
}

/** Applies the rule of the phone's merge: a change counts only with a higher revision. */
export function applyChanges(list: WatchPayload, changes: readonly WatchChange[]): WatchPayload {
  const changesByItemId = new Map(changes.map((change) => [change.itemId, change]));
  const items = list.items.map((item): WatchItem => {
    const change = changesByItemId.get(item.id);
    return change?.listId === list.listId && change.revision > item.revision
      ? { ...item, state: change.state, revision: change.revision }
      : item;
  });
  return { ...list, items };
}

export function storeList(replica: Replica, payload: WatchPayload): Replica {
  const { lists } = replica;
  return {
    ...replica,
    lists: lists.some(({ listId }) => listId === payload.listId)
      ? lists.map((list) => (list.listId === payload.listId ? payload : list))
      : [...lists, payload],
  };
}

export function retainLists(replica: Replica, listIds: readonly string[]): Replica {
  const lists = replica.lists.filter(({ listId }) => listIds.includes(listId));
  return lists.length === replica.lists.length ? replica : { ...replica, lists };
}

export function toggleReplicaItem(replica: Replica, listId: string, itemId: string): Replica {
  const list = replica.lists.find((candidate) => candidate.listId === listId);
  const item = list && applyChanges(list, replica.changes).items.find(({ id }) => id === itemId);
  if (!item) return replica;
  const state = item.state === 'completed' ? 'normal' : 'completed';
  const otherChanges = replica.changes.filter((change) => change.itemId !== itemId);
  return {
    ...replica,
    changes: [...otherChanges, { listId, itemId, state, revision: item.revision + 1 }],
  };
}

/** A change that was made while `acknowledgedChanges` were in transit stays. */
export function acknowledgeChanges(
  { lists, changes }: Replica,
  acknowledgedChanges: readonly WatchChange[],
): Replica {
  return {
    lists: lists.map((list) => applyChanges(list, acknowledgedChanges)),
    changes: changes.filter((change) => !acknowledgedChanges.includes(change)),
  };
}

export function countCompletedItems({ items }: WatchPayload): number {
  return items.filter(({ state }) => state === 'completed').length;
}
