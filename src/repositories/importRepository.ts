import type { SqlReader, SqlWriter } from '../database/Database';
import type { ImportSummary } from '../domain/csv/importDrafts';
import { JSON_LIST } from './sql';

async function selectIds(
  reader: SqlReader,
  sql: string,
  parameters: (string | number)[],
): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(sql, parameters);
  return rows.map(row => row.id);
}

/** Newest first. */
export async function listImports(reader: SqlReader): Promise<ImportSummary[]> {
  const rows = await reader.query<Omit<ImportSummary, 'isComplete'> & { isComplete: number }>(
    `SELECT id, file_name AS fileName, started_at AS startedAt, is_complete AS isComplete,
       (SELECT count(*) FROM transactions WHERE deleted = 0 AND import_id = imports.id)
         AS transactionCount
     FROM imports ORDER BY started_at DESC, rowid DESC`,
  );
  return rows.map(row => ({ ...row, isComplete: row.isComplete === 1 }));
}

export async function findInterruptedImportId(
  reader: SqlReader,
  fingerprint: string,
): Promise<string | undefined> {
  const sql = 'SELECT id FROM imports WHERE fingerprint = ? AND is_complete = 0';
  return (await selectIds(reader, sql, [fingerprint]))[0];
}

/** Keeps the row of an import that is resumed, and adds to its created records. */
export async function storeStartedImport(
  writer: SqlWriter,
  started: { id: string; fingerprint: string; fileName: string; startedAt: number },
  createdRecordIds: readonly string[],
): Promise<void> {
  await writer.execute(
    `INSERT OR IGNORE INTO imports (id, fingerprint, file_name, started_at, is_complete)
     VALUES (?, ?, ?, ?, 0)`,
    [started.id, started.fingerprint, started.fileName, started.startedAt],
  );
  await writer.execute(
    `INSERT OR IGNORE INTO import_created_records (import_id, record_id)
     SELECT ?, value FROM json_each(?)`,
    [started.id, JSON.stringify(createdRecordIds)],
  );
}

export function markImportComplete(writer: SqlWriter, importId: string): Promise<void> {
  return writer.execute('UPDATE imports SET is_complete = 1 WHERE id = ?', [importId]);
}

export async function deleteImport(writer: SqlWriter, importId: string): Promise<void> {
  await writer.execute('DELETE FROM imports WHERE id = ?', [importId]);
  await writer.execute('DELETE FROM import_created_records WHERE import_id = ?', [importId]);
}

/** Returns the `transactions` that are not stored or are deleted. */
export async function filterMissingTransactions<Item extends { id: string }>(
  reader: SqlReader,
  transactions: readonly Item[],
): Promise<Item[]> {
  const sql = `SELECT id FROM transactions WHERE id IN ${JSON_LIST} AND +deleted = 0`;
  const idList = JSON.stringify(transactions.map(({ id }) => id));
  const storedIds = new Set(await selectIds(reader, sql, [idList]));
  return transactions.filter(({ id }) => !storedIds.has(id));
}

/** Includes deleted transactions. */
export function listImportedTransactionIds(reader: SqlReader, importId: string): Promise<string[]> {
  return selectIds(reader, 'SELECT id FROM transactions WHERE import_id = ?', [importId]);
}

export function listCreatedAccountIds(reader: SqlReader, importId: string): Promise<string[]> {
  return selectIds(
    reader,
    'SELECT id FROM import_created_records JOIN accounts ON id = record_id WHERE import_id = ?',
    [importId],
  );
}

/** Returns the categories that the import created and that nothing else references. */
export function listUnusedCreatedCategoryIds(
  reader: SqlReader,
  importId: string,
): Promise<string[]> {
  return selectIds(
    reader,
    `WITH created AS (
       SELECT id FROM import_created_records JOIN categories ON id = record_id WHERE import_id = ?
     ), unreferenced AS (
       SELECT id FROM created
       EXCEPT SELECT category_id FROM monthly_totals
       EXCEPT SELECT category_id FROM bills WHERE deleted = 0
       EXCEPT SELECT category_id FROM budgets WHERE deleted = 0
     )
     SELECT id FROM unreferenced
     EXCEPT SELECT parent_id FROM categories WHERE deleted = 0 AND id NOT IN unreferenced`,
    [importId],
  );
}
