import { defineSyncedTable } from './syncedTable';

export const PROFILE_TABLES = defineSyncedTable(
  'profiles',
  `email TEXT NOT NULL,
  display_name TEXT,
  base_currency TEXT NOT NULL,
  month_start_day INTEGER NOT NULL,
  theme TEXT NOT NULL,
  usage_stats INTEGER NOT NULL,
  created_at INTEGER NOT NULL`,
);
