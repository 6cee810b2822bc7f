export const common = {
  appName: 'Nanitic',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  retry: 'Try again',
  save: 'Save',
  today: 'Today',
  yesterday: 'Yesterday',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};

export const tabs = {
  Colonies: 'Colonies',
  Catalog: 'Catalog',
  Guides: 'Guides',
  Settings: 'Settings',
};

export const errors = {
  crashTitle: 'Something went wrong',
  crashDetail: 'Everything you saved is still on this phone.',
  crashAction: 'Back to Colonies',
  loadTitle: 'Some saved data could not be read',
  loadDetail:
    'It has been left untouched, and the rest works as usual. If a newer Nanitic saved it, update the app.',
  loadRetryFailed: 'The data still cannot be read. Close Nanitic and open it again.',
  deleteFailed: 'Could not delete. Check that your phone has free space, then try again.',
  deleteUnreadable: 'Could not delete, because some of its saved data could not be read.',
  storage: {
    writeFailed: 'Could not save. Check that your phone has free space, then try again.',
    unreadable: 'Not saved, because it would replace saved data that could not be read.',
    tooLarge: 'Not saved: this journal is full. Delete some entries, or continue in a new colony.',
    recordDeleted: 'Not saved: this was deleted on another device.',
  },
};
