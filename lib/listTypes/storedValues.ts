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

/** Returns a money value in sum units. */
export function getAmount({ fields }: FieldOwner, key: string): number | undefined {
  const value = fields[key];
  return typeof value === 'object' && 'minorUnits' in value ? toSumUnits(value) : undefined;
}

/** An item without a quantity counts once. */
export function getQuantity(item: FieldOwner): number {
  return getNumber(item, 'quantity') ?? 1;
}
