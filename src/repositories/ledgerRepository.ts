/** This device's copy of the ledgers that the user is an active member of. */
import { z } from 'zod';
import type { SqlReader, SqlWriter } from '../database/Database';
import {
  ledgerMemberSchema,
  type LedgerNotice,
  ledgerSchema,
  type LedgerWithMembers,
} from '../domain/ledgers/ledger';
import { decodeRow, encodeRecord, listColumns } from './columns';
import { type RecordTable, selectRecords } from './recordTable';
import { upsertRows } from './sql';

const COLUMNS = listColumns({
  id: z.string(),
  ...ledgerSchema.shape,
  members: z.array(ledgerMemberSchema),
});

export async function listLedgers(reader: SqlReader): Promise<LedgerWithMembers[]> {
  const rows = await reader.query('SELECT * FROM ledgers ORDER BY name COLLATE NOCASE, id');
  return rows.map(row => decodeRow(COLUMNS, row));
}

export async function findLedger(reader: SqlReader, id: string): Promise<LedgerWithMembers | null> {
  const [row] = await reader.query('SELECT * FROM ledgers WHERE id = ?', [id]);
  return row ? decodeRow(COLUMNS, row) : null;
}

/** Does not write an unchanged ledger, so that polling invalidates no query. */
export async function storeLedger(writer: SqlWriter, ledger: LedgerWithMembers): Promise<void> {
  const row = encodeRecord(COLUMNS, ledger);
  const storedLedger = await findLedger(writer, ledger.id);
  if (storedLedger && JSON.stringify(encodeRecord(COLUMNS, storedLedger)) === JSON.stringify(row)) {
    return;
  }
  const columnNames = COLUMNS.map(column => column.columnName);
  await upsertRows(writer, { tableName: 'ledgers', columnNames, keyColumnNames: ['id'] }, [row]);
  await deleteLedgerNotice(writer, ledger.id);
}

export function deleteLedger(writer: SqlWriter, id: string): Promise<void> {
  return writer.execute('DELETE FROM ledgers WHERE id = ?', [id]);
}

/** Returns the user's own transactions or bills that name the ledger. */
export function listLedgerRecords(reader: SqlReader, table: RecordTable, ledgerId: string) {
  return selectRecords(reader, table, 'WHERE ledger_id = ? AND deleted = 0', [ledgerId]);
}

export function listLedgerNotices(reader: SqlReader): Promise<LedgerNotice[]> {
  return reader.query(
    'SELECT ledger_id AS ledgerId, ledger_name AS ledgerName, reason FROM ledger_notices',
  );
}

export function storeLedgerNotice(writer: SqlWriter, notice: LedgerNotice): Promise<void> {
  return writer.execute('INSERT OR REPLACE INTO ledger_notices VALUES (?, ?, ?)', [
    notice.ledgerId,
    notice.ledgerName,
    notice.reason,
  ]);
}

export function deleteLedgerNotice(writer: SqlWriter, ledgerId: string): Promise<void> {
  return writer.execute('DELETE FROM ledger_notices WHERE ledger_id = ?', [ledgerId]);
}
