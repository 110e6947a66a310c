import { commonFields } from '@/lib/fields/commonFields';
import { formatField } from '@/lib/fields/fieldAccess';
import { listTypes as strings } from '@/locales/en/listTypes';

import { getColumnStatistics, getColumnTotals, toColumnField } from '../columnTotals';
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
  describeRow: (item, { list }, context) => ({
    hasStrongTitle: true,
    pairs: list.columns.flatMap((column) => {
      const text = formatField(item, toColumnField(column), context);
      return text ? [{ label: column.name, text }] : [];
    }),
  }),
  describeSummaryCard(totals, { list }, context) {
    const statistics = getColumnStatistics(totals, list.columns, context);
    return statistics.length > 0 ? { statistics } : undefined;
  },
};
