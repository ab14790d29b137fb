import { ACCOUNT_TABLES } from './version1/accounts';
import { BALANCE_TABLES } from './version1/balances';
import { BILL_TABLES } from './version1/bills';
import { BUDGET_TABLES } from './version1/budgets';
import { CATEGORY_TABLES } from './version1/categories';
import { HOLDING_TABLES } from './version1/holdings';
import { IMPORT_TABLES } from './version1/imports';
import { LEDGER_TABLES } from './version1/ledgers';
import { PENDING_JOB_TABLES } from './version1/pendingJobs';
import { PROFILE_TABLES } from './version1/profiles';
import { RATE_TABLES } from './version1/rates';
import { SYNC_TABLES } from './version1/sync';
import { TRANSACTION_TABLES } from './version1/transactions';
import { DELETED_TRANSACTION_INDEXES } from './version2/deletedTransactions';
import { IMPORT_INDEXES } from './version2/imports';
import { LEDGER_TOTAL_TABLES } from './version2/ledgerTotals';
import { MATCHED_ROW_TABLES } from './version2/matchedRows';
import { ATTACHED_JOB_TABLES } from './version2/pendingJobs';
import { PROJECTION_QUEUE_TABLES } from './version2/projectionQueue';
import { TOTAL_TABLES } from './version2/totals';

/** The statements of each schema version. Append a version; never edit a released one. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    ...PROFILE_TABLES,
    ...ACCOUNT_TABLES,
    ...CATEGORY_TABLES,
    ...TRANSACTION_TABLES,
    ...BALANCE_TABLES,
    ...RATE_TABLES,
    ...BUDGET_TABLES,
    ...BILL_TABLES,
    ...HOLDING_TABLES,
    ...IMPORT_TABLES,
    ...LEDGER_TABLES,
    ...SYNC_TABLES,
    ...PENDING_JOB_TABLES,
  ],
  [
    ...TOTAL_TABLES,
    ...LEDGER_TOTAL_TABLES,
    ...PROJECTION_QUEUE_TABLES,
    ...ATTACHED_JOB_TABLES,
    ...MATCHED_ROW_TABLES,
    ...IMPORT_INDEXES,
    ...DELETED_TRANSACTION_INDEXES,
  ],
];
