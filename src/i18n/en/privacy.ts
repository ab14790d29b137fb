export const privacy = {
  usageStats: 'Share usage statistics',
  usageStatsHint: 'Anonymous counts and crash reports. Never amounts or names.',
  notice: {
    records: {
      title: 'Your records',
      body: 'They are saved on this phone and backed up to your account. Other people see only what you add to a shared ledger.',
    },
    marketData: {
      title: 'Rates and prices',
      body: 'To fetch them we send currency codes, dates and stock symbols, never amounts.',
    },
    ai: {
      title: 'AI, only when you use it',
      body: 'A recording or receipt goes to our AI provider with your category names. The advisor gets your questions and monthly totals by category.',
    },
    statistics: {
      title: 'Usage statistics',
      body: 'We count which screens and features are used, with no link to you, and receive crash reports. Turn this off at any time.',
    },
  },
};
