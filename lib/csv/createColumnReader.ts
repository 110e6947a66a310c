import type { FieldKindId } from '@/lib/fields/fieldDefinition';
import { acceptValue } from '@/lib/fields/fieldKind';
import { fieldKinds } from '@/lib/fields/fieldKinds';

import { parseState } from './auxiliaryTargets';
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
  return (READER_FACTORIES[input.field.kind] ?? createPlainColumnReader)(input);
}
