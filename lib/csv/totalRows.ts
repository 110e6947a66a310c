import type { FormatContext } from '@/lib/i18n/formatContext';
import { createExcerpt } from '@/lib/import/cleanText';
import { getNumber } from '@/lib/listTypes/storedValues';
import { NO_CATEGORY, type Item } from '@/lib/model/item';

import { isMeasurementUnit } from './columnName';
import { createMeasure } from './createMeasure';
import { isCurrencyMarker } from './currencyMarkers';
import { splitDateText } from './dateText';
import { getFilledCells, type CsvColumn } from './findTable';
import type { CsvRow } from './parseCsvRows';
import type { ColumnPlan } from './planColumns';
import type { Entry } from './readEntries';
import { createEntryExcerpt, type RowExcerpt } from './rowNotices';
import { markSummingHeadings } from './summingHeadings';

const TOTAL_LABELS = [
  '(grand |sub[- ]?)?totals?( (base |pack |worn )?(weight|cost|amount|price|spent|expenses|debits|credits|worn|consumables?))?',
  '(base|pack|worn|consumables?|skin[- ]?out) weight',
  'sum|summe|zwischensumme|gesamt',
];
const TOTAL_LABEL_PATTERN = new RegExp(`^ *(${TOTAL_LABELS.join('|')})( ?\\(.*\\))?[ :]*$`, 'i');
/** "Shelter total" is a total, but "Total cereal" is not, so this word alone decides nothing. */
const TOTAL_WORD_PATTERN = /^(sub[- ]?)?totals?\b:?|\b(sub[- ]?)?totals?:?$/i;
/** Our export writes an empty section or list as a row with only these, and either can be "Total". */
const NAME_COLUMN_KEYS = ['section', 'listcategories'];

function isFigure(cell: string): boolean {
  if (isMeasurementUnit(cell) || isCurrencyMarker(cell)) return true;
  // "12 items" is a figure, and "12 Main Street" is not.
  const wordCount = cell.match(/\p{L}{4,}/gu)?.length ?? 0;
  return wordCount <= 1 && /^\P{L}*(\p{L}{1,3} ?)?[\d¼-¾]/u.test(cell) && !splitDateText(cell);
}

/** True for a row of figures whose only text is a label such as "Total" or "Base weight". */
export function isTotalRow(row: CsvRow, columns: readonly CsvColumn[]): boolean {
  const labelIndex = row.cells.findIndex((cell) => TOTAL_LABEL_PATTERN.test(cell));
  if (labelIndex < 0 || NAME_COLUMN_KEYS.includes(columns[labelIndex]?.key ?? '')) return false;
  const cells = getFilledCells(row);
  return cells.length > 1 && cells.filter((cell) => !isFigure(cell)).length === 1;
}

/** Sets aside the totals that `isTotalRow` cannot tell from items without the rows above them. */
export function separateSubtotals(
  allEntries: readonly Entry[],
  plan: ColumnPlan,
  context: FormatContext,
) {
  const totalRows: RowExcerpt[] = [];
  if (plan.isOwnExport) return { entries: allEntries, totalRows };

  const { getValue, formatValue, equalsSum } = createMeasure(plan);
  const isLedger = plan.hasAmounts && allEntries.some(({ item }) => item.date);
  let group = { name: '', sum: 0, itemCount: 0, hasTitles: true };
  const table = { sum: 0, itemCount: 0 };

  function isSubtotal(item: Item): boolean {
    const { title, date } = item;
    const isLabel = title !== undefined && TOTAL_LABEL_PATTERN.test(title);
    if (title !== undefined && !isLabel && !TOTAL_WORD_PATTERN.test(title)) return false;
    const value = getValue(item);
    if (value === 0) return false;
    const sumsRows = (minCount: number) =>
      [group, table].some(({ sum, itemCount }) => itemCount >= minCount && equalsSum(value, sum));
    if (title === undefined) return !date && group.hasTitles && sumsRows(group.name ? 1 : 2);
    if (date) return sumsRows(2);
    const namesGroup = title.replace(TOTAL_WORD_PATTERN, '').trim().toLowerCase() === group.name;
    // A backpack can be listed as "Pack weight", with a quantity like any other gear.
    const isBareLabel = isLabel && getNumber(item, 'quantity') !== 1;
    return isLedger || namesGroup || isBareLabel || sumsRows(2);
  }

  const entries = allEntries.filter(({ item, isHeading, rowNumber }) => {
    const isTotal = !isHeading && isSubtotal(item);
    const category = item.category === NO_CATEGORY ? undefined : item.category;
    const name = (isHeading ? item.title : category)?.toLowerCase() ?? group.name;
    if (isTotal || isHeading || name !== group.name) {
      group = { name, sum: 0, itemCount: 0, hasTitles: true };
    }
    if (isTotal) {
      const text = createExcerpt(item.title ?? formatValue(getValue(item), context));
      totalRows.push({ row: rowNumber, text });
    } else if (!isHeading) {
      const value = getValue(item);
      group.hasTitles &&= item.title !== undefined;
      group.sum += value;
      group.itemCount += 1;
      table.sum += value;
      table.itemCount += 1;
    }
    return !isTotal;
  });

  const headings = plan.type === 'packWeight' ? markSummingHeadings(entries, plan) : [];
  return { entries, totalRows: [...totalRows, ...headings.map(createEntryExcerpt)] };
}
