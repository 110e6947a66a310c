import { getBucket } from '@/lib/collections/getBucket';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Section } from '@/lib/model/section';
import { buildOutlineTree } from '@/lib/outline/outlineTree';

import { getAutomaticGrouping } from './automaticGroups';
import { createFlatEntries, createOutlineEntries } from './createEntries';
import type { EntryGroup, GroupHeading } from './row';

const NO_ITEMS: readonly Item[] = [];

export interface GroupingInput {
  list: List;
  /** The list's own sections, in order. */
  sections: readonly Section[];
  manualItems: readonly Item[];
  sortedItems: readonly Item[];
  /** Shown even if it is inactive and the list hides inactive items. */
  revealedItemId?: string;
}

interface RootGroup {
  heading?: GroupHeading;
  roots: readonly Item[];
}

/** Returns a `groupItems` that reuses the unchanged entries of its last result. */
export function createItemGrouper(): (input: GroupingInput) => EntryGroup[] {
  let groups: EntryGroup[] = [];
  return (input) => {
    groups = groupItems(input, groups);
    return groups;
  };
}

/**
 * Groups and numbers the items. The result does not depend on which items are completed. An entry
 * that equals the one at its index in `previousGroups` is that object, so its row need not render.
 */
export function groupItems(
  input: GroupingInput,
  previousGroups: readonly EntryGroup[] = [],
): EntryGroup[] {
  const { list, sections, manualItems, sortedItems, revealedItemId } = input;
  const sectionIds = new Set(sections.map(({ id }) => id));
  const getSectionKey = ({ sectionId }: Item) =>
    sectionId && sectionIds.has(sectionId) ? sectionId : '';
  const tree = listTypes[list.type].hasLevels
    ? buildOutlineTree(manualItems, sortedItems, getSectionKey)
    : undefined;

  const hidesInactive = list.threeState && list.hideInactive;
  const isShown = (item: Item): boolean =>
    item.state !== 'inactive' ||
    item.id === revealedItemId ||
    (tree?.childrenByParentId.get(item.id)?.some(isShown) ?? false);
  const filterShown = (items: readonly Item[]) => (hidesInactive ? items.filter(isShown) : items);

  const roots = filterShown(tree?.roots ?? sortedItems);
  const rootGroups =
    sections.length > 0
      ? groupBySection(roots, sections, getSectionKey)
      : groupAutomatically(roots, list);
  const isGrouped = rootGroups[0]?.heading !== undefined;
  const outline = tree && {
    shownLevel: list.outlineShownLevel,
    getChildren: ({ id }: Item) => filterShown(tree.childrenByParentId.get(id) ?? NO_ITEMS),
  };

  let rootCount = 0;
  return rootGroups.map(({ heading, roots: groupRoots }, groupIndex) => {
    const previousEntries = previousGroups[groupIndex]?.entries ?? [];
    const options = { firstOrdinal: rootCount + 1, isGrouped, previousEntries };
    rootCount += groupRoots.length;
    const entries = outline
      ? createOutlineEntries(groupRoots, outline, options)
      : createFlatEntries(groupRoots, options);
    return { heading, entries };
  });
}

function groupBySection(
  roots: readonly Item[],
  sections: readonly Section[],
  getSectionKey: (item: Item) => string,
): RootGroup[] {
  const rootsByKey = groupByKey(roots, getSectionKey);
  return [
    { roots: rootsByKey.get('') ?? [] },
    ...sections.map((section): RootGroup => ({
      heading: { kind: 'section', section },
      roots: rootsByKey.get(section.id) ?? [],
    })),
  ];
}

function groupAutomatically(roots: readonly Item[], list: List): RootGroup[] {
  const grouping = getAutomaticGrouping(list);
  if (!grouping) return [{ roots }];
  const rootsByValue = groupByKey(roots, grouping.getValue);
  // A single header that says "None" or "No date" would only be noise.
  if (rootsByValue.size === 1 && rootsByValue.has('')) return [{ roots }];
  return [...rootsByValue].map(([value, groupRoots]) => ({
    heading: { kind: grouping.kind, value },
    roots: groupRoots,
  }));
}

function groupByKey(items: readonly Item[], getKey: (item: Item) => string) {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) getBucket(itemsByKey, getKey(item)).push(item);
  return itemsByKey;
}
