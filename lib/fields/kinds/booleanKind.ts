import { acceptValue, rejectValue, type FieldKind } from '../fieldKind';

const parse: FieldKind<boolean>['parse'] = (text, _field, { t }) => {
  if (/^(true|yes|y|x|1)$/i.test(text)) return acceptValue(true);
  if (/^(false|no|n|0)$/i.test(text)) return acceptValue(false);
  return rejectValue(t('fields.errors.notBoolean', { text }));
};

export const booleanKind: FieldKind<boolean> = {
  isValue: (value) => typeof value === 'boolean',
  parse,
  format: (value, _field, { t }) => t(value ? 'fields.yes' : 'fields.no'),
  formatForEditing: String,
  formatCsv: String,
  parseCsv: parse,
};
