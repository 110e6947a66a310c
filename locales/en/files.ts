export const files = {
  sharedTextName: 'Shared text',
  errors: {
    diskFull: 'Your device is out of storage. Free up some space and try again.',
    receiveFailed: 'That file couldn’t be copied to Puffling. Try sending it again.',
    deleteFailed: 'That file couldn’t be deleted. Try again.',
  },
} as const;
