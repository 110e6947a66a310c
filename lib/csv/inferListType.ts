import type { FormatContext } from '@/lib/i18n/formatContext';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { ListTypeDefinition } from '@/lib/listTypes/listTypeDefinition';
import type { ListTypeId } from '@/lib/model/list';

import { NO_DATA_COLUMNS_NAME } from './cellText';
import { getColumnTargets } from './columnTargets';
import type { CsvColumn } from './findTable';
import { findMappedColumn, hasSignedSample, mapColumns } from './mapColumns';

interface TypeRule {
  type: ListTypeId;
  /** Every entry must be mapped. An entry lists alternative target keys, separated by "|". */
  targetKeys: readonly string[];
  /** The rule applies only if a column has one of these names. */
  names?: readonly string[];
  /** A statement has withdrawals, whereas a list of expenses has only positive amounts. */
  isUnsigned?: boolean;
  /** Fewer rows are no evidence for the rule. */
  minRowCount?: number;
}

/** The first rule that the columns satisfy gives the type of a file from another program. */
const TYPE_RULES: readonly TypeRule[] = [
  { type: 'faq', targetKeys: ['title', 'question', 'answer'], names: ['question'] },
  { type: 'faq2', targetKeys: ['question', 'answer'], names: ['question', 'q', 'front', 'frage'] },
  { type: 'mileage', targetKeys: ['odometerStart', 'odometerEnd'] },
  { type: 'packWeight', targetKeys: ['title', 'weight'] },
  { type: 'account', targetKeys: ['date|title', 'debit|credit'] },
  { type: 'account', targetKeys: ['amount', 'balance|direction|openingBalance'] },
  { type: 'expenditures', targetKeys: ['amount', 'paymentMethod'] },
  { type: 'expenditures', targetKeys: ['date', 'amount', 'category'], isUnsigned: true },
  { type: 'expenditures', targetKeys: ['date', 'amount'], isUnsigned: true, minRowCount: 3 },
  { type: 'account', targetKeys: ['date', 'amount'] },
  { type: 'business', targetKeys: ['openingHours|rating', 'address|addressPart|phone'] },
  { type: 'waypoints', targetKeys: ['coordinate|latitude|mileMarker'] },
  { type: 'contacts', targetKeys: ['firstName|lastName|email|birthday|phone'] },
  { type: 'itinerary', targetKeys: ['date', 'activityType|endDate|confirmationNumber'] },
  { type: 'catalog', targetKeys: ['serialNumber|manufacturer|model'] },
  { type: 'shopping', targetKeys: ['quantity'], names: ['quantity', 'qty', 'menge', 'anzahl'] },
  { type: 'expenditures', targetKeys: ['date', 'amount'] },
  { type: 'shopping', targetKeys: ['price|storeName'] },
  { type: 'expenditures', targetKeys: ['amount'], isUnsigned: true },
  { type: 'account', targetKeys: ['amount'] },
  // Only expenses take a "Cost" column as their amount, and it can have refunds.
  { type: 'expenditures', targetKeys: ['amount'] },
  { type: 'diary', targetKeys: ['date'], names: ['mood', 'entry'] },
  { type: 'multiList', targetKeys: ['subitems'], names: ['task', 'steps'] },
  { type: 'miniList', targetKeys: ['subitems'] },
  { type: 'outline', targetKeys: ['level'] },
  { type: 'todo', targetKeys: ['task'], names: ['task', 'taskname', 'due', 'duedate', 'deadline'] },
];

/** The columns that our export always writes for the type. */
function getSignature({ fields, hasLevels, subitemStyle }: ListTypeDefinition): string[] {
  const keys = fields.map(({ key }) => key.toLowerCase());
  return [...keys, ...(hasLevels ? ['level'] : []), ...(subitemStyle ? ['subitems'] : [])];
}

/** Returns the type with the most fields that the header names in full. */
function findTypeBySignature(columns: readonly CsvColumn[]): ListTypeDefinition | undefined {
  const keys = new Set(columns.map(({ key }) => key));
  const hasDataColumns = columns.some(
    ({ dataColumn, label }) => dataColumn ?? label === NO_DATA_COLUMNS_NAME,
  );
  return Object.values(listTypes)
    .filter((definition) => hasDataColumns === Boolean(definition.hasColumns))
    .filter((definition) => getSignature(definition).every((key) => keys.has(key)))
    .sort((first, second) => getSignature(second).length - getSignature(first).length)[0];
}

/** True for a file that our export wrote. Its text is taken verbatim and its numbers use a point. */
export function isOwnExport(columns: readonly CsvColumn[]): boolean {
  const labels = columns.map(({ label }) => label.toLowerCase());
  const hasOwnColumns = labels.includes('state') && labels.includes('createdat');
  return hasOwnColumns && findTypeBySignature(columns) !== undefined;
}

export function inferListType(columns: readonly CsvColumn[], context: FormatContext): ListTypeId {
  const signatureType = findTypeBySignature(columns);
  // "title,content" is also the start of many other tables.
  if (signatureType && (signatureType.id !== 'standard' || isOwnExport(columns))) {
    return signatureType.id;
  }

  const rule = TYPE_RULES.find(({ type, targetKeys, names, isUnsigned, minRowCount = 0 }) => {
    if (columns.every(({ samples }) => samples.length < minRowCount)) return false;
    if (names && !columns.some(({ key }) => names.includes(key))) return false;
    const mapping = mapColumns(columns, getColumnTargets(type, context), context);
    if (isUnsigned && hasSignedSample(findMappedColumn(mapping, 'amount'))) return false;
    return targetKeys.every((keys) =>
      keys.split('|').some((key) => findMappedColumn(mapping, key)),
    );
  });
  return rule?.type ?? 'standard';
}
