import { commonFields } from '@/lib/fields/commonFields';

import { describeTextRow } from '../describeTextRow';
import type { ListTypeDefinition } from '../listTypeDefinition';

export const outline: ListTypeDefinition = {
  id: 'outline',
  pickerGroup: 'basics',
  defaultOptions: { icon: 'file-tree-outline', tint: 'purple', marker: 'number' },
  markers: ['bullet', 'dash', 'number'],
  fields: [commonFields.title, commonFields.content],
  hasLevels: true,
  hasCellLayouts: true,
  hasAddField: true,
  summarize: ({ activeCount = 0 }, _list, { t }) => ({
    text: t('listTypes.summary.rowCount', { count: activeCount }),
  }),
  describeRow: describeTextRow,
};
