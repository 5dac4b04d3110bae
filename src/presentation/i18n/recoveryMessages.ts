export const recoveryMessages = {
  unreadable: {
    title: 'Your data couldn’t be opened',
    message:
      'Nothing has been deleted. Try again, or keep a copy of the raw data before you restore a backup.',
  },
  newerFormat: {
    title: 'Update Stipple to continue',
    message:
      'Your data was saved by a newer version of the app. Nothing has been deleted.',
  },
  shareRawData: 'Share raw data',
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is safe.',
    action: 'Try again',
  },
};
