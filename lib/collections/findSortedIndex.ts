/** Binary search for the first index in `sortedValues` whose value does not precede `value`. */
export function findSortedIndex<Value>(
  sortedValues: readonly Value[],
  value: Value,
  compareValues: (first: Value, second: Value) => number,
): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareValues(sortedValues[middle] ?? value, value) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}
