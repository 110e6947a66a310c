import { rejectValue } from '@/lib/fields/fieldKind';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import { createExcerpt } from '@/lib/import/cleanText';
import type { ImportQuestion } from '@/lib/import/importTypes';
import { parseFraction } from '@/lib/numbers/fractions';

import { isMeasurementUnit } from './columnName';
import type { ColumnInput, ColumnReader } from './columnReader';
import { resolveCurrency } from './currencyMarkers';
import {
  DECIMAL_SEPARATORS,
  fitsDecimalSeparator,
  joinNumberParts,
  splitNumberText,
  type DecimalSeparator,
  type NumberParts,
} from './numberText';

const UNIT_CHOICES = { weight: ['g', 'kg', 'oz', 'lb'], distance: ['km', 'mi'] } as const;

/** The separator that a value such as "1,234" most likely means, if no other value tells. */
function guessSeparator(input: ColumnInput, digits: string): DecimalSeparator {
  const separator = digits.includes(',') ? ',' : '.';
  if (input.isOwnExport) return separator;
  // Amounts and counts rarely have three decimals.
  if (input.field.kind === 'money' || input.field.kind === 'integer')
    return separator === ',' ? '.' : ',';
  return input.context.decimalSeparator === ',' ? ',' : '.';
}

function decideSeparator(
  input: ColumnInput,
  partsByText: ReadonlyMap<string, NumberParts | undefined>,
) {
  const { column, context } = input;
  const votes = { '.': 0, ',': 0 };
  let ambiguousCell: { text: string; digits: string } | undefined;
  for (const [text, parts] of partsByText) {
    if (!parts || !/[.,]/.test(parts.digits)) continue;
    const fitsPoint = fitsDecimalSeparator(parts, '.');
    const fitsComma = fitsDecimalSeparator(parts, ',');
    if (fitsPoint && fitsComma) ambiguousCell ??= { text, digits: parts.digits };
    else if (fitsPoint || fitsComma) votes[fitsPoint ? '.' : ','] += 1;
  }

  const id = `decimalSeparator:${column.index}`;
  const chosen = DECIMAL_SEPARATORS.find(
    (separator) => separator === input.answersByQuestionId[id],
  );
  const isTie = votes['.'] === votes[','];
  const majority = votes[','] > votes['.'] ? ',' : '.';
  const answer =
    chosen ?? (isTie && ambiguousCell ? guessSeparator(input, ambiguousCell.digits) : majority);
  const isAmbiguous = isTie && ambiguousCell !== undefined && !input.isOwnExport;
  const isMixed = votes['.'] > 0 && votes[','] > 0;
  if (!isAmbiguous && !isMixed) return { answer, questions: [] };

  const { t } = context;
  const text = ambiguousCell?.text ?? '';
  const parts = partsByText.get(text);
  const openMessage = isMixed
    ? t('fileImport.questions.mixedSeparators', { column: column.label })
    : t('fileImport.questions.ambiguousNumber', {
        column: column.label,
        text,
        number: (parts && joinNumberParts(parts, answer)) ?? text,
      });
  const question: ImportQuestion = {
    id,
    title: t('fileImport.questions.decimalSeparator', { column: column.label }),
    choices: [
      { value: '.', label: t('fileImport.decimalSeparators.point') },
      { value: ',', label: t('fileImport.decimalSeparators.comma') },
    ],
    answer,
    openMessage: chosen ? undefined : openMessage,
  };
  return { answer, questions: [question] };
}

/** Returns the unit of the values that have none, for a weight or a distance. */
function decideUnit(input: ColumnInput, hasBareNumbers: boolean) {
  const { column, field, context } = input;
  if (field.kind !== 'weight' && field.kind !== 'distance') return { questions: [] };
  const headerUnit = [column.unit, column.key].find((text) => text && isMeasurementUnit(text));
  if (headerUnit || !hasBareNumbers) return { answer: headerUnit, questions: [] };

  const id = `unit:${column.index}`;
  const chosen = input.answersByQuestionId[id];
  const answer =
    chosen ?? (field.kind === 'weight' ? context.units.itemWeight : context.units.distance);
  const question: ImportQuestion = {
    id,
    title: context.t('fileImport.questions.unit', { column: column.label }),
    choices: UNIT_CHOICES[field.kind].map((value) => ({ value, label: value })),
    answer,
    openMessage: chosen
      ? undefined
      : context.t('fileImport.questions.missingUnit', { column: column.label, unit: answer }),
  };
  return { answer, questions: input.hasUnitColumn ? [] : [question] };
}

/** Where "CR" marks the credits and nothing marks the debits, every other amount is a debit. */
function negateUnmarkedAmounts(amounts: readonly (NumberParts | undefined)[]): void {
  if (!amounts.some((parts) => parts?.isCredit) || amounts.some((parts) => parts?.isNegative))
    return;
  for (const parts of amounts) if (parts) parts.isNegative = !parts.isCredit;
}

/** Decides the decimal separator and the unit once for the whole column. */
export function createNumberColumnReader(input: ColumnInput): ColumnReader {
  const { field, texts, context } = input;
  const { t, currency } = context;
  const kind = fieldKinds[field.kind];
  const isMeasurement = field.kind === 'weight' || field.kind === 'distance';
  const partsByText = new Map(texts.map((text) => [text, splitNumberText(text)]));
  const separator = decideSeparator(input, partsByText);
  const isBareNumber = (text: string) => {
    const parts = partsByText.get(text);
    return parts ? !parts.unit : parseFraction(text) !== undefined;
  };
  const unit = decideUnit(input, texts.some(isBareNumber));
  if (field.key === 'amount') negateUnmarkedAmounts([...partsByText.values()]);

  return {
    questions: [...separator.questions, ...unit.questions],
    parseCell(text, rowUnit) {
      const parts = partsByText.get(text);
      const defaultUnit = rowUnit ?? unit.answer;
      // The kind reads "1/2" and "2 lb 3 oz", and words the error for anything else.
      if (!parts) {
        const needsUnit = isMeasurement && isBareNumber(text);
        return kind.parseCsv(
          needsUnit ? `${text} ${defaultUnit}` : createExcerpt(text),
          field,
          context,
        );
      }
      const digits = joinNumberParts(parts, separator.answer);
      if (!digits) return rejectValue(t('fileImport.errors.otherSeparator', { text }));

      if (isMeasurement) {
        return kind.parseCsv(`${digits} ${parts.unit ?? defaultUnit}`, field, context);
      }
      if (!parts.unit) return kind.parseCsv(digits, field, context);
      if (field.kind !== 'money') return rejectValue(t('fields.errors.notNumber', { text }));
      const cellCurrency = resolveCurrency(parts.unit, currency);
      if (cellCurrency === currency) return kind.parseCsv(digits, field, context);
      return rejectValue(
        cellCurrency
          ? t('fileImport.errors.otherCurrency', { cellCurrency, currency })
          : t('fields.errors.notAmount', { text }),
      );
    },
  };
}
