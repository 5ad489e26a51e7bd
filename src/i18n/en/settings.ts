export const settings = {
  title: 'Settings',
  language: 'Language',
  deviceLanguage: 'Same as device',
  restorePurchases: 'Restore purchases',
  deleteAll: {
    title: 'Delete all data',
    caption: 'Removes clips and scores. Keeps purchases.',
    question: 'Delete all data?',
    warning:
      'Every clip and score in Palascope is removed for good. Your purchases and your photo library stay as they are.',
    confirm: 'Delete everything',
    deleted: 'All clips and scores were deleted.',
    failed: 'Not everything could be deleted. Please try again.',
  },
};
