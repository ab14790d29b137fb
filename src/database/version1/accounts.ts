import { defineSyncedTable } from './syncedTable';

export const ACCOUNT_TABLES = [
  ...defineSyncedTable('account_groups', 'name TEXT NOT NULL, sort INTEGER NOT NULL'),
  ...defineSyncedTable(
    'accounts',
    `group_id TEXT,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    currency TEXT NOT NULL,
    opening_balance TEXT NOT NULL,
    sort INTEGER NOT NULL,
    archived INTEGER NOT NULL`,
  ),
];
