import { COMPLETED, toMoney, type GetDate, type SampleList } from './sampleValues';

export function createMoneyLists(getDate: GetDate): SampleList[] {
  const createEntry = (dayOffset: number, title: string, category: string, amount: number) => ({
    title,
    category,
    date: getDate(dayOffset),
    fields: { amount: toMoney(amount) },
  });
  const createExpense = (
    dayOffset: number,
    title: string,
    category: string,
    amount: number,
    payee: string,
  ) => ({
    title,
    category,
    date: getDate(dayOffset),
    fields: { amount: toMoney(amount), payee, paymentMethod: 'Card' },
  });

  return [
    {
      type: 'account',
      name: 'Checking',
      categories: ['Groceries', 'Home', 'Income', 'Travel', 'Utilities', 'None'],
      fields: { openingBalance: toMoney(640) },
      items: [
        { ...createEntry(-36, 'Salary', 'Income', 1950), ...COMPLETED },
        { ...createEntry(-30, 'Winter tires', 'Travel', -486), ...COMPLETED },
        { ...createEntry(-22, 'Corner market', 'Groceries', -212.45), ...COMPLETED },
        { ...createEntry(-15, 'Plumber', 'Home', -151), ...COMPLETED },
        { ...createEntry(-9, 'Rent', 'Home', -1150), ...COMPLETED },
        { ...createEntry(-7, 'Bus pass', 'Travel', -70), ...COMPLETED },
        { ...createEntry(-5, 'Salary', 'Income', 1950), ...COMPLETED },
        createEntry(-3, 'City power', 'Utilities', -88),
        createEntry(-1, 'Corner market', 'Groceries', -64.15),
      ],
    },
    {
      type: 'expenditures',
      name: 'Kitchen remodel',
      categories: ['Appliances', 'Labor', 'Materials', 'Tools', 'None'],
      items: [
        createExpense(-27, 'Oak countertop', 'Materials', 640, 'Timber yard'),
        createExpense(-20, 'Induction range', 'Appliances', 1129, 'Hearth & Home'),
        createExpense(-14, 'Rewiring', 'Labor', 480, 'Bright Electric'),
        createExpense(-8, 'Wall tiles', 'Materials', 216.4, 'Tile depot'),
        createExpense(-4, 'Tile cutter', 'Tools', 89.99, 'Tile depot'),
        createExpense(-2, 'Spare tiles', 'Materials', -36.5, 'Tile depot'),
      ],
    },
    {
      type: 'catalog',
      name: 'Home inventory',
      items: [
        {
          title: 'Camera',
          fields: {
            manufacturer: 'Lumen',
            model: 'X200',
            serialNumber: 'LX-884213',
            unitValue: toMoney(899),
            storageLocation: 'Study',
          },
        },
        {
          title: 'Dining chairs',
          fields: {
            manufacturer: 'Fjord Works',
            model: 'Spindle',
            quantity: 6,
            unitValue: toMoney(145),
            storageLocation: 'Kitchen',
          },
        },
        {
          title: 'Record player',
          fields: {
            manufacturer: 'Tonewood',
            model: 'T3',
            unitValue: toMoney(320),
            storageLocation: 'Living room',
          },
        },
        {
          title: 'Touring bike',
          fields: {
            manufacturer: 'Ridgeline',
            model: 'Long Haul',
            serialNumber: 'RL20-5521',
            unitValue: toMoney(1450),
            storageLocation: 'Garage',
          },
        },
      ],
    },
  ];
}
