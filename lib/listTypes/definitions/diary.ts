import { toLocalDateTime } from '@/lib/dates/localDate';
import { commonFields } from '@/lib/fields/commonFields';

import { defineField, relabelField } from '../defineField';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { createCountSummarizer } from '../summarizeCount';

const MOODS = ['great', 'good', 'okay', 'low', 'awful'] as const;

export const diary: ListTypeDefinition = {
  id: 'diary',
  pickerGroup: 'people',
  defaultOptions: { icon: 'notebook-outline', tint: 'yellow', marker: 'plain', sortMode: 'date' },
  markers: ['plain'],
  fields: [
    commonFields.date,
    commonFields.title,
    relabelField('content', 'entry'),
    defineField('mood', 'choice', {
      choices: MOODS.map((value) => ({ value, labelKey: `listTypes.moods.${value}` })),
    }),
  ],
  hasCondensedMode: true,
  hasLogDates: true,
  dateGrouping: 'month',
  getNewItemValues: (_existingItems, now) => ({ date: toLocalDateTime(now) }),
  summarize: createCountSummarizer('diaryEntry'),
};
