export const tablet = {
  sidebar: 'Sidebar',
  noListOpen: {
    title: 'No list open',
    message: 'Choose one in the sidebar.',
    firstListTitle: 'Room for your first list',
    firstListMessage: 'Your lists stay in the sidebar, and the one you choose opens here.',
  },
  window: {
    label: 'Editor window',
    move: 'Move window',
    left: 'Move to the left',
    right: 'Move to the right',
    limitTitle: 'Two editors are already open',
    limitMessage: 'Save or close one of them, then try again. What you typed is still there.',
    limitDismiss: 'OK',
  },
} as const;
