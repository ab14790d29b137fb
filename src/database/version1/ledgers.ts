import { defineSyncedTable } from './syncedTable';

export const LEDGER_TABLES = [
  `CREATE TABLE ledgers (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    owner_id TEXT NOT NULL,
    invite_code TEXT,
    base_currency TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    members TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE ledger_notices (
    ledger_id TEXT NOT NULL PRIMARY KEY,
    ledger_name TEXT NOT NULL,
    reason TEXT NOT NULL
  ) STRICT`,
  ...defineSyncedTable(
    'ledger_entries',
    `ledger_id TEXT NOT NULL,
    author_id TEXT NOT NULL,
    transaction_id TEXT NOT NULL,
    amount TEXT NOT NULL,
    currency TEXT NOT NULL,
    date TEXT NOT NULL,
    is_refund INTEGER NOT NULL,
    charged_amount TEXT,
    charged_currency TEXT,
    manual_rate TEXT,
    manual_rate_currency TEXT,
    split_weights TEXT NOT NULL,
    merchant TEXT,
    note TEXT,
    category_name TEXT,
    category_icon TEXT,
    category_color TEXT,
    amount_minor INTEGER NOT NULL`,
  ),
  'CREATE INDEX ledger_entries_activity ON ledger_entries (ledger_id, updated_at)',
  `CREATE INDEX ledger_entries_by_transaction
    ON ledger_entries (author_id, transaction_id, ledger_id, updated_at, device_id, deleted)`,
  ...defineSyncedTable(
    'settlements',
    `ledger_id TEXT NOT NULL,
    author_id TEXT NOT NULL,
    settlement_id TEXT NOT NULL,
    from_user TEXT NOT NULL,
    to_user TEXT NOT NULL,
    amount TEXT NOT NULL,
    currency TEXT NOT NULL,
    created_at INTEGER NOT NULL`,
  ),
  'CREATE INDEX settlements_by_ledger ON settlements (ledger_id)',
];
