import { getDay, toLocalDay } from '@/lib/dates/localDate';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { ImportOptions, ImportQuestion } from '@/lib/import/importTypes';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { FieldValues } from '@/lib/model/values';

import { isVoidStatus } from './auxiliaryTargets';
import type { CsvTable } from './findTable';
import { findMappedColumn } from './mapColumns';
import type { CsvRow } from './parseCsvRows';
import type { ColumnPlan } from './planColumns';
import type { Entry } from './readEntries';
import { createEntryExcerpt, createRowExcerpt, describeSkippedRows } from './rowNotices';
import {
  deriveOpeningBalance,
  getEntryAmount,
  isNewestFirst,
  separateBalanceRows,
  toBalanceStep,
} from './runningBalance';
import { applyFees, applySignConvention } from './statementAmounts';

interface Statement {
  entries: readonly Entry[];
  listValues: FieldValues;
  notices: string[];
  questions: ImportQuestion[];
}

/** Sets aside declined and reverted transactions, which moved no money. */
export function separateVoidRows({ rows, columns }: CsvTable, plan: ColumnPlan) {
  if (!plan.hasAmounts || plan.isOwnExport) return { validRows: rows, voidRows: [] };
  const statusColumn = findMappedColumn(plan.mapping, 'state');
  // PayPal lists holds and authorizations, with the balance impact "Memo".
  const impactColumn = columns.find(({ key }) => key === 'balanceimpact');
  const getCell = ({ cells }: CsvRow, columnIndex = -1) => cells[columnIndex]?.trim() ?? '';
  const isVoid = (row: CsvRow) =>
    (statusColumn && isVoidStatus(getCell(row, statusColumn.index))) ||
    (impactColumn && /^memo$/i.test(getCell(row, impactColumn.index)));
  const voidRows = new Set(rows.filter(isVoid));
  return {
    validRows: rows.filter((row) => !voidRows.has(row)),
    voidRows: [...voidRows].map(createRowExcerpt),
  };
}

/** The running balance orders the transactions of one day by their manual order. */
function reverseManualOrder(entries: readonly Entry[]): void {
  const orders = entries.map(({ item }) => item.order).reverse();
  entries.forEach(({ item }, index) => (item.order = orders[index] ?? item.order));
}

/** A statement lists what the bank has posted. A pending row comes last and has no balance yet. */
function clearPostedEntries(chronologicalEntries: readonly Entry[], now: Date): void {
  const today = toLocalDay(now);
  const postedCount =
    chronologicalEntries.map(({ balance }) => balance !== undefined).lastIndexOf(true) + 1 ||
    chronologicalEntries.length;
  for (const { item } of chronologicalEntries.slice(0, postedCount)) {
    if (item.date && getDay(item.date) <= today) item.state = 'completed';
  }
}

function settleAccount(
  entries: readonly Entry[],
  plan: ColumnPlan,
  options: ImportOptions,
  context: FormatContext,
): Statement {
  const { transactions, openingRows, closingRows } = separateBalanceRows(entries);
  const isReversed = isNewestFirst(transactions);
  if (isReversed) reverseManualOrder(transactions);
  const sortChronologically = (rows: readonly Entry[]) => (isReversed ? [...rows].reverse() : rows);
  const chronologicalEntries = sortChronologically(transactions);

  const questions = applyFees(chronologicalEntries, plan, options, context);
  const hasStatus = findMappedColumn(plan.mapping, 'state') !== undefined;
  if (!hasStatus) clearPostedEntries(chronologicalEntries, context.now);

  const toStatedBalance = (entry?: Entry) => ({
    balance: entry && (entry.balance ?? getEntryAmount(entry)),
  });
  const hasBalances = transactions.some(({ balance }) => balance);
  // The bank's balance leaves out a pending row, wherever the file lists it.
  const isPending = ({ item, balance }: Entry) =>
    hasStatus && hasBalances && !balance && item.state !== 'completed';
  const [openingRow, ...laterOpeningRows] = sortChronologically(openingRows);
  const [closingRow, ...earlierClosingRows] = [...sortChronologically(closingRows)].reverse();
  const unusedRows = [...laterOpeningRows, ...earlierClosingRows].map(createEntryExcerpt);
  const derivation = deriveOpeningBalance([
    toStatedBalance(openingRow),
    ...chronologicalEntries.filter((entry) => !isPending(entry)).map(toBalanceStep),
    toStatedBalance(closingRow),
  ]);
  const isMismatch = derivation?.isConsistent === false;
  return {
    entries: transactions,
    listValues: derivation ? { openingBalance: derivation.openingBalance } : {},
    notices: [
      ...describeSkippedRows('balanceRows', unusedRows, context.t),
      ...(isMismatch ? [context.t('fileImport.notices.balanceMismatch')] : []),
    ],
    questions,
  };
}

/** Applies the conventions of a bank's file: signs, fees, row order, balances and cleared rows. */
export function settleStatement(
  entries: readonly Entry[],
  plan: ColumnPlan,
  options: ImportOptions,
  context: FormatContext,
): Statement {
  const unchanged: Statement = { entries, listValues: {}, notices: [], questions: [] };
  if (!plan.hasAmounts || plan.isOwnExport) return unchanged;

  const signQuestions = applySignConvention(entries, plan, options, context);
  const statement = listTypes[plan.type].listFields
    ? settleAccount(entries, plan, options, context)
    : { ...unchanged, questions: applyFees(entries, plan, options, context) };
  return { ...statement, questions: [...signQuestions, ...statement.questions] };
}
