/**
 * The statement rows that a transfer stands for, each stored as a deleted transaction. `is_merged`
 * is 1 where an import made the transfer from two rows. This table does not sync.
 */
export const MATCHED_ROW_TABLES = [
  `CREATE TABLE matched_rows (
    row_id TEXT NOT NULL PRIMARY KEY,
    transfer_id TEXT NOT NULL,
    is_merged INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
];
