export const drafts = {
  restored: 'Your unsaved changes are back.',
  discard: 'Discard',
  discardRestored: 'Discard unsaved changes',
  confirmTitle: 'Discard your changes?',
  confirmMessage: 'What you entered here hasn’t been saved.',
  discardChanges: 'Discard changes',
  keepEditing: 'Keep editing',
} as const;
