import { commonFields } from '@/lib/fields/commonFields';

import { defineField, relabelField } from '../defineField';
import { describeInitials } from '../initials';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { getText } from '../storedValues';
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
  describeRow(item) {
    const company = getText(item, 'company');
    const name = item.title || company;
    const phone = item.phone ?? getText(item, 'secondaryPhone');
    return {
      title: name,
      leading: describeInitials(name),
      thumbnail: 'leading',
      detail: (item.title ? company : undefined) ?? phone ?? getText(item, 'email'),
      phone,
    };
  },
};
