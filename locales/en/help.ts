export const help = {
  search: 'Search help',
  groups: { basics: 'Basics', features: 'Do more', data: 'Your data', listTypes: 'Kinds of list' },
  example: 'What it looks like',
  noResultsTitle: 'No topic mentions that',
  noResultsMessage: 'Try another word, like “share”, “reminder” or “backup”.',
  link: 'Help: {{title}}',
  about: {
    title: 'About',
    version: 'Version',
    credits: 'Data credits',
    creditsIntro: 'Lookup and the map are built from these open data sets.',
    licenses: 'Open-source licenses',
  },
} as const;
