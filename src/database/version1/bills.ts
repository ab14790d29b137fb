import { defineSyncedTable } from './syncedTable';

export const BILL_TABLES = [
  ...defineSyncedTable(
    'bills',
    `name TEXT NOT NULL,
    type TEXT NOT NULL,
    amount TEXT NOT NULL,
    currency TEXT NOT NULL,
    account_id TEXT NOT NULL,
    category_id TEXT,
    ledger_id TEXT,
    split_weights TEXT,
    frequency TEXT NOT NULL,
    interval INTEGER NOT NULL,
    first_due TEXT NOT NULL,
    due_day INTEGER NOT NULL,
    end_date TEXT,
    remind_days INTEGER,
    active INTEGER NOT NULL`,
  ),
  ...defineSyncedTable(
    'bill_payments',
    `bill_id TEXT NOT NULL,
    due_date TEXT NOT NULL,
    paid_at INTEGER NOT NULL,
    transaction_id TEXT`,
  ),
  'CREATE INDEX bill_payments_by_bill ON bill_payments (bill_id, due_date, transaction_id) WHERE deleted = 0',
];
