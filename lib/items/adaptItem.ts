import { listTypes } from '@/lib/listTypes/listTypes';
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
  const isSignInverted =
    listTypes[sourceType].hasPositiveOutflows !== listTypes[targetType].hasPositiveOutflows;
  return isSignInverted ? negateAmount(taggedItem) : taggedItem;
}

function negateAmount(item: Item): Item {
  const { amount } = item.fields;
  if (typeof amount !== 'object' || !('minorUnits' in amount) || amount.minorUnits === 0) {
    return item;
  }
  const negatedAmount = { ...amount, minorUnits: -amount.minorUnits };
  return { ...item, fields: { ...item.fields, amount: negatedAmount } };
}
