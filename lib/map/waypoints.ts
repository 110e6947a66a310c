import type { Item } from '@/lib/model/item';
import type { Section } from '@/lib/model/section';
import { sortBySection } from '@/lib/sections/sortBySection';

export interface Waypoint {
  item: Item;
  /** The position in the list from 1, as the list's rows show it. */
  number: number;
}

/** The item that is open in the editor, with its unsaved values. */
export interface EditedWaypoint {
  item: Item;
  /** The item that a new one will follow. Without it, a new item is the last of its section. */
  afterItemId?: string;
}

/** Numbers `items`, with `edited` among them. An inactive item keeps its number but is left out. */
export function listWaypoints(
  items: readonly Item[],
  sections: readonly Section[],
  edited?: EditedWaypoint,
): Waypoint[] {
  return sortBySection(edited ? mergeEditedItem(items, edited) : items, sections)
    .map((item, index) => ({ item, number: index + 1 }))
    .filter(({ item }) => item.state !== 'inactive' || item === edited?.item);
}

function mergeEditedItem(items: readonly Item[], { item, afterItemId }: EditedWaypoint): Item[] {
  if (items.some(({ id }) => id === item.id)) {
    return items.map((storedItem) => (storedItem.id === item.id ? item : storedItem));
  }
  const index = items.findIndex(({ id }) => id === afterItemId) + 1 || items.length;
  return [...items.slice(0, index), item, ...items.slice(index)];
}
