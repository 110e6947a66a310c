import isEqual from 'fast-deep-equal';

type Values = Readonly<Record<string, unknown>>;

/**
 * Returns `target` with each property that differs between `from` and `to` set to its value in
 * `to`. All other properties of `target` stay, so a change made in the meantime is kept.
 * The entries of `fields` count as separate properties.
 */
export function copyChangedValues<Row extends object>(target: Row, from: Row, to: Row): Row {
  const result: Record<string, unknown> = { ...(target as Values) };
  for (const key of new Set([...Object.keys(from), ...Object.keys(to)])) {
    const fromValue = (from as Values)[key];
    const toValue = (to as Values)[key];
    if (isEqual(fromValue, toValue)) continue;
    if (key === 'fields') {
      result[key] = copyChangedValues(
        result[key] as Values,
        fromValue as Values,
        toValue as Values,
      );
    } else if (toValue === undefined) {
      delete result[key];
    } else {
      result[key] = toValue;
    }
  }
  return result as Row;
}
