import { acceptValue, isString, rejectValue, type FieldKind } from '../fieldKind';

const parse: FieldKind<string>['parse'] = (text, { choices = [] }, { t }) => {
  const lowerCaseText = text.toLowerCase();
  const choice = choices.find(({ value, labelKey }) =>
    [value.toLowerCase(), t(labelKey).toLowerCase()].includes(lowerCaseText),
  );
  if (choice) return acceptValue(choice.value);
  const labels = choices.map(({ labelKey }) => t(labelKey)).join(', ');
  return rejectValue(t('fields.errors.notChoice', { text, choices: labels }));
};

export const choiceKind: FieldKind<string> = {
  isValue: isString,
  parse,
  format(value, { choices = [] }, { t }) {
    const choice = choices.find((candidate) => candidate.value === value);
    return choice ? t(choice.labelKey) : value;
  },
  formatForEditing: (value) => value,
  formatCsv: (value) => value,
  parseCsv: parse,
  getSearchText: (value) => value,
};
