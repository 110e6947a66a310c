import { fieldKinds } from '@/lib/fields/fieldKinds';
import type { FormatContext } from '@/lib/i18n/formatContext';

import { SOURCE_PROFILES } from './columnSynonyms';
import type { ColumnTarget } from './columnTargets';
import { splitDateCell } from './dateText';
import { isNumberText, type CsvColumn } from './findTable';
import { splitNumberText } from './numberText';

/** The target of each mapped column. Among the columns of one target, earlier entries win. */
export type ColumnMapping = Map<CsvColumn, ColumnTarget>;

/** These take every matching column, because a contact has several or has them in parts. */
const REPEATABLE_TARGET_KEYS = new Set(['phone', 'email', 'addressPart']);

/** A name such as "Type" or "Level" selects a target only if the values fit it too. */
function fitsValues(target: ColumnTarget, { samples }: CsvColumn, context: FormatContext): boolean {
  const { field, parseKeyword } = target;
  if (parseKeyword)
    return samples.filter((text) => parseKeyword(text)).length * 2 >= samples.length;
  return samples.some((text) => {
    if (field.kind === 'date') return splitDateCell(text) !== undefined;
    if (field.kind === 'money') return isNumberText(text);
    if (field.kind === 'integer' || field.kind === 'decimal') return splitNumberText(text);
    if (field.kind === 'weight' || field.kind === 'distance')
      return /^\d*[.,]?\d+( ?\p{L}|[.,]|$)/u.test(text);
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
  const candidates = columns.filter(
    ({ key, dataColumn }) => !dataColumn && profile?.targetKeysByName[key] !== null,
  );
  const hasNoValues = columns.every(({ samples }) => samples.length === 0);
  const mapping: ColumnMapping = new Map();
  const usedTargets = new Set<ColumnTarget>();

  function assignColumns(target: ColumnTarget, name: string, isExactName: boolean) {
    for (const column of candidates) {
      if (column.key !== name || mapping.has(column)) continue;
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

export function hasNegativeSample(column: CsvColumn | undefined): boolean {
  return column?.samples.some((text) => splitNumberText(text)?.isNegative) ?? false;
}
