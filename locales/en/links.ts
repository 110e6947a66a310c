export const links = {
  errors: {
    phone: 'This device can’t call {{text}}.',
    email: 'No email app could be opened for {{text}}.',
    webAddress: '“{{text}}” can’t be opened as a web page.',
    map: 'The maps app couldn’t be opened.',
    settings: 'Settings couldn’t be opened.',
  },
} as const;
