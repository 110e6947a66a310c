export const quickLook = {
  goBack: 'Go back',
  loadFailed: {
    title: 'This item didn’t load',
    message: 'Nothing has been changed or removed.',
  },
  inactive: 'Inactive',
  actions: {
    call: 'Call',
    email: 'Email',
    directions: 'Directions',
    map: 'Map',
    website: 'Website',
  },
  subitemProgress: '{{title}} · {{doneCount, number}} of {{totalCount, number}}',
  section: 'Section',
  created: 'Created',
  completed: 'Completed',
} as const;
