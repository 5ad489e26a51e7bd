export const common = {
  appName: 'Palascope',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  retry: 'Retry',
  done: 'Done',
  reference: 'Reference',
  best: 'Best',
  latest: 'Latest',
  clipsStayPrivate: 'Clips never leave this phone',
  storageFull:
    'Your phone’s storage is full. Free up some space and try again.',
};
