import { updateRow, type ChangeSet, type RowChange } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import { insertItems } from '@/lib/items/insertItems';
import { changeItemStates } from '@/lib/items/itemState';
import { matchCategory } from '@/lib/lists/categories';
import { NO_CATEGORY, type Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { FieldValues } from '@/lib/model/values';

import type { ShoppingEntry } from './parseShoppingText';
import { findInHistory, type ShoppingHistory } from './shoppingHistory';
import { isWeightOrVolumeUnit } from './shoppingUnits';

/**
 * An entry with the title of a completed or inactive item reopens that item. Any other becomes a
 * new item, with the category, store and price that `history` has for its title.
 */
export function addShoppingEntries(
  context: OperationContext,
  list: List,
  entries: readonly ShoppingEntry[],
  history: ShoppingHistory,
): ChangeSet {
  const { itemsById } = context.getItemIndex(list.id);
  const reopeningsById = new Map<string, RowChange<Item>>();
  const newItemValues: Partial<Item>[] = [];

  for (const entry of entries) {
    const knownItem = findInHistory(history, entry.title);
    const item = knownItem && itemsById.get(knownItem.id);
    if (item && item.state !== 'normal' && !reopeningsById.has(item.id)) {
      const reopenedItem = changeItemStates(context, [item], 'normal').items?.[0]?.after;
      const fields = applyQuantity(item.fields, entry);
      reopeningsById.set(item.id, updateRow(item, { ...reopenedItem, fields }));
    } else {
      const { category = NO_CATEGORY, fields = {} } = knownItem ?? {};
      const { quantity, unit, price, storeName } = fields;
      newItemValues.push({
        title: entry.title,
        category: matchCategory(category, list.categories),
        fields: applyQuantity({ quantity, unit, price, storeName }, entry),
      });
    }
  }

  const insertions = insertItems(context, list.id, newItemValues).items ?? [];
  return { items: [...reopeningsById.values(), ...insertions] };
}

/** Drops the price where it was for another unit, or for another weight or volume. */
function applyQuantity(fields: FieldValues, { quantity, unit }: ShoppingEntry): FieldValues {
  if (quantity === undefined) return fields;
  const isPriceValid =
    unit === fields.unit && (quantity === fields.quantity || !isWeightOrVolumeUnit(unit ?? ''));
  return { ...fields, quantity, unit, price: isPriceValid ? fields.price : undefined };
}
