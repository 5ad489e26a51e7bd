export const paywall = {
  overline: 'Palascope Pro',
  title: 'Unlimited analyses',
  quotaExhausted: 'You’ve used your {{limit}}\u00A0free\u00A0analyses.',
  quotaRemaining_one: 'You have {{count}} free analysis left.',
  quotaRemaining_other: 'You have {{count}} free analyses left.',
  benefit: {
    strokes: 'Rate all seven strokes, any time',
    fix: 'Get one clear fix from every clip',
    trend: 'Keep building your trend lines',
  },
  planGroup: 'Plan',
  yearly: {
    name: 'Yearly',
    billing: 'Billed yearly',
    period: 'per year',
  },
  monthly: {
    name: 'Monthly',
    billing: 'Billed monthly',
    period: 'per month',
  },
  trial: {
    day_one: '{{count}}-day free trial',
    day_other: '{{count}}-day free trial',
    month_one: '{{count}}-month free trial',
    month_other: '{{count}}-month free trial',
  },
  trialTerms: {
    day_one: 'Free for {{count}} day, then {{price}} {{period}}.',
    day_other: 'Free for {{count}} days, then {{price}} {{period}}.',
    month_one: 'Free for {{count}} month, then {{price}} {{period}}.',
    month_other: 'Free for {{count}} months, then {{price}} {{period}}.',
  },
  priceTerms: '{{price}} {{period}}, starting today.',
  renewalTerms:
    'Renews automatically. Cancel in your store account at least 24 hours before renewal.',
  priceUnavailable: 'Price shown when online',
  loadingPrices: 'Loading prices…',
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  restore: 'Restore',
  terms: 'Terms',
  privacy: 'Privacy',
  notice: {
    offline: {
      title: 'Connect to buy or restore',
      detail: 'You’re offline right now.',
    },
    unreachable: {
      title: 'Connect to buy or restore',
      detail: 'We couldn’t reach the store.',
    },
    pending: {
      title: 'Waiting for approval',
      detail: 'Pro starts once the store confirms it.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      detail: 'You haven’t been charged.',
    },
    refused: {
      title: 'The store declined the purchase',
      detail: 'Check your payment method.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      detail: 'The store found no active purchase.',
    },
    restoreCancelled: {
      title: 'Restore cancelled',
      detail: 'Nothing has changed.',
    },
    restoreRefused: {
      title: 'We couldn’t restore purchases',
      detail: 'Check that you’re signed in to the store.',
    },
  },
  proActive: 'Palascope Pro is active. Analyse as often as you like.',
  legacyActive: 'You bought Palascope earlier, so you have full access.',
  badge: {
    pro: 'Pro',
    freeLeft: '{{remaining}} free left',
    hint: 'Shows the Pro plans',
  },
};
