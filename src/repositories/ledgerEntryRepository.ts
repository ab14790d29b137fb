import type { SqlReader } from '../database/Database';
import {
  type LedgerEntry,
  ledgerEntrySchema,
  type Settlement,
  settlementSchema,
} from '../domain/records/ledgerEntry';
import { deriveEntryColumns } from './ledgerTotalsRepository';
import { defineRecordTable, selectRecords } from './recordTable';

export const ledgerEntryTable = defineRecordTable({
  entity: 'ledger_entry',
  tableName: 'ledger_entries',
  schema: ledgerEntrySchema,
  deriveColumns: deriveEntryColumns,
});

export const settlementTable = defineRecordTable({
  entity: 'settlement',
  tableName: 'settlements',
  schema: settlementSchema,
});

/** Includes deleted entries; the latest change is first. */
export function listRecentEntries(
  reader: SqlReader,
  ledgerId: string,
  maxCount: number,
): Promise<LedgerEntry[]> {
  return selectRecords(
    reader,
    ledgerEntryTable,
    'WHERE ledger_id = ? ORDER BY updated_at DESC LIMIT ?',
    [ledgerId, maxCount],
  );
}

/** Includes undone settlements. */
export function listSettlements(reader: SqlReader, ledgerId: string): Promise<Settlement[]> {
  return selectRecords(reader, settlementTable, 'WHERE ledger_id = ?', [ledgerId]);
}

export async function countUnsentRecords(reader: SqlReader, ledgerId: string): Promise<number> {
  const [row] = await reader.query<{ recordCount: number }>(
    `SELECT (SELECT count(*) FROM ledger_entries WHERE is_dirty = 1 AND +ledger_id = ?)
       + (SELECT count(*) FROM settlements WHERE is_dirty = 1 AND +ledger_id = ?) AS recordCount`,
    [ledgerId, ledgerId],
  );
  return row?.recordCount ?? 0;
}
