import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import type { ParseResult } from '@/lib/fields/fieldKind';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { ImportQuestion } from '@/lib/import/importTypes';
import type { FieldValue } from '@/lib/model/values';

import type { CsvColumn } from './findTable';

/** One column with all of its values, from which its conventions are decided. */
export interface ColumnInput {
  column: CsvColumn;
  field: FieldDefinition;
  /** The different non-empty values of the column. */
  texts: readonly string[];
  isOwnExport: boolean;
  /** True if another column gives the unit of each row. */
  hasUnitColumn: boolean;
  answersByQuestionId: Readonly<Record<string, string>>;
  /** Its currency is the list's. */
  context: FormatContext;
}

export interface ColumnReader {
  /** `text` is non-empty and trimmed. `rowUnit` is the row's value in the unit column. */
  parseCell(text: string, rowUnit?: string): ParseResult<FieldValue>;
  questions: readonly ImportQuestion[];
}
