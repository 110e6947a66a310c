import { commonFields } from '@/lib/fields/commonFields';
import { listTypes as strings } from '@/locales/en/listTypes';

import { getColumnTotals } from '../columnTotals';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { createCountSummarizer } from '../summarizeCount';

export const data: ListTypeDefinition = {
  id: 'data',
  pickerGroup: 'reference',
  defaultOptions: {
    icon: 'table',
    tint: 'teal',
    marker: 'plain',
    columns: [{ id: 'value', name: strings.data.firstColumnName, kind: 'text' }],
  },
  markers: ['plain', 'number', 'checkbox'],
  fields: [commonFields.title],
  hasColumns: true,
  getItemTotals: (item, { columns }) => getColumnTotals(item, columns),
  summarize: createCountSummarizer('record'),
};
