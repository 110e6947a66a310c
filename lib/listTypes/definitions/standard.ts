import { commonFields } from '@/lib/fields/commonFields';
import { MARKERS } from '@/lib/model/list';

import { describeTextRow } from '../describeTextRow';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { summarizeProgress } from '../summarizeProgress';

export const standard: ListTypeDefinition = {
  id: 'standard',
  pickerGroup: 'basics',
  defaultOptions: { icon: 'format-list-checks', tint: 'red' },
  markers: MARKERS,
  fields: [commonFields.title, commonFields.content],
  hasCellLayouts: true,
  hasAddField: true,
  summarize: summarizeProgress,
  describeRow: describeTextRow,
};
