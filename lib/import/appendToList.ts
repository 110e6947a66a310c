import { insertRow, updateRow, type ChangeSet } from '@/lib/changes/changeSet';
import { getOwnedSections, type OperationContext } from '@/lib/changes/operationContext';
import { getFieldValue } from '@/lib/fields/fieldAccess';
import type { ListContents } from '@/lib/files/listContents';
import { applyDefaultDateKind } from '@/lib/items/adaptItem';
import { getOrderedItems } from '@/lib/items/itemIndex';
import { parseCategories } from '@/lib/lists/categories';
import { matchColumns, remapColumnValues } from '@/lib/lists/matchColumns';
import { findTransactionAmountField, getTypeFields, listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { FieldValue } from '@/lib/model/values';
import { toSumUnits } from '@/lib/money/money';
import { getOrderAfter, ORDER_GAP, sortByOrder } from '@/lib/ordering/order';

/** Gives the file's Data columns the ids of the columns of `list` with the same name and kind. */
function alignColumns(contents: ListContents, list: List) {
  const items = contents.items;
  if (!listTypes[list.type].hasColumns) return { items, newColumns: [] };

  const idsByFileId = matchColumns(contents.list.columns, list.columns);
  return {
    items: items.map((item) => remapColumnValues(item, idsByFileId)),
    newColumns: contents.list.columns.filter(({ id }) => !idsByFileId.has(id)),
  };
}

function toComparable(value: FieldValue | undefined): unknown {
  if (typeof value === 'string') return value.trim().toLowerCase() || undefined;
  if (typeof value !== 'object') return value === false ? undefined : value;
  return 'minorUnits' in value ? toSumUnits(value) : [value.latitude, value.longitude];
}

/**
 * The ids of the file's items that `storedItems` already has. Each stored item matches one row, so
 * two equal purchases on one day stay two.
 */
export function findDuplicateItemIds(
  contents: ListContents,
  list: List,
  storedItems: readonly Item[],
): Set<string> {
  const typeFields = getTypeFields(list);
  // People add notes to transactions, and the date, amount and title identify one without its note.
  const isLedger = findTransactionAmountField(list.type) !== undefined;
  const fields = typeFields.filter(({ property }) => !isLedger || property !== 'content');
  const createKey = (item: Item) =>
    JSON.stringify([item.date, ...fields.map((field) => toComparable(getFieldValue(item, field)))]);

  const countsByKey = new Map<string, number>();
  for (const key of storedItems.map(createKey))
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);

  const duplicateIds = new Set<string>();
  for (const item of alignColumns(contents, list).items) {
    const key = createKey(item);
    const count = countsByKey.get(key) ?? 0;
    if (count === 0) continue;
    countsByKey.set(key, count - 1);
    duplicateIds.add(item.id);
  }
  return duplicateIds;
}

function getEarliestDate(items: readonly Item[]): string | undefined {
  return items.flatMap(({ date }) => date ?? []).sort()[0];
}

/** Adds the file's items after those of the list. Sections and categories are matched by name. */
export function appendToList(
  context: OperationContext,
  listId: string,
  contents: ListContents,
): ChangeSet {
  const list = context.lists.get(listId);
  if (!list) throw new Error(`List ${listId} does not exist`);
  const storedItems = getOrderedItems(context.getItemIndex(listId));
  const storedSections = getOwnedSections(context.sections, listId);
  const { items, newColumns } = alignColumns(contents, list);

  const storedIdsByTitle = new Map(storedSections.map(({ id, title }) => [title, id]));
  const titlesByFileId = new Map(contents.sections.map(({ id, title }) => [id, title]));
  const firstSectionOrder = getOrderAfter(storedSections);
  const newSections = contents.sections
    .filter(({ title }) => !storedIdsByTitle.has(title))
    .map((section, index) => ({
      ...section,
      ownerId: listId,
      order: firstSectionOrder + index * ORDER_GAP,
    }));

  const categories = parseCategories([...list.categories, ...contents.list.categories].join(','));
  const categoriesByKey = new Map(categories.map((category) => [category.toLowerCase(), category]));
  const firstOrder = getOrderAfter(storedItems);
  const newItems = sortByOrder(items).map((item, index) => ({
    ...applyDefaultDateKind(item, list.type),
    id: context.createId(),
    listId,
    order: firstOrder + index * ORDER_GAP,
    sectionId:
      storedIdsByTitle.get(titlesByFileId.get(item.sectionId ?? '') ?? '') ?? item.sectionId,
    category: categoriesByKey.get(item.category.toLowerCase()) ?? item.category,
  }));

  // The opening balance is that of whichever statement starts earlier.
  const [fileStart, storedStart] = [getEarliestDate(items), getEarliestDate(storedItems)];
  const startsEarlier =
    storedItems.length === 0 || (fileStart && storedStart && fileStart < storedStart);
  const fileFields = Object.entries(contents.list.fields).filter(
    ([, value]) => value !== undefined,
  );
  const changedValues = {
    categories,
    columns: [...list.columns, ...newColumns],
    threeState: list.threeState || contents.list.threeState,
    fields: startsEarlier ? { ...list.fields, ...Object.fromEntries(fileFields) } : list.fields,
  };
  return {
    lists: [updateRow(list, changedValues)],
    sections: newSections.map(insertRow),
    items: newItems.map(insertRow),
  };
}
