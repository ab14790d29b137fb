import { defineSyncedTable } from './syncedTable';

const SYNCED_COLUMNS = `type TEXT NOT NULL,
  amount TEXT NOT NULL,
  currency TEXT NOT NULL,
  date TEXT NOT NULL,
  account_id TEXT NOT NULL,
  to_account_id TEXT,
  to_amount TEXT,
  category_id TEXT,
  merchant TEXT,
  note TEXT,
  is_refund INTEGER NOT NULL,
  charged_amount TEXT,
  manual_rate TEXT,
  manual_rate_currency TEXT,
  ledger_id TEXT,
  split_weights TEXT,
  source TEXT NOT NULL,
  receipt_file TEXT,
  import_id TEXT,
  created_at INTEGER NOT NULL`;

/** Computed on each device; see `DerivedColumns` in repositories/transactionDerivation.ts. */
const DERIVED_COLUMNS = `base_currency TEXT,
  base_amount TEXT,
  fx_rate TEXT,
  rate_date TEXT,
  rate_status TEXT NOT NULL,
  account_amount TEXT,
  amount_minor INTEGER NOT NULL,
  base_amount_minor INTEGER,
  account_delta_minor INTEGER,
  to_amount_minor INTEGER,
  merchant_key TEXT,
  search_text TEXT NOT NULL`;

export const TRANSACTION_TABLES = [
  ...defineSyncedTable('transactions', `${SYNCED_COLUMNS}, ${DERIVED_COLUMNS}`),
  `CREATE INDEX transactions_list
    ON transactions (date, created_at, id, search_text) WHERE deleted = 0`,
  `CREATE INDEX transactions_totals
    ON transactions (date, type, category_id, base_amount_minor) WHERE deleted = 0`,
  `CREATE INDEX transactions_by_account
    ON transactions (account_id, date, account_delta_minor) WHERE deleted = 0`,
  `CREATE INDEX transactions_by_to_account
    ON transactions (to_account_id, date, to_amount_minor)
    WHERE deleted = 0 AND to_account_id IS NOT NULL`,
  `CREATE INDEX transactions_by_merchant
    ON transactions (merchant_key, date) WHERE deleted = 0 AND merchant_key IS NOT NULL`,
  `CREATE INDEX transactions_by_ledger
    ON transactions (ledger_id, date) WHERE ledger_id IS NOT NULL`,
  `CREATE INDEX transactions_by_import
    ON transactions (import_id) WHERE deleted = 0 AND import_id IS NOT NULL`,
  `CREATE INDEX transactions_pending
    ON transactions (date, id) WHERE deleted = 0 AND rate_status = 'pending'`,
  `CREATE INDEX transactions_awaiting_base
    ON transactions (base_currency) WHERE deleted = 0 AND base_currency IS NULL`,
];
