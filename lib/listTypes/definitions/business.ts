import { commonFields } from '@/lib/fields/commonFields';

import { defineField, relabelField } from '../defineField';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { createCountSummarizer } from '../summarizeCount';

const MAX_RATING = 5;

export const business: ListTypeDefinition = {
  id: 'business',
  pickerGroup: 'people',
  defaultOptions: { icon: 'storefront-outline', tint: 'red', marker: 'plain', sortMode: 'title' },
  markers: ['plain', 'checkbox'],
  fields: [
    relabelField('title', 'name'),
    defineField('businessKind', 'text'),
    commonFields.phone,
    commonFields.url,
    commonFields.address,
    commonFields.coordinate,
    defineField('openingHours', 'text'),
    defineField('rating', 'decimal', { minimum: 0, maximum: MAX_RATING }),
    relabelField('content', 'note'),
  ],
  hasPlaceLookup: true,
  summarize: createCountSummarizer('business'),
};
