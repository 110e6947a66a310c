import { relabelField } from '../defineField';
import { describeSubitemRow } from '../describeSubitemRow';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { summarizeProgress } from '../summarizeProgress';

export const multiList: ListTypeDefinition = {
  id: 'multiList',
  pickerGroup: 'basics',
  defaultOptions: { icon: 'stairs', tint: 'teal' },
  markers: ['checkbox'],
  fields: [relabelField('title', 'task', 'task'), relabelField('content', 'note', 'note')],
  subitemStyle: 'steps',
  hasAddField: true,
  summarize: summarizeProgress,
  describeRow: describeSubitemRow,
};
