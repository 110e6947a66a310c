import type { Item } from './item';

const NO_ELEMENTS = Object.freeze([]);
const NO_FIELDS = Object.freeze({});

/**
 * Parsing gives each item its own copy of values that most items have in common, which is a third
 * of its size. This replaces them in place, so call it only on items that were just parsed.
 */
export function shareCommonValues(items: Item[]): Item[] {
  let previousItem: Item | undefined;
  for (const item of items) {
    if (item.subitems.length === 0) item.subitems = NO_ELEMENTS;
    if (item.mediaIds.length === 0) item.mediaIds = NO_ELEMENTS;
    if (Object.keys(item.fields).length === 0) item.fields = NO_FIELDS;
    if (item.listId === previousItem?.listId) item.listId = previousItem.listId;
    if (item.createdAt === previousItem?.createdAt) item.createdAt = previousItem.createdAt;
    previousItem = item;
  }
  return items;
}
