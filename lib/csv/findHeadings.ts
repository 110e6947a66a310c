import type { TFunction } from 'i18next';

import { cleanText, createExcerpt } from '@/lib/import/cleanText';
import type { ImportOptions, ImportQuestion } from '@/lib/import/importTypes';

import { parseState } from './auxiliaryTargets';
import { splitDateCell } from './dateText';
import { isDecorated, isGearCategory, isUpperCase, removeDecoration } from './headingText';
import { findMappedColumn, findTitleColumn } from './mapColumns';
import type { CsvRow } from './parseCsvRows';
import type { ColumnPlan } from './planColumns';
import { isUnsetCell } from './unusedRows';

/** A row with text in only one cell: a heading, or an item without details. */
interface Candidate {
  row: CsvRow;
  text: string;
  columnIndex: number;
  isFirstRow: boolean;
  /** True if a blank row or a row of totals comes before it. */
  followsGap: boolean;
}

const QUESTION_ID = 'headings';

function findOnlyCellIndex(
  cells: readonly string[],
  ignoredIndexes: readonly number[],
): number | undefined {
  let onlyIndex: number | undefined;
  for (let index = 0; index < cells.length; index++) {
    if (ignoredIndexes.includes(index) || isUnsetCell(cells[index] ?? '')) continue;
    if (onlyIndex !== undefined) return undefined;
    onlyIndex = index;
  }
  return onlyIndex;
}

/** In a gear sheet, an unknown column without gaps, such as row numbers, runs through headings. */
function findFilledDownIndexes(rows: readonly CsvRow[], plan: ColumnPlan): number[] {
  if (plan.type !== 'packWeight') return [];
  return plan.labelledColumns
    .map(({ index }) => index)
    .filter((index) => rows.every(({ cells }) => cells[index]));
}

function findCandidates(rows: readonly CsvRow[], plan: ColumnPlan): Candidate[] {
  const ignoredIndexes = findFilledDownIndexes(rows, plan);
  const candidates: Candidate[] = [];
  const columnIndexes = rows.map(({ cells }) => findOnlyCellIndex(cells, ignoredIndexes));
  // The rows after the last full one are a footer, or items without details.
  rows.slice(0, columnIndexes.lastIndexOf(undefined) + 1).forEach((row, index) => {
    const columnIndex = columnIndexes[index];
    if (columnIndex === undefined) return;
    const text = cleanText(row.cells[columnIndex] ?? '');
    if (!/\p{L}/u.test(text) || splitDateCell(text) || parseState(text)) return;
    const followsGap = rows[index - 1]?.number !== row.number - 1;
    candidates.push({ row, text, columnIndex, isFirstRow: index === 0, followsGap });
  });
  return candidates;
}

/** Where most `candidates` follow a gap, one that does not is an item such as "GPS". */
function keepSeparatedCandidates(candidates: readonly Candidate[]): readonly Candidate[] {
  const separated = candidates.filter(({ followsGap }) => followsGap);
  return separated.length > 1 && separated.length * 2 > candidates.length ? separated : candidates;
}

/** Returns the headings that their spelling marks, such as "SHELTER" or "Shelter:". */
function findMarkedHeadings(candidates: readonly Candidate[], plan: ColumnPlan) {
  const titles = findTitleColumn(plan.mapping)?.samples ?? [];
  const isUpperCaseUsual = titles.filter(isUpperCase).length * 4 > titles.length * 3;
  const headings = keepSeparatedCandidates(
    candidates.filter(({ text }) => isDecorated(text) || (!isUpperCaseUsual && isUpperCase(text))),
  );
  const isPattern =
    headings.length > 1
      ? headings[0]?.isFirstRow || headings.every(({ followsGap }) => followsGap)
      : headings.some(
          ({ isFirstRow, text }) => isFirstRow && (isDecorated(text) || isGearCategory(text)),
        );
  return isPattern ? headings : [];
}

/**
 * Decides among the rows that have only a title. Without a mark in the spelling, only a gear sheet
 * that starts with such a row can have headings, because its items normally have weights.
 */
function inferTitleHeadings(candidates: readonly Candidate[], plan: ColumnPlan) {
  const markedHeadings = findMarkedHeadings(candidates, plan);
  if (markedHeadings.length > 0) {
    // Outside a gear sheet, upper case alone can also be a brand or an urgent task.
    const isCertain =
      plan.type === 'packWeight' ||
      markedHeadings.every(({ text, followsGap }) => followsGap || isDecorated(text));
    return { headings: markedHeadings, isLikely: true, isCertain };
  }

  const [first] = candidates;
  if (plan.type !== 'packWeight' || !first?.isFirstRow) return undefined;
  const separated = candidates.filter(({ followsGap }) => followsGap);
  const hasGaps = separated.length > 1;
  const headings = hasGaps ? separated : candidates;
  const hasCategoryName = headings.some(({ text }) => isGearCategory(text));
  return { headings, isLikely: hasGaps || hasCategoryName, isCertain: hasGaps && hasCategoryName };
}

/** True for text alone in the category or date column, left of the titles: it cannot be an item. */
function isInHeadingColumn({ columnIndex }: Candidate, { mapping }: ColumnPlan): boolean {
  return (
    columnIndex < (findTitleColumn(mapping)?.index ?? 0) &&
    ['category', 'date'].some((key) => findMappedColumn(mapping, key)?.index === columnIndex)
  );
}

/** Finds the rows that name the group of the rows below them, as "SHELTER" does in a gear sheet. */
export function findHeadings(
  rows: readonly CsvRow[],
  plan: ColumnPlan,
  { answersByQuestionId = {} }: ImportOptions,
  t: TFunction,
): { textsByRow: Map<CsvRow, string>; questions: ImportQuestion[] } {
  const hasColumns = plan.layout.columns.length > 1;
  const candidates = hasColumns && !plan.isOwnExport ? findCandidates(rows, plan) : [];
  const isCertainHeading = (candidate: Candidate) =>
    candidate.row.isAboveHeader || isInHeadingColumn(candidate, plan);
  // A heading that spans the table is saved in the first column, whichever that is.
  const titleIndex = findTitleColumn(plan.mapping)?.index;
  const inference = inferTitleHeadings(
    candidates.filter(
      (candidate) =>
        !isCertainHeading(candidate) && [0, titleIndex].includes(candidate.columnIndex),
    ),
    plan,
  );

  const chosenAnswer = answersByQuestionId[QUESTION_ID];
  const answer = chosenAnswer ?? (inference?.isLikely ? 'headings' : 'items');
  const titleHeadings = inference && answer === 'headings' ? inference.headings : [];
  const textsByRow = new Map(
    [...candidates.filter(isCertainHeading), ...titleHeadings].map(({ row, text }) => [
      row,
      removeDecoration(text),
    ]),
  );
  if (!inference) return { textsByRow, questions: [] };

  const text = createExcerpt(inference.headings[0]?.text ?? '');
  const question: ImportQuestion = {
    id: QUESTION_ID,
    title: t('fileImport.questions.headings', { text }),
    choices: (['headings', 'items'] as const).map((value) => ({
      value,
      label: t(`fileImport.answers.${value}`),
    })),
    answer,
    openMessage:
      chosenAnswer || inference.isCertain ? undefined : t('fileImport.questions.ambiguousHeadings'),
  };
  return { textsByRow, questions: [question] };
}
