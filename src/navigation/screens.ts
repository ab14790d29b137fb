/**
 * Each screen is behind a function. Metro moves a `require` to the first use of its binding, so a
 * screen's modules are evaluated when it first opens and not at start-up.
 */
import { AccountDetailScreen } from '../screens/Accounts/AccountDetailScreen';
import { AccountEditorScreen } from '../screens/Accounts/AccountEditorScreen';
import { AccountOrderScreen } from '../screens/Accounts/AccountOrderScreen';
import { AccountsScreen } from '../screens/Accounts/AccountsScreen';
import { AdvisorScreen } from '../screens/Advisor/AdvisorScreen';
import { BaseCurrencyScreen } from '../screens/BaseCurrency/BaseCurrencyScreen';
import { BillDetailScreen } from '../screens/Bills/BillDetailScreen';
import { BillEditorScreen } from '../screens/Bills/BillEditorScreen';
import { BillsScreen } from '../screens/Bills/BillsScreen';
import { BudgetDetailScreen } from '../screens/Budgets/BudgetDetailScreen';
import { BudgetEditorScreen } from '../screens/Budgets/BudgetEditorScreen';
import { BudgetsScreen } from '../screens/Budgets/BudgetsScreen';
import { ReceiptPhotoScreen } from '../screens/Capture/ReceiptPhotoScreen';
import { ReceiptScanScreen } from '../screens/Capture/ReceiptScanScreen';
import { ReviewScreen } from '../screens/Capture/ReviewScreen';
import { VoiceEntryScreen } from '../screens/Capture/VoiceEntryScreen';
import { CategoriesScreen } from '../screens/Categories/CategoriesScreen';
import { CategoryEditorScreen } from '../screens/Categories/CategoryEditorScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { HoldingDetailScreen } from '../screens/Invest/HoldingDetailScreen';
import { HoldingEditorScreen } from '../screens/Invest/HoldingEditorScreen';
import { HoldingTradeScreen } from '../screens/Invest/HoldingTradeScreen';
import { InvestScreen } from '../screens/Invest/InvestScreen';
import { LedgerCreateScreen } from '../screens/Ledgers/LedgerCreateScreen';
import { LedgerDetailScreen } from '../screens/Ledgers/LedgerDetailScreen';
import { LedgerJoinScreen } from '../screens/Ledgers/LedgerJoinScreen';
import { LedgerSettingsScreen } from '../screens/Ledgers/LedgerSettingsScreen';
import { LedgersScreen } from '../screens/Ledgers/LedgersScreen';
import { SettleUpScreen } from '../screens/Ledgers/SettleUpScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { PaywallScreen } from '../screens/Plus/PaywallScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { SecurityAndPrivacyScreen } from '../screens/Settings/SecurityAndPrivacyScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SyncHistoryScreen } from '../screens/Sync/SyncHistoryScreen';
import { TransactionEditorScreen } from '../screens/TransactionEditor/TransactionEditorScreen';
import { FilteredTransactionsScreen } from '../screens/Transactions/FilteredTransactionsScreen';
import { TransactionsScreen } from '../screens/Transactions/TransactionsScreen';
import type { ModalRoutes, TabStackRoutes } from './routes';

export const TAB_STACK_SCREENS = {
  Dashboard: () => DashboardScreen,
  Transactions: () => TransactionsScreen,
  Accounts: () => AccountsScreen,
  Invest: () => InvestScreen,
  More: () => MoreScreen,
  FilteredTransactions: () => FilteredTransactionsScreen,
  AccountDetail: () => AccountDetailScreen,
  AccountOrder: () => AccountOrderScreen,
  HoldingDetail: () => HoldingDetailScreen,
  Categories: () => CategoriesScreen,
  Reports: () => ReportsScreen,
  Budgets: () => BudgetsScreen,
  BudgetDetail: () => BudgetDetailScreen,
  Bills: () => BillsScreen,
  BillDetail: () => BillDetailScreen,
  Ledgers: () => LedgersScreen,
  LedgerCreate: () => LedgerCreateScreen,
  LedgerJoin: () => LedgerJoinScreen,
  LedgerSettings: () => LedgerSettingsScreen,
  SettleUp: () => SettleUpScreen,
  LedgerDetail: () => LedgerDetailScreen,
  Export: () => ExportScreen,
  SyncHistory: () => SyncHistoryScreen,
  SecurityAndPrivacy: () => SecurityAndPrivacyScreen,
  Settings: () => SettingsScreen,
  BaseCurrency: () => BaseCurrencyScreen,
  Review: () => ReviewScreen,
} satisfies Record<keyof TabStackRoutes, unknown>;

export const MODAL_SCREENS = {
  TransactionEditor: () => TransactionEditorScreen,
  CategoryEditor: () => CategoryEditorScreen,
  AccountEditor: () => AccountEditorScreen,
  VoiceEntry: () => VoiceEntryScreen,
  ReceiptScan: () => ReceiptScanScreen,
  ReceiptPhoto: () => ReceiptPhotoScreen,
  HoldingEditor: () => HoldingEditorScreen,
  HoldingTrade: () => HoldingTradeScreen,
  BudgetEditor: () => BudgetEditorScreen,
  BillEditor: () => BillEditorScreen,
  Advisor: () => AdvisorScreen,
  Import: () => ImportScreen,
  Paywall: () => PaywallScreen,
} satisfies Record<keyof ModalRoutes, unknown>;
