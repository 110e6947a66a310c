import type { FormatContext } from '@/lib/i18n/formatContext';
import { formatNumber } from '@/lib/numbers/formatNumber';

/** Formats as "500 g" or "× 3". A single piece has no text. */
export function formatQuantity(
  quantity: number | undefined,
  unit: string | undefined,
  context: FormatContext,
): string | undefined {
  if (quantity === undefined) return unit;
  const quantityText = formatNumber(quantity, context);
  if (unit) return `${quantityText} ${unit}`;
  return quantity === 1 ? undefined : `× ${quantityText}`;
}
