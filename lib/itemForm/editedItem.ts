import { findInsertionPoint, type ItemPosition } from '@/lib/items/insertItems';
import { getOrderedItems } from '@/lib/items/itemIndex';
import type { ItemSource } from '@/lib/items/sectionItems';
import { listTypes } from '@/lib/listTypes/listTypes';
import { createItem, type Item, type OutlineLevel } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { getLevelRefusal, getNewRowRefusal, type LevelRefusal } from '@/lib/outline/changeLevel';

/** What an editor works on. */
export interface EditorTarget {
  /** The stored item when the editor opened, or the starting point of a new one. */
  initialItem: Item;
  isNew: boolean;
  /** Where a new item goes. */
  position: ItemPosition;
}

/** The starting point of a new item: the type's initial values, its section and its level. */
export function createPresetItem(
  source: ItemSource,
  list: List,
  position: ItemPosition,
  id: string,
  now: Date,
): Item {
  const { sectionId, level } = findInsertionPoint(source, list.id, position);
  return createItem({
    ...listTypes[list.type].getNewItemValues?.(getOrderedItems(source.getItemIndex(list.id)), now),
    id,
    listId: list.id,
    order: 0,
    createdAt: now.toISOString(),
    sectionId,
    level,
  });
}

export function getEditorLevelRefusal(
  source: ItemSource,
  { initialItem, isNew, position }: EditorTarget,
  level: OutlineLevel,
): LevelRefusal | undefined {
  if (!isNew) return getLevelRefusal(source, initialItem, level);
  const { siblings, index } = findInsertionPoint(source, initialItem.listId, position);
  return getNewRowRefusal(siblings[index - 1], level);
}
