/**
 * Named integer sums over a list's items. Integers add exactly, so a change updates them by its
 * difference and never needs the other items. A sum of zero has no key.
 *
 * Every list has `itemCount`, `activeCount` (items that are not inactive) and `completedCount`.
 */
export type Totals = Readonly<Record<string, number | undefined>>;

export const EMPTY_TOTALS: Totals = {};

/** Adds `sign` times `addend` to `target`, in place. */
export function accumulateTotals(
  target: Record<string, number | undefined>,
  addend: Totals,
  sign: 1 | -1 = 1,
): void {
  for (const key in addend) {
    const sum = (target[key] ?? 0) + sign * (addend[key] ?? 0);
    if (sum === 0) delete target[key];
    else target[key] = sum;
  }
}

export function addTotals(first: Totals, second: Totals): Totals {
  const sum = { ...first };
  accumulateTotals(sum, second);
  return sum;
}
