import type { FieldValues } from '@/lib/model/values';

import { COMPLETED, type GetDate, type SampleList } from './sampleValues';

function createGear(category: string, title: string, weight: number, fields?: FieldValues) {
  return { category, title, fields: { weight, quantity: 1, ...fields } };
}

function createWaypoint(
  title: string,
  content: string,
  mileMarker: number,
  latitude: number,
  longitude: number,
) {
  return { title, content, coordinate: { latitude, longitude }, fields: { mileMarker } };
}

function createOutlineRow(level: 1 | 2 | 3, title: string) {
  return { level, title };
}

export function createOutdoorLists(getDate: GetDate): SampleList[] {
  return [
    {
      type: 'packWeight',
      name: 'Three-season kit',
      categories: ['Shelter', 'Sleep', 'Food', 'Clothing', 'None'],
      items: [
        { ...createGear('Shelter', 'Two-person tent', 1540), ...COMPLETED },
        createGear('Shelter', 'Stakes', 15, { quantity: 8 }),
        createGear('Shelter', 'Groundsheet', 200),
        { ...createGear('Sleep', 'Down quilt', 880), ...COMPLETED },
        { ...createGear('Sleep', 'Sleeping pad', 560), ...COMPLETED },
        createGear('Sleep', 'Pillow', 80),
        createGear('Food', 'Dinners', 160, { quantity: 4, consumable: true }),
        createGear('Food', 'Trail mix', 460, { consumable: true }),
        createGear('Food', 'Water', 1000, { consumable: true }),
        createGear('Clothing', 'Trail shoes', 620, { worn: true }),
        createGear('Clothing', 'Sun hoodie', 320, { worn: true }),
        { ...createGear('Clothing', 'Rain jacket', 410), ...COMPLETED },
        createGear('Clothing', 'Down jacket', 590),
      ],
    },
    {
      type: 'waypoints',
      name: 'Lake trail',
      items: [
        createWaypoint('Trailhead', 'The lot fills by seven', 0, 40.3105, -105.6403),
        createWaypoint('Footbridge', 'Last shade for a while', 1.6, 40.3221, -105.6274),
        createWaypoint('Upper spring', 'Reliable until August', 4.2, 40.3342, -105.6021),
        createWaypoint('Lake camp', 'Sites on the east shore', 6.5, 40.3526, -105.5843),
      ],
    },
    {
      type: 'standard',
      name: 'Camping trip',
      icon: 'tent',
      tint: 'green',
      threeState: true,
      items: [
        {
          sectionTitle: 'Gear',
          title: 'Tent and stakes',
          content: 'Check the rain fly',
          ...COMPLETED,
        },
        { sectionTitle: 'Gear', title: 'Head lamp', content: 'Spare batteries' },
        { sectionTitle: 'Gear', title: 'Camp stove' },
        { sectionTitle: 'Gear', title: 'Snowshoes', state: 'inactive' },
        {
          sectionTitle: 'Before we leave',
          title: 'Pick up the permit',
          date: getDate(2, '10:00'),
          dateKind: 'appointment',
          phone: '+1 303 555 0117',
        },
        {
          sectionTitle: 'Before we leave',
          title: 'Campsite 14',
          date: getDate(5),
          dateKind: 'reservation',
        },
        { sectionTitle: 'Before we leave', content: 'Leave the spare key with the neighbors' },
      ],
    },
    {
      type: 'outline',
      name: 'Field guide',
      items: [
        createOutlineRow(1, 'Before you go'),
        createOutlineRow(2, 'Permits and fees'),
        createOutlineRow(2, 'Weather windows'),
        createOutlineRow(3, 'Spring melt'),
        createOutlineRow(3, 'Afternoon storms'),
        createOutlineRow(1, 'On the trail'),
        { ...createOutlineRow(2, 'Finding water'), collapsed: true },
        createOutlineRow(3, 'Springs'),
        createOutlineRow(3, 'Snowmelt'),
        createOutlineRow(3, 'Filtering'),
        createOutlineRow(2, 'Choosing a campsite'),
        createOutlineRow(2, 'Wildlife'),
        { ...createOutlineRow(1, 'Coming home'), collapsed: true },
        createOutlineRow(2, 'Drying the gear'),
        createOutlineRow(2, 'Trip notes'),
      ],
    },
  ];
}
