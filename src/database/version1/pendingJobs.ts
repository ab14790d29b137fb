/** Not synced: a job belongs to the device that holds its media. */
export const PENDING_JOB_TABLES = [
  `CREATE TABLE pending_jobs (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    payload_path TEXT NOT NULL,
    status TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    captured_at INTEGER NOT NULL,
    capture_date TEXT NOT NULL,
    error_code TEXT,
    result TEXT
  ) STRICT`,
];
