import { defineSyncedTable } from './syncedTable';

export const HOLDING_TABLES = [
  ...defineSyncedTable(
    'holdings',
    `account_id TEXT NOT NULL,
    symbol TEXT NOT NULL,
    exchange TEXT NOT NULL,
    name TEXT,
    quantity TEXT NOT NULL,
    avg_cost TEXT NOT NULL,
    currency TEXT NOT NULL,
    manual_price TEXT`,
  ),
  // `quote` is the last `Quote` as JSON, and `error` the `QuoteError` of the last refresh.
  `CREATE TABLE quotes (
    symbol TEXT NOT NULL,
    exchange TEXT NOT NULL,
    quote TEXT,
    error TEXT,
    PRIMARY KEY (symbol, exchange)
  ) STRICT, WITHOUT ROWID`,
];
