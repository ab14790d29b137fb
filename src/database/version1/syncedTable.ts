/**
 * Returns the statements that create a table with the sync columns and `columnDefinitions`.
 * Records can arrive before those that they reference, so there are no foreign keys.
 */
export function defineSyncedTable(tableName: string, columnDefinitions: string): string[] {
  return [
    `CREATE TABLE ${tableName} (
      id TEXT NOT NULL PRIMARY KEY,
      schema_version INTEGER NOT NULL,
      version INTEGER NOT NULL,
      updated_at INTEGER NOT NULL,
      device_id TEXT NOT NULL,
      deleted INTEGER NOT NULL,
      is_dirty INTEGER NOT NULL,
      sequence INTEGER NOT NULL,
      change_id TEXT,
      ${columnDefinitions}
    ) STRICT`,
    `CREATE INDEX ${tableName}_dirty ON ${tableName} (change_id) WHERE is_dirty = 1`,
  ];
}
