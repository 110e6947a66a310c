import { commonFields } from '@/lib/fields/commonFields';

import { defineField, relabelField } from '../defineField';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { createCountSummarizer } from '../summarizeCount';

export const contacts: ListTypeDefinition = {
  id: 'contacts',
  pickerGroup: 'people',
  defaultOptions: { icon: 'account-outline', tint: 'purple', marker: 'plain', sortMode: 'title' },
  markers: ['plain', 'checkbox'],
  fields: [
    relabelField('title', 'name'),
    defineField('company', 'text'),
    commonFields.phone,
    defineField('secondaryPhone', 'phone'),
    defineField('email', 'email'),
    commonFields.address,
    defineField('birthday', 'date', { isDayOnly: true }),
    relabelField('content', 'note'),
  ],
  hasLetterGroups: true,
  summarize: createCountSummarizer('contact'),
};
