/** The stored transactions that the rows of a statement can match, and the matches made. */
import type { SqlReader, SqlWriter } from '../database/Database';
import type { RowMatch } from '../domain/csv/rowMatching';
import type { DateRange } from '../domain/dates';
import type { Transaction } from '../domain/records/transaction';
import { selectRecords } from './recordTable';
import { JSON_LIST, upsertRows } from './sql';
import { transactionTable } from './transactionRepository';

/** `stored` includes a row that another transaction stands for. `deleted` means deleted by the user. */
export type RowState = 'stored' | 'deleted';

/** Omits an id that is unknown, or whose import was undone, which clears its `import_id`. */
export function listRowStates(reader: SqlReader, ids: readonly string[]) {
  return reader.query<{ id: string; state: RowState }>(
    `SELECT entry.id, iif(entry.deleted = 0 OR matched.deleted = 0, 'stored', 'deleted') AS state
     FROM transactions AS entry
     LEFT JOIN matched_rows ON row_id = entry.id
     LEFT JOIN transactions AS matched ON matched.id = transaction_id
     WHERE entry.id IN ${JSON_LIST}
       AND NOT (entry.deleted = 1 AND entry.source = 'import' AND entry.import_id IS NULL)`,
    [JSON.stringify(ids)],
  );
}

export function listTransfers(reader: SqlReader, { startDate, endDate }: DateRange) {
  return selectRecords(
    reader,
    transactionTable,
    `INDEXED BY transactions_by_to_account
     WHERE deleted = 0 AND to_account_id IS NOT NULL AND date BETWEEN ? AND ?`,
    [startDate, endDate],
  );
}

/** Returns the legs that the row of an earlier import has matched. */
export function listMatchedLegs(reader: SqlReader) {
  return reader.query<{ transactionId: string; accountId: string }>(
    `SELECT transaction_id AS transactionId, account_id AS accountId
     FROM matched_rows CROSS JOIN transactions ON id = row_id
     WHERE deleted = 1 AND import_id IS NOT NULL`,
  );
}

/** Returns the accounts in which the import has income or expenses. */
export async function listStatementAccountIds(
  reader: SqlReader,
  importId: string,
): Promise<string[]> {
  const rows = await reader.query<{ accountId: string }>(
    `SELECT DISTINCT account_id AS accountId FROM transactions INDEXED BY transactions_by_import
     WHERE deleted = 0 AND import_id = ? AND type <> 'transfer'`,
    [importId],
  );
  return rows.map(({ accountId }) => accountId);
}

const CONDITION_BY_ORIGIN = {
  entered: 'import_id IS NULL',
  /** An import may replace these, so it leaves out those that a ledger shares. */
  imported: 'import_id IS NOT NULL AND ledger_id IS NULL',
};

/** Returns the income and expenses that change a balance by one of `minorUnitDeltas`. */
export function listEntriesByDelta(
  reader: SqlReader,
  origin: keyof typeof CONDITION_BY_ORIGIN,
  { startDate, endDate }: DateRange,
  minorUnitDeltas: readonly number[],
): Promise<Transaction[]> {
  return selectRecords(
    reader,
    transactionTable,
    `INDEXED BY transactions_by_account
     WHERE deleted = 0 AND account_id IN (SELECT id FROM accounts) AND date BETWEEN ? AND ?
       AND +account_delta_minor IN ${JSON_LIST}
       AND type <> 'transfer' AND ${CONDITION_BY_ORIGIN[origin]}
     ORDER BY date, created_at`,
    [startDate, endDate, JSON.stringify(minorUnitDeltas)],
  );
}

export function storeMatches(writer: SqlWriter, matches: readonly RowMatch[]): Promise<void> {
  return upsertRows(
    writer,
    {
      tableName: 'matched_rows',
      columnNames: ['row_id', 'transaction_id', 'is_merged'],
      keyColumnNames: ['row_id'],
    },
    matches.flatMap(({ row, transaction, counterpart }) =>
      counterpart
        ? [row, counterpart].map(({ id }) => [id, transaction.id, 1])
        : [[row.id, transaction.id, 0]],
    ),
  );
}

/**
 * Returns the matches that end with the import: those of its own transfers, and those of transfers
 * that were merged from one of its rows. `isRestorable` marks the deleted rows of other imports.
 */
export async function listDependentMatches(reader: SqlReader, importId: string) {
  const rows = await reader.query<{ rowId: string; transferId: string; isRestorable: number }>(
    `WITH matches AS MATERIALIZED (
       SELECT row_id, transaction_id, is_merged, entry.deleted AS is_row_deleted,
         entry.import_id AS row_import_id, transfer.import_id AS transfer_import_id
       FROM matched_rows
       CROSS JOIN transactions AS entry ON entry.id = row_id
       CROSS JOIN transactions AS transfer ON transfer.id = transaction_id
     )
     SELECT row_id AS rowId, transaction_id AS transferId,
       is_row_deleted = 1 AND row_import_id <> ? AS isRestorable
     FROM matches WHERE transaction_id IN (
       SELECT transaction_id FROM matches
       WHERE transfer_import_id = ? OR (is_merged = 1 AND row_import_id = ?)
     )`,
    [importId, importId, importId],
  );
  return rows.map(row => ({ ...row, isRestorable: row.isRestorable === 1 }));
}

export function deleteMatches(writer: SqlWriter, rowIds: readonly string[]): Promise<void> {
  return writer.execute(`DELETE FROM matched_rows WHERE row_id IN ${JSON_LIST}`, [
    JSON.stringify(rowIds),
  ]);
}
