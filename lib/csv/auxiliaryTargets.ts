import { isLocalDate, toDate } from '@/lib/dates/localDate';
import type { FieldKindId } from '@/lib/fields/fieldDefinition';
import type { ListTypeDefinition } from '@/lib/listTypes/listTypeDefinition';
import { DATE_KINDS, REPEAT_FREQUENCIES } from '@/lib/model/item';

import { isCurrencyMarker } from './currencyMarkers';
import { parseTimeText } from './dateText';

/** Returns the stored form of `text`, or undefined if the target has no such value. */
export type KeywordParser = (text: string) => string | undefined;

interface AuxiliaryTarget {
  kind: FieldKindId;
  parseKeyword?: KeywordParser;
  appliesTo?(definition: ListTypeDefinition): boolean;
  /** Only our own export has the column, so Review does not offer it. */
  isInternal?: boolean;
}

function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[.\uFE0F]$/, '');
}

/** `wordsByValue` maps each stored value to its words, separated by "|". */
function createKeywordParser(wordsByValue: Record<string, string>): KeywordParser {
  const valuesByWord = new Map(
    Object.entries(wordsByValue).flatMap(([value, words]) =>
      // Upper case is listed because banks use it on every row, and normalizing is slow.
      `${words}|${words.toUpperCase()}`.split('|').map((word) => [word, value] as const),
    ),
  );
  return (text) => valuesByWord.get(text) ?? valuesByWord.get(normalizeKeyword(text));
}

const VOID_WORDS =
  'declined|denied|rejected|failed|reverted|canceled|cancelled|void|voided|abgelehnt|storniert';
const VOID_STATUS_PATTERN = new RegExp(`^(${VOID_WORDS})$`, 'i');

/** True for the status of a transaction that moved no money. */
export function isVoidStatus(text: string): boolean {
  return VOID_STATUS_PATTERN.test(text);
}

export const parseState = createKeywordParser({
  completed:
    'completed|complete|done|checked|closed|packed|bought|cleared|posted|settled|booked|processed|paid|reconciled|true|yes|y|x|1|✓|✔|☑|✅|ja|erledigt|gebucht|umsatz gebucht|abgeschlossen',
  normal:
    'normal|open|todo|to do|not started|incomplete|unchecked|pending|uncleared|false|no|n|0|☐|nein|offen|vorgemerkt|umsatz vorgemerkt|ausstehend',
  inactive: `inactive|${VOID_WORDS}`,
});

const parseDirection = createKeywordParser({
  debit: 'debit|dr|d|dbit|withdrawal|expense|out|soll|s|af',
  credit: 'credit|cr|c|crdt|deposit|income|in|haben|h|bij',
});

function parseRepeat(text: string): string | undefined {
  const [frequency, anchorDate] = text.split(' from ');
  const match = REPEAT_FREQUENCIES.find((candidate) => candidate === frequency?.toLowerCase());
  if (!match || anchorDate === undefined) return match;
  return isLocalDate(anchorDate) ? `${match} from ${anchorDate}` : undefined;
}

function parseCurrencyMarker(text: string): string | undefined {
  const marker = isCurrencyMarker(text) ? text : normalizeKeyword(text).toUpperCase();
  return isCurrencyMarker(marker) ? marker : undefined;
}

function parseInstant(text: string): string | undefined {
  if (isLocalDate(text)) return toDate(text).toISOString();
  const time = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/.test(text)
    ? Date.parse(text.replace(' ', 'T'))
    : NaN;
  return Number.isNaN(time) ? undefined : new Date(time).toISOString();
}

function createFieldTest(key: string) {
  return ({ fields }: ListTypeDefinition) => fields.some((field) => field.key === key);
}

const hasAmount = createFieldTest('amount');
const hasPersonName = createFieldTest('birthday');
const hasSubitems = ({ subitemStyle }: ListTypeDefinition) => subitemStyle !== undefined;

const targets = {
  state: { kind: 'text', parseKeyword: parseState },
  section: { kind: 'text' },
  category: { kind: 'text' },
  level: { kind: 'integer', appliesTo: ({ hasLevels }) => hasLevels === true },
  subitems: { kind: 'text', appliesTo: hasSubitems },
  debit: { kind: 'money', appliesTo: hasAmount },
  credit: { kind: 'money', appliesTo: hasAmount },
  fee: { kind: 'money', appliesTo: hasAmount },
  direction: { kind: 'text', parseKeyword: parseDirection, appliesTo: hasAmount },
  balance: { kind: 'money', appliesTo: ({ listFields }) => listFields !== undefined },
  currency: {
    kind: 'text',
    parseKeyword: parseCurrencyMarker,
  },
  unit: { kind: 'text', appliesTo: createFieldTest('weight') },
  wholePounds: { kind: 'weight', appliesTo: createFieldTest('weight') },
  time: { kind: 'text', parseKeyword: parseTimeText },
  latitude: { kind: 'decimal' },
  longitude: { kind: 'decimal' },
  firstName: { kind: 'text', appliesTo: hasPersonName },
  middleName: { kind: 'text', appliesTo: hasPersonName },
  lastName: { kind: 'text', appliesTo: hasPersonName },
  addressPart: { kind: 'text', appliesTo: createFieldTest('address') },
  subitemStates: { kind: 'text', appliesTo: hasSubitems, isInternal: true },
  sectionNumber: { kind: 'text', isInternal: true },
  listCategories: { kind: 'text', isInternal: true },
  dateKind: {
    kind: 'text',
    parseKeyword: (text) => DATE_KINDS.find((dateKind) => dateKind === text.toLowerCase()),
    isInternal: true,
  },
  reminderLeadMinutes: { kind: 'integer', isInternal: true },
  repeat: { kind: 'text', parseKeyword: parseRepeat, isInternal: true },
  createdAt: { kind: 'text', parseKeyword: parseInstant, isInternal: true },
  completedAt: { kind: 'text', parseKeyword: parseInstant, isInternal: true },
} satisfies Record<string, AuxiliaryTarget>;

export type AuxiliaryTargetKey = keyof typeof targets;

/** What a column can hold besides a field: another item property, or a part of a field's value. */
export const auxiliaryTargets: Record<AuxiliaryTargetKey, AuxiliaryTarget> = targets;

export const AUXILIARY_TARGET_KEYS = Object.keys(targets) as AuxiliaryTargetKey[];

export function isDegreesKey(targetKey: string): boolean {
  return targetKey === 'latitude' || targetKey === 'longitude';
}
