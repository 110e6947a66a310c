import type { ChangeSet, RowChange } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import { getBucket } from '@/lib/collections/getBucket';
import type { Bundle } from '@/lib/model/bundle';
import type { List } from '@/lib/model/list';
import { insertInOrder, sortByOrder } from '@/lib/ordering/order';

/** A card on the Lists tab. Lists and bundles share one manual order. */
export type Entry = List | Bundle;

/** The container of an entry: a bundle, a section of the Lists tab, or neither. */
export type Placement = Pick<List, 'bundleId' | 'sectionId'>;

export type ListsTabData = Pick<OperationContext, 'bundles' | 'lists' | 'sections'>;

export function isList(entry: Entry): entry is List {
  return 'type' in entry;
}

export function findEntry({ lists, bundles }: ListsTabData, entryId: string): Entry | undefined {
  return lists.get(entryId) ?? bundles.get(entryId);
}

/** Drops a reference to a deleted bundle or section, so that no entry becomes unreachable. */
export function resolvePlacement(
  { bundles, sections }: ListsTabData,
  { bundleId, sectionId }: Placement,
): Placement {
  if (bundleId && bundles.has(bundleId)) return { bundleId };
  if (sectionId && sections.has(sectionId)) return { sectionId };
  return {};
}

/** Maps each bundle or section id to its entries in manual order. The top level is `undefined`. */
export function groupEntries(data: ListsTabData): Map<string | undefined, Entry[]> {
  const entriesByContainerId = new Map<string | undefined, Entry[]>();
  for (const entry of sortByOrder<Entry>([...data.lists.values(), ...data.bundles.values()])) {
    const { bundleId, sectionId } = resolvePlacement(data, entry);
    getBucket(entriesByContainerId, bundleId ?? sectionId).push(entry);
  }
  return entriesByContainerId;
}

export function getEntries(data: ListsTabData, placement: Placement): Entry[] {
  const { bundleId, sectionId } = resolvePlacement(data, placement);
  return groupEntries(data).get(bundleId ?? sectionId) ?? [];
}

/**
 * Puts new or existing `entries` in `placement`, at `index` among its other entries or else at the
 * end. Only lists may be placed in a bundle.
 */
export function placeEntries(
  data: ListsTabData,
  entries: readonly Entry[],
  placement: Placement,
  index?: number,
): ChangeSet {
  const { bundleId, sectionId } = resolvePlacement(data, placement);
  const placedIds = new Set(entries.map(({ id }) => id));
  const siblings = getEntries(data, placement).filter(({ id }) => !placedIds.has(id));
  const placedEntries = entries.map((entry) =>
    isList(entry) ? { ...entry, bundleId, sectionId } : { ...entry, sectionId },
  );

  const lists: RowChange<List>[] = [];
  const bundles: RowChange<Bundle>[] = [];
  const insertionIndex = Math.min(index ?? siblings.length, siblings.length);
  for (const after of insertInOrder<Entry>(siblings, insertionIndex, placedEntries)) {
    const { id } = after;
    if (isList(after)) lists.push({ id, before: data.lists.get(id), after });
    else bundles.push({ id, before: data.bundles.get(id), after });
  }
  return { lists, bundles };
}

/** Puts `entries` directly after `previousEntry`, in the same container. */
export function placeEntriesAfter(
  data: ListsTabData,
  entries: readonly Entry[],
  previousEntry: Entry,
): ChangeSet {
  const index = getEntries(data, previousEntry).findIndex(({ id }) => id === previousEntry.id);
  return placeEntries(data, entries, previousEntry, index + 1);
}
