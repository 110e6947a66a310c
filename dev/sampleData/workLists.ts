import { METERS_PER_UNIT } from '@/lib/units/units';

import { toMoney, type GetDate, type SampleList } from './sampleValues';

export function createWorkLists(getDate: GetDate): SampleList[] {
  const createTrip = (dayOffset: number, title: string, startMiles: number, endMiles?: number) => ({
    title,
    date: getDate(dayOffset),
    fields: {
      vehicle: 'Van',
      odometerStart: startMiles * METERS_PER_UNIT.mi,
      odometerEnd: endMiles && endMiles * METERS_PER_UNIT.mi,
    },
  });
  const createHarvest = (title: string, jarCount: number, price: number, flavor: string) => ({
    title,
    fields: { jarCount, price: toMoney(price), flavor },
  });

  return [
    {
      type: 'mileage',
      name: 'Work miles',
      items: [
        createTrip(-140, 'Trade fair', 41_020, 41_232),
        createTrip(-110, 'Site survey', 41_410, 41_538),
        createTrip(-80, 'Deliveries', 41_760, 42_064),
        createTrip(-50, 'Supplier visit', 42_300, 42_476),
        createTrip(-24, 'Holiday market', 42_690, 42_931),
        createTrip(-6, 'Client meeting', 43_105, 43_169),
        createTrip(-3, 'Deliveries', 43_169, 43_257),
        createTrip(0, 'Hardware run', 43_257),
      ],
    },
    {
      type: 'contacts',
      name: 'Contacts',
      items: [
        {
          title: 'Ada Fernwhistle',
          phone: '+1 303 555 0121',
          address: '12 Orchard Row, Denver',
          fields: {
            company: 'Fernwhistle Gardens',
            email: 'ada@example.com',
            birthday: '1988-04-17',
          },
        },
        { title: 'Arlo Quillby', phone: '+1 303 555 0133', fields: { company: 'Bright Electric' } },
        { title: 'Bea Marlowick', phone: '+1 303 555 0154', content: 'Has our spare key' },
        { title: 'Idris Pemberlake', fields: { email: 'idris@example.com' } },
        {
          title: 'Noor Tallowmere',
          phone: '+1 303 555 0176',
          fields: { company: 'Harbor Bakery', secondaryPhone: '+1 303 555 0142' },
        },
      ],
    },
    {
      type: 'faq',
      name: 'Studio handbook',
      items: [
        {
          title: 'How do I lock up?',
          content:
            'Close the skylight, switch off the kiln at the wall, then turn the top lock twice.',
          fields: { topic: 'Closing' },
        },
        {
          title: 'Which day is recycling?',
          content: 'Thursday. The bins go out on Wednesday evening.',
          fields: { topic: 'Bins' },
        },
        {
          title: 'What if the printer jams?',
          content: 'Open the rear flap and pull the sheet straight out. Never from the front.',
          fields: { topic: 'Equipment' },
        },
      ],
    },
    {
      type: 'data',
      name: 'Honey harvest',
      columns: [
        { id: 'jarCount', name: 'Jars', kind: 'integer' },
        { id: 'price', name: 'Sales', kind: 'money' },
        { id: 'flavor', name: 'Flavor', kind: 'text' },
      ],
      items: [
        createHarvest('Orchard hive', 34, 306, 'Apple blossom'),
        createHarvest('Meadow hive', 41, 369, 'Clover'),
        createHarvest('Rooftop hive', 18, 189, 'Linden'),
      ],
    },
  ];
}
