import { applyRowChanges, type ChangeSet } from '@/lib/changes/changeSet';
import { indexById } from '@/lib/collections/indexById';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { sortByOrder } from '@/lib/ordering/order';
import { clampLevel } from '@/lib/outline/levels';

import { buildItem } from './builders';

/** Each leading ">" of a line is one indent. The rest is both the title and the id of the item. */
export function buildOutline(list: List, lines: readonly string[], values?: Partial<Item>): Item[] {
  return lines.map((line) => {
    const title = line.replace(/^>+/, '');
    const level = clampLevel(1 + line.length - title.length);
    return buildItem(list, { id: title, title, level, ...values });
  });
}

/** The lines, as `buildOutline` reads them, of `items` in manual order. */
export function formatOutline(items: readonly Item[]): string[] {
  return sortByOrder(items).map(({ level, title }) => '>'.repeat(level - 1) + title);
}

export function applyItemChanges(items: readonly Item[], changeSet: ChangeSet = {}): Item[] {
  return [...applyRowChanges(indexById(items), changeSet.items).values()];
}
