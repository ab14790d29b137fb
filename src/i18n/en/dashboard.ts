export const dashboard = {
  savedThisMonth: 'Saved this month',
  saved: 'Saved',
  overspent: 'Spent more than earned',
  spendingByCategory: 'Spending by category',
  reports: 'Reports',
  addMenu: 'Add a transaction',
  entryMethods: {
    manual: { title: 'Manual', hint: 'Type the amount' },
    voice: { title: 'Voice', hint: 'Say what you spent' },
    scan: { title: 'Scan', hint: 'Photograph a receipt' },
  },
};
