export const errors = {
  storage: {
    title: 'Your data couldn’t be opened',
    message: {
      read_failed:
        'Nothing has been deleted. Try again, or restart your phone.',
      timeout:
        'Your phone’s storage is slow to respond. Nothing has been deleted.',
      corrupt:
        'Your settings are damaged. You can reset them and keep all your analyses.',
      newer_version:
        'It was saved by a newer version of Palascope. Update the app to open it.',
    },
    resetSettings: 'Reset settings, keep analyses',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Your clips and scores are safe.',
    backToHome: 'Back to Home',
  },
  unsavedRecording: {
    title: 'Your clip isn’t saved yet',
    saveFailed:
      'Saving didn’t work, but the recording is still here. Try again.',
    storageFull:
      'Your phone’s storage is full. Leave Palascope open, free up some space and try again.',
    discard: 'Discard recording',
  },
  settingsNotSaved: 'Your latest change couldn’t be saved.',
  clipTooLarge:
    'This video is over {{megabytes}} MB. Trim it to one stroke and import it again.',
  clipNotOpened: 'This video couldn’t be opened. Try again or use another one.',
};
