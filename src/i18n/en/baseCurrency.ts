export const baseCurrency = {
  title: 'Base currency',
  introduction:
    'Totals, budgets and reports are shown in your base currency. Changing it converts each transaction at the rate of its own date. What you entered stays as it is.',
  field: 'Show totals in',
  preview: 'Preview',
  rate: 'Latest rate',
  recentPeriod: 'Last {{dayCount}} days',
  income: 'Income',
  expenses: 'Expenses',
  previously: 'now {{amount}}',
  transactionCount_one: '{{formattedCount}} transaction will be converted, on all your devices.',
  transactionCount_other: '{{formattedCount}} transactions will be converted, on all your devices.',
  noRate:
    'There is no exchange rate from {{from}} to {{to}} yet. Transactions in other currencies will be left out of totals until there is one.',
  offline:
    'You’re offline. Where a date’s rate is missing, the latest one is used and corrected once you’re back online.',
  change: 'Change to {{currency}}',
  changed: 'Your totals are now in {{currency}}.',
  converting: 'Converting to {{currency}}',
  progress: '{{convertedCount}} of {{totalCount}} done. Totals leave out the rest until then.',
};
