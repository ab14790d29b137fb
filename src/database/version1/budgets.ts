import { defineSyncedTable } from './syncedTable';

export const BUDGET_TABLES = defineSyncedTable(
  'budgets',
  `category_id TEXT,
  month TEXT NOT NULL,
  limit_amount TEXT,
  currency TEXT NOT NULL,
  has_rollover INTEGER NOT NULL`,
);
