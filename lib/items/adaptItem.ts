import { getFieldValue, setFieldValue } from '@/lib/fields/fieldAccess';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import { findTransactionAmountField, listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { ListTypeId } from '@/lib/model/list';

/** Gives an untagged date the default tag of `type`, because only tagged dates reach Today. */
export function applyDefaultDateKind(item: Item, type: ListTypeId): Item {
  const dateKind = listTypes[type].defaultDateKind;
  return item.date && !item.dateKind && dateKind ? { ...item, dateKind } : item;
}

/** Keeps the meaning of the item's values when its type changes. Returns `item` if none changes. */
export function adaptItemToType(item: Item, sourceType: ListTypeId, targetType: ListTypeId): Item {
  const taggedItem = applyDefaultDateKind(item, targetType);
  const { hasPositiveOutflows } = listTypes[sourceType];
  if (hasPositiveOutflows === listTypes[targetType].hasPositiveOutflows) return taggedItem;
  // The type without positive outflows may hide the amount, and then has no such field.
  const amountField = findTransactionAmountField(hasPositiveOutflows ? sourceType : targetType);
  return amountField ? negateAmount(taggedItem, amountField) : taggedItem;
}

function negateAmount(item: Item, amountField: FieldDefinition): Item {
  const amount = getFieldValue(item, amountField);
  if (typeof amount !== 'object' || !('minorUnits' in amount) || amount.minorUnits === 0) {
    return item;
  }
  return setFieldValue(item, amountField, { ...amount, minorUnits: -amount.minorUnits });
}
