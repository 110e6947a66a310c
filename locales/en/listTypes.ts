export const listTypes = {
  standard: { name: 'Standard', tagline: 'Ticks or bullets', itemNoun: 'item' },
  outline: { name: 'Outline', tagline: 'Three levels', itemNoun: 'row' },
  summary: {
    empty: 'No items',
    progress: '{{completedCount, number}} of {{activeCount, number}} done',
    rowCount_one: 'Outline · {{count, number}} row',
    rowCount_other: 'Outline · {{count, number}} rows',
  },
} as const;
