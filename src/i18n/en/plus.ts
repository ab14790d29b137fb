export const plus = {
  title: 'Crossrate Plus',
  tagline: 'Less typing, clearer answers and room for every group you share with.',
  activeTitle: 'You have Plus',
  benefits: {
    advisor: {
      title: 'AI advisor',
      body: 'Ask about your spending and get answers from your own totals.',
    },
    capture: {
      title: 'More voice and receipt entries',
      body: 'Go past the 20 free entries a month, up to 200 AI requests a day.',
    },
    ledgers: {
      title: 'More shared ledgers',
      body: 'Own one for home, one for each trip, and as many as you need.',
    },
  },
  alwaysFree:
    'Your records, sync and export are always free. With your own API key, so are the AI features.',
  price: '{{price}} a month',
  priceLoading: 'Getting the price…',
  renewalTerms: {
    appStore:
      'Charged to your Apple Account. Renews every month unless you cancel at least 24 hours before the renewal date.',
    playStore:
      'Charged to your Google Play account. Renews every month until you cancel in Google Play.',
  },
  purchase: 'Purchase',
  restore: 'Restore',
  terms: 'Terms',
  privacy: 'Privacy',
  manage: 'Manage subscription',
  offline: 'You’re offline. Connect to buy or restore Plus.',
  outcomes: {
    cancelled: 'The purchase was canceled. You have not been charged.',
    pending:
      'Your purchase is waiting for approval or payment. Plus turns on once it goes through.',
    nothingToRestore: 'No active subscription was found for this store account.',
  },
  subscription: 'Subscription',
  status: {
    free: 'Free plan',
    renews: 'Plus renews on {{date}}',
    ends: 'Plus ends on {{date}}',
    ended: 'Plus has ended',
  },
};
