import { lazy } from 'react';

export const TAB_STACK_SCREENS = {
  Dashboard: lazy(() => import('../screens/Dashboard/DashboardScreen')),
  Transactions: lazy(() => import('../screens/Transactions/TransactionsScreen')),
  Accounts: lazy(() => import('../screens/Accounts/AccountsScreen')),
  Invest: lazy(() => import('../screens/Invest/InvestScreen')),
  More: lazy(() => import('../screens/More/MoreScreen')),
  FilteredTransactions: lazy(() => import('../screens/Transactions/FilteredTransactionsScreen')),
  AccountDetail: lazy(() => import('../screens/Accounts/AccountDetailScreen')),
  AccountOrder: lazy(() => import('../screens/Accounts/AccountOrderScreen')),
  Categories: lazy(() => import('../screens/Categories/CategoriesScreen')),
  Reports: lazy(() => import('../screens/Reports/ReportsScreen')),
  Budgets: lazy(() => import('../screens/Budgets/BudgetsScreen')),
  Bills: lazy(() => import('../screens/Bills/BillsScreen')),
  BillDetail: lazy(() => import('../screens/Bills/BillDetailScreen')),
  Ledgers: lazy(() => import('../screens/Ledgers/LedgersScreen')),
  LedgerDetail: lazy(() => import('../screens/Ledgers/LedgerDetailScreen')),
  Export: lazy(() => import('../screens/Export/ExportScreen')),
  SyncHistory: lazy(() => import('../screens/Sync/SyncHistoryScreen')),
  SecurityAndPrivacy: lazy(() => import('../screens/Settings/SecurityAndPrivacyScreen')),
  Settings: lazy(() => import('../screens/Settings/SettingsScreen')),
  Review: lazy(() => import('../screens/Capture/ReviewScreen')),
};

export const MODAL_SCREENS = {
  TransactionEditor: lazy(() => import('../screens/TransactionEditor/TransactionEditorScreen')),
  CategoryEditor: lazy(() => import('../screens/Categories/CategoryEditorScreen')),
  AccountEditor: lazy(() => import('../screens/Accounts/AccountEditorScreen')),
  VoiceEntry: lazy(() => import('../screens/Capture/VoiceEntryScreen')),
  ReceiptScan: lazy(() => import('../screens/Capture/ReceiptScanScreen')),
  ReceiptPhoto: lazy(() => import('../screens/Capture/ReceiptPhotoScreen')),
  Advisor: lazy(() => import('../screens/Advisor/AdvisorScreen')),
  Import: lazy(() => import('../screens/Import/ImportScreen')),
  Paywall: lazy(() => import('../screens/Plus/PaywallScreen')),
};
