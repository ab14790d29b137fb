import { defineSyncedTable } from './syncedTable';

export const CATEGORY_TABLES = defineSyncedTable(
  'categories',
  `name TEXT NOT NULL,
  kind TEXT NOT NULL,
  icon TEXT NOT NULL,
  color TEXT NOT NULL,
  parent_id TEXT,
  sort INTEGER NOT NULL,
  archived INTEGER NOT NULL`,
);
