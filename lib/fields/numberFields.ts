import type { FormatContext } from '@/lib/i18n/formatContext';

import type { FieldDefinition } from './fieldDefinition';

export function canBeNegative({ kind, minimum = -Infinity }: FieldDefinition): boolean {
  return minimum < 0 && kind !== 'weight' && kind !== 'distance';
}

/** The unit or currency in which a bare number is read, or undefined for a kind without one. */
export function getUnitLabel(
  { kind }: FieldDefinition,
  { currency, units }: FormatContext,
): string | undefined {
  if (kind === 'money') return currency;
  if (kind === 'weight') return units.itemWeight;
  if (kind === 'distance') return units.distance;
  return undefined;
}
