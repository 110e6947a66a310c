import { isOpen } from '@/lib/items/dueState';
import { getItemFields } from '@/lib/listTypes/listTypes';
import { buildFormatContext, buildItem, buildList } from '@/test/builders';

import { toFormValues } from '../itemFormValues';
import { parseItemForm } from '../parseItemForm';

test('a new date is open in a standard list, although the to-do it came from had met its date', () => {
  const context = buildFormatContext();
  const list = buildList();
  const item = buildItem(list, { date: '2027-01-05', dateKind: 'due', fields: { dueDone: true } });
  const initialValues = toFormValues(item, getItemFields(list), context);
  const values = { ...initialValues, texts: { ...initialValues.texts, date: '2027-02-01' } };

  const parsedForm = parseItemForm(item, list, { initialValues, values }, context);

  expect(isOpen(parsedForm.item)).toBe(true);
});
