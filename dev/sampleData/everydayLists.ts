import { COMPLETED, createSubitems, toMoney, type GetDate, type SampleList } from './sampleValues';

export function createEverydayLists(getDate: GetDate): SampleList[] {
  return [
    {
      type: 'shopping',
      name: 'Groceries',
      sortMode: 'category',
      categories: ['Produce', 'Fridge', 'None'],
      items: [
        { title: 'Avocados', category: 'Produce', fields: { quantity: 3, price: toMoney(1.5) } },
        {
          title: 'Cherry tomatoes',
          category: 'Produce',
          fields: { quantity: 500, unit: 'g', price: toMoney(3.2) },
        },
        { title: 'Limes', category: 'Produce', fields: { price: toMoney(1.25) } },
        {
          title: 'Oat milk',
          category: 'Fridge',
          fields: { quantity: 2, price: toMoney(3.9), storeName: 'Corner market' },
        },
        {
          title: 'Chicken thighs',
          content: 'Free range if they have it',
          category: 'Fridge',
          fields: { price: toMoney(9.9) },
        },
        { title: 'Cheddar', category: 'Fridge', fields: { price: toMoney(6.1) }, ...COMPLETED },
        { title: 'Eggs', category: 'Fridge', fields: { price: toMoney(4.3) }, ...COMPLETED },
      ],
    },
    {
      type: 'todo',
      name: 'Weekend jobs',
      items: [
        { title: 'Return the library books', date: getDate(-2), dateKind: 'due' },
        {
          title: 'Book the boiler service',
          content: 'Booked, but confirm the time',
          date: getDate(-1),
          dateKind: 'due',
          fields: { dueDone: true },
        },
        {
          title: 'Water the plants',
          date: getDate(0, '18:00'),
          dateKind: 'due',
          reminderLeadMinutes: 30,
          repeat: { frequency: 'weekly', anchorDate: getDate(0, '18:00') },
        },
        {
          title: 'Fix the garden gate',
          content: 'The top hinge needs longer screws',
          date: getDate(6),
          dateKind: 'due',
        },
        { title: 'Clear out the shed' },
        { title: 'Descale the kettle', ...COMPLETED },
        { title: 'Pump up the bike tires', ...COMPLETED },
      ],
    },
    {
      type: 'miniList',
      name: 'Dinner party',
      items: [
        {
          title: 'Set the table',
          subitems: createSubitems(1, [
            'Iron the tablecloth',
            'Polish the glasses',
            'Find the candles',
          ]),
        },
        {
          title: 'Dessert',
          content: 'Make it the night before',
          subitems: createSubitems(2, ['Bake the crust', 'Zest four lemons', 'Whip the cream']),
        },
        { title: 'Choose the music' },
        {
          title: 'Invitations',
          subitems: createSubitems(2, ['Pick a date', 'Ask about allergies']),
          ...COMPLETED,
        },
      ],
    },
    {
      type: 'multiList',
      name: 'House projects',
      items: [
        {
          title: 'Paint the hallway',
          content: 'Warm white, two coats',
          subitems: createSubitems(2, [
            'Fill the cracks',
            'Sand the walls',
            'Tape the edges',
            'First coat',
            'Second coat',
          ]),
        },
        {
          title: 'Build the raised bed',
          subitems: createSubitems(3, [
            'Measure the corner',
            'Buy cedar boards',
            'Screw the frame together',
            'Fill with soil',
          ]),
        },
        {
          title: 'Hang the shelves',
          subitems: createSubitems(0, ['Find the studs', 'Drill the holes', 'Level the brackets']),
        },
      ],
    },
    {
      type: 'diary',
      name: 'Journal',
      items: [
        {
          title: 'First snow',
          content:
            'Woke to a silent street. Walked to the bakery before the plows came and had the whole park to myself, apart from one very pleased dog.',
          date: getDate(-1, '21:10'),
          fields: { mood: 'great' },
        },
        {
          title: 'Back at work',
          content: 'Two hundred emails. Answered the six that mattered.',
          date: getDate(-6, '19:30'),
          fields: { mood: 'okay' },
        },
        {
          title: 'Soup and a puzzle',
          content:
            'Finished the lighthouse puzzle at last. One piece was under the sofa all along.',
          date: getDate(-12, '22:05'),
          fields: { mood: 'good' },
        },
        {
          title: 'Missed the train',
          content: 'An hour on a cold platform, but I read four chapters.',
          date: getDate(-19, '20:00'),
          fields: { mood: 'low' },
        },
      ],
    },
  ];
}
