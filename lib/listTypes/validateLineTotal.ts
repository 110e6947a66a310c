import type { FormatContext } from '@/lib/i18n/formatContext';
import { MAX_MAGNITUDE } from '@/lib/model/values';
import { toSumUnits } from '@/lib/money/money';

import type { FieldError } from './listTypeDefinition';

const MAX_LINE_TOTAL = toSumUnits({ minorUnits: MAX_MAGNITUDE, exponent: 0 });

/**
 * Checks a value times the item's quantity, in the unit of its total. An inexact product would
 * leave its rounding error in the stored total even after the item is deleted.
 */
export function validateLineTotal(
  lineTotal: number | undefined,
  { t }: FormatContext,
): FieldError | undefined {
  if (lineTotal === undefined || Math.abs(lineTotal) < MAX_LINE_TOTAL) return undefined;
  return { fieldKey: 'quantity', message: t('listTypes.errors.lineTotalTooLarge') };
}
