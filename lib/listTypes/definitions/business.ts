import { commonFields } from '@/lib/fields/commonFields';
import { joinTexts } from '@/lib/i18n/joinTexts';
import { formatNumber } from '@/lib/numbers/formatNumber';

import { defineField, relabelField } from '../defineField';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { getNumber, getText } from '../storedValues';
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
  describeRow(item, { list }, context) {
    const rating = getNumber(item, 'rating');
    const openingHours = getText(item, 'openingHours');
    return {
      leading: { kind: 'icon', icon: 'storefront-outline', tint: list.tint },
      detail: joinTexts(getText(item, 'businessKind'), item.address?.replace(/\s*\n\s*/g, ', ')),
      pills: [
        openingHours !== undefined && { text: openingHours, tint: 'teal', icon: 'clock-outline' },
      ],
      badge:
        rating === undefined
          ? undefined
          : {
              text: formatNumber(rating, context),
              label: context.t('listTypes.row.rating', { rating, maxRating: MAX_RATING }),
              tint: 'yellow',
              icon: 'star',
            },
    };
  },
};
