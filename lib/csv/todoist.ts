import { casual } from 'chrono-node/en';

import { convertParsedDate } from '@/lib/dates/convertParsedDate';
import { toLocalDay } from '@/lib/dates/localDate';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { joinLines } from '@/lib/import/cleanText';
import type { RepeatFrequency } from '@/lib/model/item';

import { normalizeName } from './columnName';
import type { CsvRow } from './parseCsvRows';

const REQUIRED_NAMES = ['type', 'content', 'priority', 'indent'];
const CONVERTED_HEADER = ['task', 'note', 'date', 'repeat', 'section'];
/** These columns are converted, or only say how to read another column. */
const CONSUMED_NAMES = new Set([
  'type',
  'content',
  'description',
  'indent',
  'date',
  'datelang',
  'timezone',
]);
const MAX_DATE_TEXT_LENGTH = 80;

const REPEAT_PATTERNS: readonly (readonly [RepeatFrequency, RegExp])[] = [
  ['daily', /^(every day|daily)\b/],
  ['weekdays', /^every (work|week)day\b/],
  ['weekly', /^(every week|weekly)\b|^every(?= (mon|tue|wed|thu|fri|sat|sun)(?!th))/],
  ['monthly', /^(every month|monthly)\b/],
  ['yearly', /^(every year|yearly)\b/],
];

/** Reads text such as "tomorrow at 5pm" or "every friday". It must be understood in full. */
function parseDueDate(text: string, now: Date): { date: string; repeat?: string } | undefined {
  if (text.length > MAX_DATE_TEXT_LENGTH) return undefined;
  const lowerCaseText = text.toLowerCase();
  const [repeat, pattern] =
    REPEAT_PATTERNS.find(([, candidate]) => candidate.test(lowerCaseText)) ?? [];
  const dateText = (pattern ? lowerCaseText.replace(pattern, '') : lowerCaseText).trim();
  if (dateText === '') return repeat && { date: toLocalDay(now), repeat };

  const [result] = casual.parse(dateText, now, { forwardDate: true });
  if (result?.text !== dateText || result.end) return undefined;
  const date = convertParsedDate(result.start);
  return date ? { date, repeat } : undefined;
}

/**
 * Todoist's rows are tasks, sections, comments and view settings. This rewrites them as one row per
 * task, and returns undefined for any other file.
 */
export function convertTodoistRows(
  rows: readonly CsvRow[],
  { t, now }: FormatContext,
): CsvRow[] | undefined {
  const [header, ...dataRows] = rows;
  const names = header?.cells.map(normalizeName) ?? [];
  if (!header || !REQUIRED_NAMES.every((name) => names.includes(name))) return undefined;

  const otherIndexes = names.flatMap((name, index) => (CONSUMED_NAMES.has(name) ? [] : index));
  const getOtherCells = (cells: readonly string[]) =>
    otherIndexes.map((index) => cells[index] ?? '');
  const convertedRows: CsvRow[] = [
    { ...header, cells: [...CONVERTED_HEADER, ...getOtherCells(header.cells)] },
  ];
  const dueDatesByText = new Map<string, ReturnType<typeof parseDueDate>>();
  const ancestorTasks: string[] = [];
  let section = '';
  let taskCells: string[] | undefined;

  for (const { number, cells } of dataRows) {
    const getCell = (name: string) => cells[names.indexOf(name)]?.trim() ?? '';
    const [type, content, dateText] = [
      getCell('type').toLowerCase(),
      getCell('content'),
      getCell('date'),
    ];
    if (type === 'meta') continue;
    if (type === 'section') {
      section = content;
      convertedRows.push({ number, cells: ['', '', '', '', section] });
      continue;
    }
    if (type === 'note' && taskCells) {
      taskCells[1] = joinLines([taskCells[1], content]) ?? '';
      continue;
    }

    const depth = Math.max(1, Number.parseInt(getCell('indent'), 10) || 1);
    ancestorTasks.length = Math.min(ancestorTasks.length, depth - 1);
    const parentTask = ancestorTasks.at(-1);
    ancestorTasks.push(content);

    if (!dueDatesByText.has(dateText)) dueDatesByText.set(dateText, parseDueDate(dateText, now));
    const dueDate = dueDatesByText.get(dateText);
    const note = joinLines([
      getCell('description'),
      parentTask && t('fileImport.todoist.parentTask', { task: parentTask }),
      dateText && !dueDate ? t('fileImport.todoist.due', { text: dateText }) : undefined,
    ]);
    taskCells = [
      content,
      note ?? '',
      dueDate?.date ?? '',
      dueDate?.repeat ?? '',
      section,
      ...getOtherCells(cells),
    ];
    convertedRows.push({ number, cells: taskCells });
  }
  return convertedRows;
}
