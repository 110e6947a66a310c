import type { FieldValues } from '@/lib/model/values';
import { toSumUnits } from '@/lib/money/money';

/** An item or a list. A previous list type may have stored another kind under the same key. */
interface FieldOwner {
  fields: FieldValues;
}

export function getText({ fields }: FieldOwner, key: string): string | undefined {
  const value = fields[key];
  return typeof value === 'string' && value !== '' ? value : undefined;
}

export function getNumber({ fields }: FieldOwner, key: string): number | undefined {
  const value = fields[key];
  return typeof value === 'number' ? value : undefined;
}

/**
 * Returns a money value times `factor`, in sum units. The product is rounded to the value's own
 * decimals, so that the line totals on screen add up to the list's total.
 */
export function getAmount({ fields }: FieldOwner, key: string, factor = 1): number | undefined {
  const value = fields[key];
  if (typeof value !== 'object' || !('minorUnits' in value)) return undefined;
  return toSumUnits({ ...value, minorUnits: Math.round(value.minorUnits * factor) });
}

/** An item without a quantity counts once. */
export function getQuantity(item: FieldOwner): number {
  return getNumber(item, 'quantity') ?? 1;
}
