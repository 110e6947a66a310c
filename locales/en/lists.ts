export const lists = {
  empty: {
    title: 'No lists yet — tap + to create one.',
    message: 'Shopping, packing, money, trips. No account, and it all works offline.',
  },
} as const;
