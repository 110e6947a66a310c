import type { FormatContext } from '@/lib/i18n/formatContext';
import type { FieldValue } from '@/lib/model/values';

import type { FieldDefinition } from './fieldDefinition';

export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

/** `message` is shown to the user. */
export function rejectValue(message: string): ParseResult<never> {
  return { isValid: false, message };
}

/** The parsing, validation and text forms of one kind of value. Parsers get non-empty text. */
export interface FieldKind<Value extends FieldValue = FieldValue> {
  isValue(value: FieldValue): value is Value;
  /** Reads what the user typed, in the device's locale and units. */
  parse(text: string, field: FieldDefinition, context: FormatContext): ParseResult<Value>;
  format(value: Value, field: FieldDefinition, context: FormatContext): string;
  /** The initial text of an editor field. It may be rounded, so save it only if it was edited. */
  formatForEditing(value: Value, field: FieldDefinition, context: FormatContext): string;
  /** Locale-independent text that `parseCsv` reads back without loss. */
  formatCsv(value: Value, field: FieldDefinition, context: FormatContext): string;
  parseCsv(text: string, field: FieldDefinition, context: FormatContext): ParseResult<Value>;
  /** Absent for kinds that search does not cover. */
  getSearchText?(value: Value): string;
}

export function isString(value: FieldValue): value is string {
  return typeof value === 'string';
}

export function isNumber(value: FieldValue): value is number {
  return typeof value === 'number';
}
