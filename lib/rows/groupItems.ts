import { getBucket } from '@/lib/collections/getBucket';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Section } from '@/lib/model/section';
import { isRowCollapsed } from '@/lib/outline/collapse';
import { clampLevel } from '@/lib/outline/levels';
import { buildOutlineTree, type OutlineTree } from '@/lib/outline/outlineTree';

import { getAutomaticGrouping } from './automaticGroups';
import type { EntryGroup, EntryRow, GroupHeading } from './row';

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

/** Groups and numbers the items. The result does not depend on which items are completed. */
export function groupItems(input: GroupingInput): EntryGroup[] {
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
  return createEntries(rootGroups, list, tree, filterShown);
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

function createEntries(
  rootGroups: readonly RootGroup[],
  { outlineShownLevel }: List,
  tree: OutlineTree | undefined,
  filterShown: (items: readonly Item[]) => readonly Item[],
): EntryGroup[] {
  const isGrouped = rootGroups[0]?.heading !== undefined;

  function appendSubtree(entries: EntryRow[], item: Item, ordinal: number, parent?: EntryRow) {
    const entry: EntryRow = {
      kind: 'entry',
      id: item.id,
      level: parent ? clampLevel(parent.level + 1) : 1,
      ordinal,
      outlineNumber: '',
      descendantCount: 0,
      isCollapsed: false,
      isGrouped,
    };
    const lengthWithRoot = entries.push(entry);
    if (!tree) return;

    entry.outlineNumber = parent ? `${parent.outlineNumber}.${ordinal}` : `${ordinal}`;
    const children = tree.childrenByParentId.get(item.id);
    if (!children) return;
    filterShown(children).forEach((child, index) =>
      appendSubtree(entries, child, index + 1, entry),
    );
    entry.descendantCount = entries.length - lengthWithRoot;
    entry.isCollapsed = isRowCollapsed({ ...entry, collapsed: item.collapsed }, outlineShownLevel);
  }

  let rootCount = 0;
  return rootGroups.map(({ heading, roots }) => {
    const entries: EntryRow[] = [];
    for (const root of roots) appendSubtree(entries, root, ++rootCount);
    return { heading, entries };
  });
}
