/** The closed list of usage events. An event has a name and nothing else. */
import { z } from 'zod';
import { ENTITY_NAMES } from './records/entities';

const SCREEN_NAMES = [
  'AccountDetail',
  'Accounts',
  'Advisor',
  'Bills',
  'Budgets',
  'Categories',
  'Dashboard',
  'Export',
  'Import',
  'Invest',
  'LedgerDetail',
  'Ledgers',
  'More',
  'Paywall',
  'ReceiptScan',
  'Reports',
  'Settings',
  'SyncHistory',
  'TransactionEditor',
  'Transactions',
  'VoiceEntry',
];

export const USAGE_EVENT_NAMES: readonly string[] = [
  ...SCREEN_NAMES.map(screenName => `screen_${screenName}`),
  ...ENTITY_NAMES.flatMap(entity =>
    ['create', 'update', 'delete'].map(action => `${entity}_${action}`),
  ),
];

export const MAX_USAGE_EVENT_COUNT = 1000;

export const usageReportSchema = z.strictObject({
  counts: z.partialRecord(z.enum(USAGE_EVENT_NAMES), z.int().min(1).max(MAX_USAGE_EVENT_COUNT)),
});

export type UsageReport = z.infer<typeof usageReportSchema>;
