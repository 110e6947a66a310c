import { useState } from 'react';

const PAGE_ROW_COUNT = 50;

/** Limits how many rows of an unbounded group are mounted inside a plain scroll view. */
export function useRowLimit() {
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  return {
    rowLimit,
    showMoreRows: () => setRowLimit(rowLimit + PAGE_ROW_COUNT),
    showRow: (index: number) => setRowLimit(Math.max(rowLimit, index + 1)),
  };
}
