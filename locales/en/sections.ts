export const sections = {
  new: 'New section',
  nameLabel: 'Name',
  create: 'Create',
  renameTitle: 'Rename section',
  menuLabel: 'Actions for {{title}}',
  moveUp: 'Move up',
  moveDown: 'Move down',
  moved: 'Section moved',
  delete: 'Delete section',
  deleteDetail: 'Everything in it is kept',
  deleted: 'Section “{{title}}” deleted',
} as const;
