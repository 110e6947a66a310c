import { FIELD_KIND_IDS, type FieldKindId } from '@/lib/fields/fieldDefinition';
import { listTypes } from '@/lib/listTypes/listTypes';

import { AUXILIARY_TARGET_KEYS } from './auxiliaryTargets';
import { COLUMN_SYNONYMS } from './columnSynonyms';
import { isCurrencyMarker } from './currencyMarkers';

export interface ColumnName {
  /** The name without its unit, in the form that `normalizeName` returns. */
  key: string;
  /** The "g" of "Weight (g)", or the "EUR" of "Amount EUR". */
  unit?: string;
  /** Present for the exported column of a Data list, such as "Price (money)". */
  dataColumn?: { name: string; kind: FieldKindId };
}

const MAX_NAME_LENGTH = 200;
const BRACKETED_SUFFIX_PATTERN = /^([^]+?) ?[([]([^()[\]]+)[)\]]$/;
const WORD_SUFFIX_PATTERN = /^([^]+?)(?:[ _]in)?[ _](\S+)$/;
const UNIT_PATTERN = /^(k?g|(kilo)?grams?|oz|ounces?|lbs?|pounds?|k?m|mi|miles)$/i;

/** Keeps only letters and digits, in lower case and without accents. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function isMeasurementUnit(text: string): boolean {
  return UNIT_PATTERN.test(text);
}

export function parseColumnName(text: string): ColumnName {
  if (text.length > MAX_NAME_LENGTH) return { key: '' };
  const [, name, suffix] =
    BRACKETED_SUFFIX_PATTERN.exec(text) ?? WORD_SUFFIX_PATTERN.exec(text) ?? [];
  if (!name || !suffix) return { key: normalizeName(text) };

  const kind = FIELD_KIND_IDS.find((kindId) => text.endsWith(` (${kindId})`));
  if (kind) return { key: normalizeName(text), dataColumn: { name, kind } };
  const unit = suffix.replace(/^in |\.$/gi, '');
  return isMeasurementUnit(unit) || isCurrencyMarker(unit)
    ? { key: normalizeName(name), unit }
    : { key: normalizeName(text) };
}

const KNOWN_NAMES = new Set(
  [
    ...Object.values(COLUMN_SYNONYMS).flatMap((names) => names ?? []),
    ...Object.values(listTypes).flatMap(({ fields }) => fields.map(({ key }) => key)),
    ...AUXILIARY_TARGET_KEYS,
  ]
    .map((name) => name.toLowerCase())
    // A single letter is as likely to be a value as a name.
    .filter((name) => name.length > 1),
);

/** Counts the different cells that are the name of a column that the importer knows. */
export function countKnownNames(cells: readonly string[]): number {
  const names = cells.map((cell) => parseColumnName(cell.trim()));
  const knownNames = names.filter(({ key, dataColumn }) => dataColumn ?? KNOWN_NAMES.has(key));
  return new Set(knownNames.map(({ key }) => key)).size;
}
