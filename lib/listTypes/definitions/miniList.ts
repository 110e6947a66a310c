import { commonFields } from '@/lib/fields/commonFields';

import { relabelField } from '../defineField';
import { describeSubitemRow } from '../describeSubitemRow';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { summarizeProgress } from '../summarizeProgress';

export const miniList: ListTypeDefinition = {
  id: 'miniList',
  pickerGroup: 'basics',
  defaultOptions: { icon: 'playlist-check', tint: 'teal' },
  markers: ['checkbox'],
  fields: [commonFields.title, relabelField('content', 'note', 'note')],
  subitemStyle: 'checkboxes',
  hasCondensedMode: true,
  hasAddField: true,
  summarize: summarizeProgress,
  describeRow: describeSubitemRow,
};
