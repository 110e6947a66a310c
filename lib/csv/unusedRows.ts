import { findTitleColumn } from './mapColumns';
import type { CsvRow } from './parseCsvRows';
import type { ColumnPlan } from './planColumns';

/** A spreadsheet's formulas and check boxes leave "0" and "FALSE" where nothing was entered. */
export function isUnsetCell(cell: string): boolean {
  return /^\s*([$€£]?0([.,]0+)?%?|false)?\s*$/i.test(cell);
}

/** Drops the rows of a template that were never filled in. */
export function dropUnusedRows(rows: readonly CsvRow[], plan: ColumnPlan): readonly CsvRow[] {
  const titleIndex = findTitleColumn(plan.mapping)?.index;
  if (titleIndex === undefined || plan.isOwnExport) return rows;
  return rows.filter(({ cells }) => cells[titleIndex]?.trim() || !cells.every(isUnsetCell));
}
