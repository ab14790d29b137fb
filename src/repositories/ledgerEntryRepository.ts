import type { SqlReader } from '../database/Database';
import type { ConvertibleEntry, EntryRateInputs } from '../domain/ledgers/balances';
import type { Ledger } from '../domain/ledgers/ledger';
import { fromMinorUnits, toMinorUnits } from '../domain/money';
import {
  type LedgerEntry,
  ledgerEntrySchema,
  type Settlement,
  settlementSchema,
} from '../domain/records/ledgerEntry';
import { decodeRow, listColumns } from './columns';
import { defineRecordTable, selectRecords } from './recordTable';

export const ledgerEntryTable = defineRecordTable({
  entity: 'ledger_entry',
  tableName: 'ledger_entries',
  schema: ledgerEntrySchema,
  deriveColumns: async (_reader, entries) =>
    entries.map(entry => ({ amount_minor: toMinorUnits(entry.amount) })),
});

export const settlementTable = defineRecordTable({
  entity: 'settlement',
  tableName: 'settlements',
  schema: settlementSchema,
});

const { shape } = ledgerEntrySchema;
const CONVERTIBLE_COLUMNS = listColumns({
  authorId: shape.authorId,
  amount: shape.amount,
  currency: shape.currency,
  date: shape.date,
  isRefund: shape.isRefund,
  chargedAmount: shape.chargedAmount,
  chargedCurrency: shape.chargedCurrency,
  manualRate: shape.manualRate,
  manualRateCurrency: shape.manualRateCurrency,
  splitWeights: shape.splitWeights,
});
const CONVERTIBLE_COLUMN_LIST = CONVERTIBLE_COLUMNS.map(column => column.columnName).join(',');
const NEEDS_NO_CONVERSION = '(currency = ? AND charged_amount IS NULL AND manual_rate IS NULL)';
/** This many amounts at the amount limit fit in a 64-bit sum; one that overflows fails the query. */
const MAX_SUMMED_ROW_COUNT = 9000;

/**
 * Returns entries with the same balances as those of `ledger`. Entries that need no conversion are
 * summed by author and split; the others stay separate, because each is rounded on conversion.
 */
export async function listEntryTotals(
  reader: SqlReader,
  { id, baseCurrency }: Ledger,
): Promise<ConvertibleEntry[]> {
  const summedRows = await reader.query(
    `SELECT ${CONVERTIBLE_COLUMN_LIST}, CAST(sum(amount_minor) AS TEXT) AS total_minor
     FROM ledger_entries WHERE ledger_id = ? AND deleted = 0 AND ${NEEDS_NO_CONVERSION}
     GROUP BY author_id, is_refund, split_weights, rowid / ${MAX_SUMMED_ROW_COUNT}`,
    [id, baseCurrency],
  );
  const separateRows = await reader.query(
    `SELECT ${CONVERTIBLE_COLUMN_LIST}
     FROM ledger_entries WHERE ledger_id = ? AND deleted = 0 AND NOT ${NEEDS_NO_CONVERSION}`,
    [id, baseCurrency],
  );
  return [
    ...summedRows.map(row => ({
      ...row,
      amount: fromMinorUnits(String(row.total_minor), baseCurrency),
    })),
    ...separateRows,
  ].map(row => decodeRow(CONVERTIBLE_COLUMNS, row));
}

export function listEntryRateInputs(
  reader: SqlReader,
  ledgerId: string,
): Promise<EntryRateInputs[]> {
  return reader.query(
    `SELECT DISTINCT currency, charged_currency AS chargedCurrency,
       manual_rate_currency AS manualRateCurrency, date
     FROM ledger_entries WHERE ledger_id = ? AND deleted = 0`,
    [ledgerId],
  );
}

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
