import { getDay } from '@/lib/dates/localDate';
import { acceptValue, rejectValue } from '@/lib/fields/fieldKind';
import { createExcerpt } from '@/lib/import/cleanText';
import type { LocalDate } from '@/lib/model/values';

import type { ColumnInput, ColumnReader } from './columnReader';
import {
  DATE_ORDERS,
  joinDateParts,
  splitDateCell,
  type DateOrder,
  type DateParts,
} from './dateText';

/** How far ahead a two-digit year may lie. A day-only date is a birthday, and lies in the past. */
const MAX_FUTURE_YEAR_COUNT = 20;

/** Locales that write the month first. Dates with points are day-first everywhere. */
const MONTH_FIRST_LOCALE_PATTERN = /^en$|-(US|PH)\b/;

interface DateCell {
  text: string;
  parts: DateParts;
}

function inferDateOrder(cells: readonly DateCell[], languageTag: string, maxYear: number) {
  const isMonthFirstUsual =
    MONTH_FIRST_LOCALE_PATTERN.test(languageTag) && !/^\d+\./.test(cells[0]?.text ?? '');
  const readCells = (order: DateOrder) => {
    const dates = cells.map(({ parts }) => joinDateParts(parts, order, maxYear));
    return { order, dates, validCount: dates.filter(Boolean).length };
  };
  const usual = readCells(isMonthFirstUsual ? 'mdy' : 'dmy');
  const unusual = readCells(isMonthFirstUsual ? 'dmy' : 'mdy');
  const [best, other] = unusual.validCount > usual.validCount ? [unusual, usual] : [usual, unusual];
  // Most dates with a two-digit year also read year-first, so that order needs a clear lead.
  if (best.validCount * 2 < cells.length && readCells('ymd').validCount > best.validCount * 2) {
    return { order: 'ymd' as const };
  }

  const isTie = best.validCount === other.validCount;
  const ambiguousCell = cells.find((_cell, index) => {
    const [date, otherDate] = [best.dates[index], other.dates[index]];
    return otherDate && date !== otherDate && (isTie || !date);
  });
  return { order: best.order, ambiguousText: ambiguousCell?.text };
}

/** Decides the order of day, month and year once for the whole column. */
export function createDateColumnReader(input: ColumnInput): ColumnReader {
  const { column, field, texts, context } = input;
  const { t } = context;
  const maxYear = context.now.getFullYear() + (field.isDayOnly ? 0 : MAX_FUTURE_YEAR_COUNT);
  const datesByText = new Map<string, LocalDate | undefined>();
  const unorderedCells: DateCell[] = [];
  // A spreadsheet adds midnight to every date of a column that has no times.
  let hasTimes = input.isOwnExport;
  for (const text of texts) {
    const parts = splitDateCell(text);
    if (!parts) continue;
    hasTimes ||= parts.time !== undefined && parts.time !== '00:00';
    if (parts.order) datesByText.set(text, joinDateParts(parts, parts.order, maxYear));
    else unorderedCells.push({ text, parts });
  }

  const id = `dateOrder:${column.index}`;
  const chosenOrder = DATE_ORDERS.find((order) => order === input.answersByQuestionId[id]);
  const inference = inferDateOrder(unorderedCells, context.languageTag, maxYear);
  const order = chosenOrder ?? inference.order;
  for (const { text, parts } of unorderedCells) {
    datesByText.set(text, joinDateParts(parts, order, maxYear));
  }

  const question = {
    id,
    title: t('fileImport.questions.dateOrder', { column: column.label }),
    choices: DATE_ORDERS.map((value) => ({ value, label: t(`fileImport.dateOrders.${value}`) })),
    answer: order,
    openMessage:
      inference.ambiguousText && !chosenOrder
        ? t('fileImport.questions.ambiguousDate', {
            column: column.label,
            text: inference.ambiguousText,
            order: t(`fileImport.dateOrders.${order}`).toLowerCase(),
          })
        : undefined,
  };
  return {
    questions: unorderedCells.length > 0 ? [question] : [],
    parseCell(text) {
      const date = datesByText.get(text);
      if (date) return acceptValue(hasTimes && !field.isDayOnly ? date : getDay(date));
      return rejectValue(t('fields.errors.notDate', { text: createExcerpt(text) }));
    },
  };
}
