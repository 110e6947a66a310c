export const quickLook = {
  goBack: 'Go back',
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
