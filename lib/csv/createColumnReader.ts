import type { FieldKindId } from '@/lib/fields/fieldDefinition';
import { acceptValue, rejectValue } from '@/lib/fields/fieldKind';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import { parseDegreesText } from '@/lib/geo/parseCoordinateText';
import { createExcerpt } from '@/lib/import/cleanText';

import { isDegreesKey, parseState } from './auxiliaryTargets';
import type { ColumnInput, ColumnReader } from './columnReader';
import { createDateColumnReader } from './dateColumnReader';
import { createNumberColumnReader } from './numberColumnReader';

function createPlainColumnReader({ field, context }: ColumnInput): ColumnReader {
  return {
    questions: [],
    parseCell: (text) => fieldKinds[field.kind].parseCsv(text, field, context),
  };
}

function createBooleanColumnReader(input: ColumnInput): ColumnReader {
  const { parseCell } = createPlainColumnReader(input);
  return {
    questions: [],
    parseCell(text) {
      // LighterPack marks a flag with the column's own name, such as "Worn".
      const isSet = text.toLowerCase() === input.column.key || parseState(text) === 'completed';
      return isSet ? acceptValue(true) : parseCell(text);
    },
  };
}

/** Degrees have no thousands, so either separator is the decimal one in every cell. */
function createDegreesColumnReader({ context }: ColumnInput): ColumnReader {
  return {
    questions: [],
    parseCell(text) {
      const degrees = parseDegreesText(text);
      if (degrees !== undefined) return acceptValue(degrees);
      return rejectValue(context.t('fields.errors.notNumber', { text: createExcerpt(text) }));
    },
  };
}

/** The kinds whose spelling is decided per column. */
const READER_FACTORIES: Partial<Record<FieldKindId, (input: ColumnInput) => ColumnReader>> = {
  integer: createNumberColumnReader,
  decimal: createNumberColumnReader,
  money: createNumberColumnReader,
  weight: createNumberColumnReader,
  distance: createNumberColumnReader,
  date: createDateColumnReader,
  boolean: createBooleanColumnReader,
};

export function isTextKind(kind: FieldKindId): boolean {
  return !READER_FACTORIES[kind] && kind !== 'coordinate' && kind !== 'choice';
}

export function createColumnReader(input: ColumnInput): ColumnReader {
  if (isDegreesKey(input.field.key)) return createDegreesColumnReader(input);
  return (READER_FACTORIES[input.field.kind] ?? createPlainColumnReader)(input);
}
