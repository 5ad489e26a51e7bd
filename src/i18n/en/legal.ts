export const legal = {
  terms: {title: 'Terms of use'},
  privacy: {title: 'Privacy policy'},
  section: {
    scope: {
      heading: 'What Palascope does',
      body: 'Palascope estimates the technique of one padel stroke from a video. The score is a training aid for your personal use. It is not medical advice and does not replace a coach.',
    },
    plans: {
      heading: 'Free and Pro',
      body: 'You can analyse {{limit}} of your own strokes free, and the reference videos as often as you like. Palascope Pro removes the limit. If you bought the app before it became free, you keep full access.',
    },
    renewal: {
      heading: 'Payment and renewal',
      body: 'Pro is a yearly or monthly subscription, charged to your store account at the price shown before you confirm. It renews automatically for the same period. A free trial turns into a paid subscription when it ends.',
    },
    cancellation: {
      heading: 'Cancelling and refunds',
      body: 'Cancel under Subscriptions in your store account, at least 24 hours before the trial or the period ends. You keep Pro until then, and your saved analyses afterwards. Deleting the app does not cancel. The store handles refunds.',
    },
    responsibility: {
      heading: 'Your part',
      body: 'Only film people who agree to it, and stop if a movement hurts. Your store’s standard terms for apps also apply. Your legal rights as a consumer are not affected.',
    },
    clips: {
      heading: 'Clips stay on this phone',
      body: 'Every analysis runs on your phone. Clips and scores are kept in the app’s private storage, and Palascope never uploads them.',
    },
    tracking: {
      heading: 'No account, no tracking',
      body: 'Palascope has no sign-up, no ads, no analytics and no server. The app sends us no data about you.',
    },
    permissions: {
      heading: 'Camera and photos',
      body: 'The camera is on only while the camera screen is open, and it records no sound. When you import, Palascope receives only the video you pick.',
    },
    purchases: {
      heading: 'Purchases',
      body: 'The app goes online only to ask your store for prices and your purchase status. The store handles payment under its own privacy policy; we never see your payment details.',
    },
    deletion: {
      heading: 'Deleting your data',
      body: 'Delete one analysis in its stroke’s history, or everything with “Delete all data” in Settings. Your purchase status is kept, so that Pro works offline.',
    },
  },
};
