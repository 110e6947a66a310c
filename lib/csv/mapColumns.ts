import { fieldKinds } from '@/lib/fields/fieldKinds';
import { parseDegreesText } from '@/lib/geo/parseCoordinateText';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { FRACTION_SOURCE } from '@/lib/numbers/fractions';

import { isDegreesKey } from './auxiliaryTargets';
import { SOURCE_PROFILES } from './columnSynonyms';
import type { ColumnTarget } from './columnTargets';
import { splitDateCell } from './dateText';
import { isNumberText, type CsvColumn } from './findTable';
import { splitNumberText } from './numberText';

/** The target of each mapped column. Among the columns of one target, earlier entries win. */
export type ColumnMapping = Map<CsvColumn, ColumnTarget>;

/** These take every matching column, because a contact has several or has them in parts. */
const REPEATABLE_TARGET_KEYS = new Set(['phone', 'email', 'addressPart']);

const LEADING_NUMBER_PATTERN = new RegExp(
  String.raw`^(${FRACTION_SOURCE}|\d*[.,]?\d+)( ?\p{L}|[.,]|$)`,
  'u',
);

/** A name such as "Type" or "Level" selects a target only if the values fit it too. */
function fitsValues(target: ColumnTarget, { samples }: CsvColumn, context: FormatContext): boolean {
  const { field, parseKeyword } = target;
  // A board has its own words for open tasks, so one word such as "Done" identifies the column.
  const isStateWord = (text: string) => text.length > 3 && parseKeyword?.(text);
  if (field.key === 'state' && samples.some(isStateWord)) return true;
  if (parseKeyword)
    return samples.filter((text) => parseKeyword(text)).length * 2 >= samples.length;
  return samples.some((text) => {
    if (isDegreesKey(field.key)) return parseDegreesText(text) !== undefined;
    if (field.kind === 'date') return splitDateCell(text) !== undefined;
    if (field.kind === 'money') return isNumberText(text);
    if (field.key === 'quantity' && LEADING_NUMBER_PATTERN.test(text)) return true;
    if (field.kind === 'integer' || field.kind === 'decimal') return splitNumberText(text);
    if (field.kind === 'weight' || field.kind === 'distance')
      return LEADING_NUMBER_PATTERN.test(text);
    return (
      field.kind === 'boolean' || fieldKinds[field.kind].parseCsv(text, field, context).isValid
    );
  });
}

/** The primary text chooses first and the secondary text last, since their synonyms overlap. */
function getPriority({ field }: ColumnTarget): number {
  if (field.property === 'title') return 0;
  return field.property === 'content' ? 2 : 1;
}

export function mapColumns(
  columns: readonly CsvColumn[],
  targets: readonly ColumnTarget[],
  context: FormatContext,
): ColumnMapping {
  const profile = SOURCE_PROFILES.find(({ requiredNames }) =>
    requiredNames.every((name) => columns.some(({ key }) => key === name)),
  );
  const candidates = columns.filter(({ dataColumn }) => !dataColumn);
  const getName = ({ key }: CsvColumn) => profile?.meaningsByName[key] ?? key;
  const hasNoValues = columns.every(({ samples }) => samples.length === 0);
  const mapping: ColumnMapping = new Map();
  const usedTargets = new Set<ColumnTarget>();

  function assignColumns(target: ColumnTarget, name: string, isExactName: boolean) {
    for (const column of candidates) {
      if (getName(column) !== name || mapping.has(column)) continue;
      if (usedTargets.has(target) && !REPEATABLE_TARGET_KEYS.has(target.field.key)) return;
      // One bad value under a field's own name is a row error, not a different kind of column.
      const isTrusted = isExactName && column.samples.length <= (target.parseKeyword ? 0 : 1);
      if (
        isTrusted ||
        hasNoValues ||
        (column.samples.length > 0 && fitsValues(target, column, context))
      ) {
        mapping.set(column, target);
        usedTargets.add(target);
      }
    }
  }

  const sortedTargets = [...targets].sort(
    (first, second) => getPriority(first) - getPriority(second),
  );
  for (const target of sortedTargets) assignColumns(target, target.field.key.toLowerCase(), true);
  for (const target of sortedTargets) {
    for (const synonym of target.synonyms) assignColumns(target, synonym, false);
  }
  return mapping;
}

export function findMappedColumn(mapping: ColumnMapping, targetKey: string): CsvColumn | undefined {
  return [...mapping].find(([, { field }]) => field.key === targetKey)?.[0];
}

export function findTitleColumn(mapping: ColumnMapping): CsvColumn | undefined {
  return [...mapping].find(([, { field }]) => field.property === 'title')?.[0];
}

/** True if a minus sign, "DR" or "CR" gives the direction of an amount in `column`. */
export function hasSignedSample(column: CsvColumn | undefined): boolean {
  const parts = column?.samples.map(splitNumberText) ?? [];
  return parts.some((part) => part?.isNegative || part?.isCredit);
}
