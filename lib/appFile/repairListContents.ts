import { getBucket } from '@/lib/collections/getBucket';
import { FileRefusedError } from '@/lib/files/fileRefusal';
import type { ListContents } from '@/lib/files/listContents';
import { listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY, type Item } from '@/lib/model/item';
import { sortByOrder } from '@/lib/ordering/order';
import { closeLevelGaps } from '@/lib/outline/levels';

import { hasUniqueIds } from './valueSchemas';

/**
 * Makes schema-valid rows consistent with each other, and leaves consistent rows as they are.
 * A reference to a section or an attachment that the file lacks is removed.
 */
export function repairListContents(
  { list, sections, items }: ListContents,
  mediaIds: ReadonlySet<string>,
): ListContents {
  const sectionIds = new Set(sections.map(({ id }) => id));
  const linkedItems = sortByOrder(items).map((item) =>
    linkItem(item, list.id, sectionIds, mediaIds),
  );

  const categories = new Set(list.categories.filter((category) => category.trim() !== ''));
  for (const { category } of linkedItems) categories.add(category);
  categories.delete(NO_CATEGORY);

  return {
    list: { ...list, categories: [...categories, NO_CATEGORY] },
    sections: sortByOrder(sections).map((section) => ({ ...section, ownerId: list.id })),
    items: listTypes[list.type].hasLevels ? closeGapsInEachSection(linkedItems) : linkedItems,
  };
}

/** Two rows with one id cannot be repaired, because a reference could mean either. */
export function assertUniqueIds(tables: Record<string, readonly { id: string }[]>): void {
  for (const [tableName, rows] of Object.entries(tables)) {
    if (!hasUniqueIds(rows)) throw new FileRefusedError('damaged', `Duplicate id in ${tableName}`);
  }
}

/** Returns `item` itself if it is consistent, so that a long list is not in memory twice. */
function linkItem(
  item: Item,
  listId: string,
  sectionIds: ReadonlySet<string>,
  mediaIds: ReadonlySet<string>,
): Item {
  const links = {
    listId,
    sectionId: item.sectionId && sectionIds.has(item.sectionId) ? item.sectionId : undefined,
    category: item.category.trim() === '' ? NO_CATEGORY : item.category,
    mediaIds: [...new Set(item.mediaIds)].filter((mediaId) => mediaIds.has(mediaId)),
  };
  const isConsistent =
    links.listId === item.listId &&
    links.sectionId === item.sectionId &&
    links.category === item.category &&
    links.mediaIds.length === item.mediaIds.length;
  return isConsistent ? item : { ...item, ...links };
}

function closeGapsInEachSection(items: readonly Item[]): Item[] {
  const itemsBySectionId = new Map<string | undefined, Item[]>();
  for (const item of items) getBucket(itemsBySectionId, item.sectionId).push(item);
  return sortByOrder([...itemsBySectionId.values()].flatMap(closeLevelGaps));
}
