import { defineSyncedTable } from './syncedTable';

export const SYNC_TABLES = [
  ...defineSyncedTable(
    'conflicts',
    `record_entity TEXT NOT NULL,
    record_id TEXT NOT NULL,
    losing_change_id TEXT,
    losing_fields TEXT NOT NULL,
    losing_deleted INTEGER NOT NULL,
    losing_updated_at INTEGER NOT NULL,
    losing_device_name TEXT NOT NULL,
    winning_fields TEXT NOT NULL,
    winning_deleted INTEGER NOT NULL,
    winning_updated_at INTEGER NOT NULL,
    winning_device_name TEXT NOT NULL`,
  ),
  'CREATE INDEX conflicts_by_time ON conflicts (losing_updated_at, id)',
  'CREATE INDEX conflicts_by_change ON conflicts (losing_change_id)',
  `CREATE TABLE change_history (
    id TEXT NOT NULL PRIMARY KEY,
    entity TEXT NOT NULL,
    entity_id TEXT,
    record_count INTEGER NOT NULL,
    action TEXT NOT NULL,
    device_name TEXT NOT NULL,
    at INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX change_history_by_time ON change_history (at, id)',
];
