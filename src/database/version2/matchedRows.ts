/**
 * The statement rows that another transaction stands for, each stored as deleted. `is_merged` is 1
 * where that transaction is a transfer that an import made from two rows. This table does not sync.
 */
export const MATCHED_ROW_TABLES = [
  `CREATE TABLE matched_rows (
    row_id TEXT NOT NULL PRIMARY KEY,
    transaction_id TEXT NOT NULL,
    is_merged INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
];
