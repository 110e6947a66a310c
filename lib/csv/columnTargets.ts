import { getFieldLabel } from '@/lib/fields/fieldAccess';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { getItemFields, listTypes } from '@/lib/listTypes/listTypes';
import type { ListTypeId } from '@/lib/model/list';

import { AUXILIARY_TARGET_KEYS, auxiliaryTargets, type KeywordParser } from './auxiliaryTargets';
import { normalizeName } from './columnName';
import { COLUMN_SYNONYMS } from './columnSynonyms';

/** The column's text is added to the item's content after the column's label. */
export const LABELLED_TARGET_KEY = 'labelledContent';
/** The column becomes a user-defined column of a Data list. */
export const DATA_COLUMN_TARGET_KEY = 'dataColumn';
export const SKIPPED_TARGET_KEY = 'skipped';

/** Something that the values of a CSV column can fill. */
export interface ColumnTarget {
  /** `field.key` is the target's key, and `field.kind` decides how its cells are parsed. */
  field: FieldDefinition;
  label: string;
  /** The header names that select the target besides its key, by priority. */
  synonyms: readonly string[];
  parseKeyword?: KeywordParser;
  isInternal?: boolean;
}

function getSynonyms(type: ListTypeId, { key, property }: FieldDefinition): string[] {
  return [`${type}.${key}`, key, property].flatMap((name) => (name && COLUMN_SYNONYMS[name]) || []);
}

export function getColumnTargets(type: ListTypeId, context: FormatContext): ColumnTarget[] {
  const definition = listTypes[type];
  const fields = [...getItemFields({ type, columns: [] }), ...(definition.listFields ?? [])];
  const fieldTargets = fields.map((field): ColumnTarget => {
    const label = getFieldLabel(field, context);
    // The topic of an FAQ has the key "title", and must not take the names of the primary text.
    const synonyms = field.storageKey ? [] : getSynonyms(type, field);
    return { field, label, synonyms: [...synonyms, normalizeName(label)] };
  });

  const otherTargets = AUXILIARY_TARGET_KEYS.flatMap((key): ColumnTarget | [] => {
    const { kind, parseKeyword, appliesTo, isInternal } = auxiliaryTargets[key];
    if (appliesTo?.(definition) === false) return [];
    const field: FieldDefinition = { key, kind, label: `fileImport.targets.${key}` };
    const label = getFieldLabel(field, context);
    return { field, label, synonyms: getSynonyms(type, field), parseKeyword, isInternal };
  });
  return [...fieldTargets, ...otherTargets];
}
