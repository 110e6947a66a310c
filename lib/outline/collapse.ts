import { updateRow, type ChangeSet } from '@/lib/changes/changeSet';
import { getItem, getOrderedItems } from '@/lib/items/itemIndex';
import type { ItemSource } from '@/lib/items/sectionItems';
import type { Item, OutlineLevel } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

/** A row follows the list's shown level until the user collapses or expands that row. */
export function isRowCollapsed(
  { collapsed, level }: Pick<Item, 'collapsed' | 'level'>,
  shownLevel: OutlineLevel,
): boolean {
  return collapsed ?? level >= shownLevel;
}

/** Also discards the choices for single rows, so that the whole outline shows to `level`. */
export function applyShownLevel(source: ItemSource, list: List, level: OutlineLevel): ChangeSet {
  return {
    lists: [updateRow(list, { outlineShownLevel: level })],
    items: getOrderedItems(source.getItemIndex(list.id))
      .filter(({ collapsed }) => collapsed !== undefined)
      .map((item) => updateRow(item, { collapsed: undefined })),
  };
}

/** Expands those of `rows` that hide their children. */
export function expandRows(source: ItemSource, list: List, rows: readonly Item[]): ChangeSet {
  const index = source.getItemIndex(list.id);
  return {
    items: rows
      .filter((row) => isRowCollapsed(row, list.outlineShownLevel))
      .map(({ id }) => updateRow(getItem(index, id), { collapsed: false })),
  };
}
