import type { GetDate, SampleList } from './sampleValues';

export function createTripLists(getDate: GetDate): SampleList[] {
  return [
    {
      type: 'itinerary',
      name: 'Iceland days',
      items: [
        {
          title: 'Land at Keflavík',
          content: 'Flight 630',
          date: getDate(153, '06:15'),
          dateKind: 'reservation',
          fields: { activityType: 'flight' },
        },
        {
          title: 'Pick up the camper',
          date: getDate(153, '08:00'),
          dateKind: 'appointment',
          fields: { activityType: 'car', confirmationNumber: 'K4-2291' },
        },
        {
          title: 'Þingvellir campsite',
          content: 'Near the lake',
          date: getDate(153, '19:00'),
          dateKind: 'about',
          fields: { activityType: 'lodging', endDate: getDate(154) },
        },
        {
          title: 'Glymur waterfall',
          content: '7 km loop, river crossing',
          date: getDate(154, '09:30'),
          dateKind: 'about',
          coordinate: { latitude: 64.3911, longitude: -21.2514 },
          fields: { activityType: 'outing' },
        },
        {
          title: 'Dinner in Borgarnes',
          content: 'Table for two',
          date: getDate(154, '18:00'),
          dateKind: 'reservation',
          fields: { activityType: 'food' },
        },
        {
          title: 'Fly home',
          content: 'Flight 631',
          date: getDate(160, '17:05'),
          dateKind: 'reservation',
          fields: { activityType: 'flight', endDate: getDate(160, '16:55') },
        },
      ],
    },
    {
      type: 'faq2',
      name: 'Good to know',
      items: [
        {
          title: 'Can we drink the tap water?',
          content: 'Yes, everywhere. The hot water smells of sulfur, so let it run cold first.',
        },
        {
          title: 'Do we need cash?',
          content: 'Hardly ever. Bring a card with a PIN for the fuel pumps.',
        },
        { title: 'When does it get dark?', content: 'In June it doesn’t. Pack the eye masks.' },
        {
          title: 'Where are the puffins?',
          content: 'On the sea cliffs from May to August. Evenings are best.',
        },
      ],
    },
    {
      type: 'business',
      name: 'Favorite places',
      items: [
        {
          title: 'Harbor Bakery',
          content: 'Rye bread sells out by ten.',
          phone: '+1 303 555 0142',
          url: 'https://example.com/harbor-bakery',
          address: '18 Pier Lane, Denver',
          coordinate: { latitude: 39.7392, longitude: -104.9903 },
          fields: { businessKind: 'Bakery', openingHours: 'Tue–Sun, 7–2', rating: 5 },
        },
        {
          title: 'Second Chapter',
          address: '204 Alder Street',
          phone: '+1 303 555 0168',
          fields: { businessKind: 'Bookshop', openingHours: 'Daily, 10–8', rating: 4.5 },
        },
        {
          title: 'Spoke & Chain',
          address: '77 Mill Road',
          phone: '+1 303 555 0109',
          fields: { businessKind: 'Bike repair', rating: 4 },
        },
        {
          title: 'Noodle Lantern',
          address: '9 Market Square',
          fields: { businessKind: 'Restaurant' },
        },
      ],
    },
  ];
}
