export const listEditor = {
  typePicker: {
    title: 'What kind of list?',
    basics: 'Basics',
    travel: 'Travel and outdoors',
    money: 'Money',
    people: 'People and notes',
    reference: 'Reference',
  },
} as const;
