/** The length of the gap between two slices, as a fraction of the ring. */
const SLICE_GAP = 0.008;

export interface DonutSlice {
  /** Fractions of the ring, clockwise from the top. */
  start: number;
  length: number;
}

/** `values` must be positive. A slice narrower than the gap keeps half of its share. */
export function calculateDonutSlices(values: readonly number[]): DonutSlice[] {
  const total = values.reduce((sum, value) => sum + value, 0);
  let start = 0;
  return values.map((value) => {
    const share = value / total;
    const gap = values.length > 1 ? Math.min(SLICE_GAP, share / 2) : 0;
    const slice = { start: start + gap / 2, length: share - gap };
    start += share;
    return slice;
  });
}

/** Each value as a fraction of the largest one. A negative value gives 0. */
export function scaleToMaximum(values: readonly number[]): number[] {
  const maximum = Math.max(...values);
  return values.map((value) => (value > 0 ? value / maximum : 0));
}

export interface StepChartPaths {
  line: string;
  area: string;
  /** The y coordinate of zero, if a value is negative. */
  zeroY?: number;
}

/** SVG paths with one step of equal width per value. The scale always includes zero. */
export function createStepChartPaths(
  values: readonly number[],
  width: number,
  height: number,
  inset: number,
): StepChartPaths {
  const minimum = Math.min(0, ...values);
  const range = Math.max(0, ...values) - minimum || 1;
  const getY = (value: number) =>
    height - inset - ((value - minimum) / range) * (height - 2 * inset);
  const stepWidth = width / values.length;
  const line = values
    .map((value, index) => `${index === 0 ? 'M0 ' : 'V'}${getY(value)}H${(index + 1) * stepWidth}`)
    .join('');
  return { line, area: `${line}V${getY(0)}H0Z`, zeroY: minimum < 0 ? getY(0) : undefined };
}
