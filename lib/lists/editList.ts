import { updateRow, type ChangeSet, type RowChange } from '@/lib/changes/changeSet';
import { getOwnedSections, type OperationContext } from '@/lib/changes/operationContext';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { adaptItemToType } from '@/lib/items/adaptItem';
import { getOrderedItems } from '@/lib/items/itemIndex';
import { getSectionItems } from '@/lib/items/sectionItems';
import { listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY, type Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { closeLevelGaps } from '@/lib/outline/levels';

import { matchCategory } from './categories';
import { migrateColumnValues } from './columns';
import type { ListSettings } from './listForm';

/** True when saving `edits` may change items, which must then be loaded. */
export function affectsItems({ type, categories, columns }: Partial<ListSettings>): boolean {
  return Boolean(type ?? categories ?? columns);
}

/** Applies `edits` to the list, and adapts its items to its new categories, columns and type. */
export function computeListEdit(
  context: OperationContext,
  listId: string,
  edits: Partial<ListSettings>,
  formatContext: FormatContext,
): ChangeSet {
  const list = context.lists.get(listId);
  if (!list || Object.keys(edits).length === 0) return {};
  const listChange = updateRow(list, { ...edits, fields: { ...list.fields, ...edits.fields } });
  if (!affectsItems(edits)) return { lists: [listChange] };

  const { categories, columns, type } = edits;
  const { itemsById } = context.getItemIndex(listId);
  const items =
    type && listTypes[type].hasLevels
      ? getItemsWithoutLevelGaps(context, list)
      : getOrderedItems(context.getItemIndex(listId));

  const itemChanges = items.flatMap((item): RowChange<Item>[] => {
    let after = columns ? migrateColumnValues(item, list.columns, columns, formatContext) : item;
    if (type) after = adaptItemToType(after, list.type, type);
    const category = categories ? matchCategory(item.category, categories) : item.category;
    if (category !== item.category) after = { ...after, category };
    const before = itemsById.get(item.id);
    return after === before ? [] : [{ id: item.id, before, after }];
  });
  return { lists: [listChange], items: itemChanges };
}

/** Rows keep their levels under another type, where moving or deleting one can leave a gap. */
function getItemsWithoutLevelGaps(context: OperationContext, list: List): Item[] {
  const sectionIds = [
    undefined,
    ...getOwnedSections(context.sections, list.id).map(({ id }) => id),
  ];
  return sectionIds.flatMap((id) => closeLevelGaps(getSectionItems(context, list.id, id)));
}

export function countUncategorizedItems({ items = [] }: ChangeSet): number {
  return items.filter(
    ({ before, after }) => before?.category !== NO_CATEGORY && after?.category === NO_CATEGORY,
  ).length;
}
