export const places = {
  lookup: 'Lookup',
  title: 'Place Search',
  searchLabel: 'Town or business',
  introTitle: 'Where to?',
  introMessage:
    'Pick a result to fill in the address, location and website. Try “Portland Maine”, “Heathrow” or “Starbucks”.',
  noResults: 'No results',
  noResultsMessage:
    'Check the spelling, or try the nearest town. Street addresses aren’t included.',
  noConnection: 'No connection',
  offlineMessage: 'Places stored on this device still show up.',
  loadFailedMessage: 'The places couldn’t be loaded. Your search is still here.',
  kinds: { town: 'Place', airport: 'Place', business: 'Business', encyclopedia: 'Encyclopedia' },
  credits: 'Data from {{sources}}',
  creditSubjects: {
    towns: 'Towns and regions',
    airports: 'Airports, countries and encyclopedia links',
    businesses: 'Businesses and their websites',
    map: 'Map outlines',
  },
  replaceTitle: 'Replace what’s there?',
  replaceMessage: 'Picking “{{name}}” changes what you’ve already filled in: {{fields}}.',
  replace: 'Replace',
  fillEmptyOnly: 'Fill empty fields only',
} as const;
