/** Undoing an import also reads its deleted transactions. */
export const IMPORT_INDEXES = [
  'DROP INDEX transactions_by_import',
  `CREATE INDEX transactions_by_import
    ON transactions (import_id, deleted) WHERE import_id IS NOT NULL`,
];
