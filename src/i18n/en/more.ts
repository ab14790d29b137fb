export const more = {
  planning: 'Plan and review',
  budgets: 'Budgets',
  bills: 'Bills',
  reports: 'Reports',
  advisor: 'AI Advisor',
  ledgers: 'Ledgers',
  categories: 'Categories',
  data: 'Your data',
  import: 'Import',
  export: 'Export',
  syncHistory: 'Sync history',
  settings: 'Settings',
};
