/** The imports made on this device. Their transactions sync; this list does not. */
export const IMPORT_TABLES = [
  `CREATE TABLE imports (
    id TEXT NOT NULL PRIMARY KEY,
    fingerprint TEXT NOT NULL,
    file_name TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    is_complete INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE import_created_records (
    import_id TEXT NOT NULL,
    record_id TEXT NOT NULL,
    PRIMARY KEY (import_id, record_id)
  ) STRICT, WITHOUT ROWID`,
];
