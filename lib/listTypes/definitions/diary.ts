import { toLocalDateTime } from '@/lib/dates/localDate';
import type { IconName } from '@/lib/design/iconName';
import type { TintName } from '@/lib/design/theme';
import { commonFields } from '@/lib/fields/commonFields';

import { defineField, relabelField } from '../defineField';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { createCountSummarizer } from '../summarizeCount';

const MOODS = ['great', 'good', 'okay', 'low', 'awful'] as const;

const MOOD_STYLES: Record<(typeof MOODS)[number], { icon: IconName; tint: TintName }> = {
  great: { icon: 'emoticon-excited-outline', tint: 'green' },
  good: { icon: 'emoticon-happy-outline', tint: 'teal' },
  okay: { icon: 'emoticon-neutral-outline', tint: 'yellow' },
  low: { icon: 'emoticon-sad-outline', tint: 'blue' },
  awful: { icon: 'emoticon-cry-outline', tint: 'purple' },
};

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
  describeRow(item, _options, { t }) {
    const mood = MOODS.find((value) => value === item.fields.mood);
    return {
      leading: { kind: 'date', date: item.date },
      includesDate: true,
      title: item.title || item.content,
      detail: item.title ? item.content?.replace(/\s+/g, ' ') : undefined,
      detailLineCount: 3,
      hasStrongTitle: Boolean(item.title),
      thumbnail: 'trailing',
      pills: [mood && { text: t(`listTypes.moods.${mood}`), ...MOOD_STYLES[mood] }],
    };
  },
};
