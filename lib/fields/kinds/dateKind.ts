import { formatFullDay, formatLocalDate } from '@/lib/dates/formatDate';
import { isLocalDate } from '@/lib/dates/localDate';
import type { LocalDate } from '@/lib/model/values';

import { acceptValue, isString, rejectValue, type FieldKind } from '../fieldKind';

const parse: FieldKind<LocalDate>['parse'] = (text, _field, { t }) =>
  isLocalDate(text) ? acceptValue(text) : rejectValue(t('fields.errors.notDate', { text }));

export const dateKind: FieldKind<LocalDate> = {
  isValue: (value): value is LocalDate => isString(value) && isLocalDate(value),
  parse,
  format: (value, { isDayOnly }, context) =>
    isDayOnly ? formatFullDay(value) : formatLocalDate(value, context),
  formatForEditing: (value) => value,
  formatCsv: (value) => value,
  parseCsv: parse,
};
