import { commonFields } from '@/lib/fields/commonFields';

import { defineField, relabelField } from '../defineField';
import type { ListTypeDefinition } from '../listTypeDefinition';
import { createCountSummarizer } from '../summarizeCount';

export const waypoints: ListTypeDefinition = {
  id: 'waypoints',
  pickerGroup: 'travel',
  defaultOptions: { icon: 'map-marker-path', tint: 'green', marker: 'plain' },
  markers: ['plain', 'checkbox'],
  fields: [
    relabelField('title', 'name', 'name'),
    relabelField('content', 'note', 'note'),
    commonFields.coordinate,
    defineField('mileMarker', 'decimal', { minimum: 0 }),
    defineField('contactName', 'text'),
    commonFields.phone,
    commonFields.address,
  ],
  hasMap: true,
  summarize: createCountSummarizer('waypoint'),
};
