import type { Item, OutlineLevel } from '@/lib/model/item';
import { isRowCollapsed } from '@/lib/outline/collapse';
import { clampLevel } from '@/lib/outline/levels';

import type { EntryRow } from './row';

interface EntryOptions {
  firstOrdinal: number;
  isGrouped: boolean;
  /** An entry that would equal the one at its index here is that object. */
  previousEntries: readonly EntryRow[];
}

interface Outline {
  shownLevel: OutlineLevel;
  getChildren(item: Item): readonly Item[];
}

/** The entries of one group of a list without levels. */
export function createFlatEntries(
  items: readonly Item[],
  { firstOrdinal, isGrouped, previousEntries }: EntryOptions,
): EntryRow[] {
  return items.map(({ id }, index) => {
    const ordinal = firstOrdinal + index;
    const previous = previousEntries[index];
    const isUnchanged =
      previous?.id === id &&
      previous.ordinal === ordinal &&
      previous.isGrouped === isGrouped &&
      previous.outlineNumber === '';
    return isUnchanged ? previous : createEntry(id, ordinal, isGrouped);
  });
}

/** The entries of one group of an outline. Each is followed by those of its descendants. */
export function createOutlineEntries(
  roots: readonly Item[],
  { shownLevel, getChildren }: Outline,
  { firstOrdinal, isGrouped, previousEntries }: EntryOptions,
): EntryRow[] {
  const entries: EntryRow[] = [];

  function appendSubtree(item: Item, ordinal: number, parent?: EntryRow) {
    const entry = createEntry(item.id, ordinal, isGrouped);
    entry.level = parent ? clampLevel(parent.level + 1) : 1;
    entry.outlineNumber = parent ? `${parent.outlineNumber}.${ordinal}` : `${ordinal}`;
    const index = entries.push(entry) - 1;

    const children = getChildren(item);
    if (children.length > 0) {
      children.forEach((child, childIndex) => appendSubtree(child, childIndex + 1, entry));
      entry.descendantCount = entries.length - index - 1;
      entry.isCollapsed = isRowCollapsed(
        { level: entry.level, collapsed: item.collapsed },
        shownLevel,
      );
    }

    const previous = previousEntries[index];
    if (previous && isSameOutlineEntry(previous, entry)) entries[index] = previous;
  }

  roots.forEach((root, rootIndex) => appendSubtree(root, firstOrdinal + rootIndex));
  return entries;
}

function createEntry(id: string, ordinal: number, isGrouped: boolean): EntryRow {
  return {
    kind: 'entry',
    id,
    level: 1,
    ordinal,
    outlineNumber: '',
    descendantCount: 0,
    isCollapsed: false,
    isGrouped,
  };
}

/** `outlineNumber` implies `level` and `ordinal`. */
function isSameOutlineEntry(first: EntryRow, second: EntryRow): boolean {
  return (
    first.id === second.id &&
    first.outlineNumber === second.outlineNumber &&
    first.descendantCount === second.descendantCount &&
    first.isCollapsed === second.isCollapsed &&
    first.isGrouped === second.isGrouped
  );
}
