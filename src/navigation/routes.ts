import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DraftCapture } from '../domain/ai/pendingJob';
import type { BudgetKey } from '../domain/budgetProgress';
import type { CategoryKind } from '../domain/records/category';
import type { WithId } from '../domain/records/fields';
import type { HoldingFields } from '../domain/records/holding';
import type { Trade } from '../domain/trades';
import type { TransactionDraft } from '../domain/transactionDraft';
import type { TransactionFilter } from '../domain/transactionFilter';

/** Screens that keep the tab bar. Every tab can push each of them. */
export type TabStackRoutes = {
  Dashboard: undefined;
  Transactions: undefined;
  Accounts: undefined;
  Invest: undefined;
  More: undefined;

  FilteredTransactions: { title: string; filter: TransactionFilter };
  AccountDetail: { accountId: string };
  AccountOrder: undefined;
  HoldingDetail: { holdingId: string };
  Categories: undefined;
  Reports: undefined;
  Budgets: { month: string } | undefined;
  BudgetDetail: BudgetKey;
  Bills: undefined;
  BillDetail: { billId: string };
  Ledgers: undefined;
  LedgerCreate: undefined;
  LedgerJoin: undefined;
  LedgerDetail: { ledgerId: string };
  LedgerSettings: { ledgerId: string };
  SettleUp: { ledgerId: string };
  Export: undefined;
  SyncHistory: undefined;
  Settings: undefined;
  BaseCurrency: undefined;
  SecurityAndPrivacy: undefined;
  Review: undefined;
};

export type TabRoutes = Record<
  'DashboardTab' | 'TransactionsTab' | 'AccountsTab' | 'InvestTab' | 'MoreTab',
  NavigatorScreenParams<TabStackRoutes> | undefined
>;

/** Screens that cover the tab bar. */
export type ModalRoutes = {
  TransactionEditor:
    | {
        transactionId?: string;
        draft?: TransactionDraft;
        capture?: DraftCapture;
        /** Set by `ReceiptPhoto` when it returns to the editor. */
        isPhotoRemoved?: boolean;
      }
    | undefined;
  CategoryEditor: { categoryId?: string; kind?: CategoryKind; parentId?: string };
  AccountEditor: { accountId?: string } | undefined;
  VoiceEntry: undefined;
  ReceiptScan: undefined;
  ReceiptPhoto: { receiptFile: string };
  HoldingEditor: { holding: WithId<HoldingFields> } | undefined;
  HoldingTrade: { kind: Trade['kind']; holding: WithId<HoldingFields>; marketPrice: string | null };
  /** Without `categoryId` the editor creates a budget; null is the monthly total. */
  BudgetEditor: { month: string; categoryId?: string | null };
  BillEditor: { billId: string } | undefined;
  Advisor: undefined;
  Import: undefined;
  Paywall: undefined;
};

type RootRoutes = ModalRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

type AllRoutes = RootRoutes & TabRoutes & TabStackRoutes;

export type ScreenProps<Name extends keyof AllRoutes> = NativeStackScreenProps<AllRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllRoutes {}
  }
}
