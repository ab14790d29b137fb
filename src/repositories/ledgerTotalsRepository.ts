/** Entries with a final value are summed in `ledger_totals`; the others are converted on read. */
import type { SqlReader, SqlWriter } from '../database/Database';
import { groupItems } from '../domain/collections';
import { Decimal } from '../domain/decimal';
import {
  convertEntry,
  type ConvertibleEntry,
  type EntryRateInputs,
  listRequiredRates,
} from '../domain/ledgers/balances';
import type { Ledger } from '../domain/ledgers/ledger';
import { fromMinorUnits, toMinorUnits } from '../domain/money';
import type { RateLookup } from '../domain/rates';
import { type LedgerEntryFields, ledgerEntrySchema } from '../domain/records/ledgerEntry';
import { decodeRow, listColumns } from './columns';
import { findLedger } from './ledgerRepository';
import { loadRateLookup } from './rateRepository';

const { shape } = ledgerEntrySchema;
const CONVERTIBLE_COLUMNS = listColumns({
  authorId: shape.authorId,
  isRefund: shape.isRefund,
  splitWeights: shape.splitWeights,
  currency: shape.currency,
  amount: shape.amount,
  date: shape.date,
  chargedAmount: shape.chargedAmount,
  chargedCurrency: shape.chargedCurrency,
  manualRate: shape.manualRate,
  manualRateCurrency: shape.manualRateCurrency,
});
const CONVERTIBLE_COLUMN_LIST = CONVERTIBLE_COLUMNS.map(column => column.columnName).join(',');

const PENDING_ENTRIES = `ledger_entries INDEXED BY ledger_entries_pending
  WHERE ledger_id = ? AND deleted = 0 AND final_amount_minor IS NULL`;

export function loadEntryRates(
  reader: SqlReader,
  entries: readonly EntryRateInputs[],
  { baseCurrency }: Ledger,
): Promise<RateLookup> {
  const { currencies, dates } = listRequiredRates(entries, baseCurrency);
  return loadRateLookup(reader, currencies, dates);
}

/** Returns the minor units, in the currency of `ledger`, of the `entries` whose value is final. */
async function loadFinalAmounts<Entry extends ConvertibleEntry>(
  reader: SqlReader,
  entries: readonly Entry[],
  ledger: Ledger,
): Promise<[Entry, number][]> {
  const findRate = await loadEntryRates(reader, entries, ledger);
  return entries.flatMap(entry => {
    const conversion = convertEntry(entry, ledger.baseCurrency, findRate);
    return conversion?.isFinal ? [[entry, toMinorUnits(conversion.amount)]] : [];
  });
}

export async function deriveEntryColumns(reader: SqlReader, entries: readonly LedgerEntryFields[]) {
  const amountByEntry = new Map<LedgerEntryFields, number>();
  for (const [ledgerId, group] of groupItems(entries, entry => entry.ledgerId)) {
    const ledger = await findLedger(reader, ledgerId);
    for (const [entry, amount] of ledger ? await loadFinalAmounts(reader, group, ledger) : []) {
      amountByEntry.set(entry, amount);
    }
  }
  return entries.map(entry => ({ final_amount_minor: amountByEntry.get(entry) ?? null }));
}

/**
 * Stores the values that have become final, of up to `rowCount` pending entries after `afterId`.
 * No sync column changes. Returns the next `afterId`, or null after the last chunk.
 */
export async function finalizeEntryChunk(
  writer: SqlWriter,
  ledger: Ledger,
  { afterId, rowCount }: { afterId: string; rowCount: number },
): Promise<string | null> {
  const rows = await writer.query(
    `SELECT id, ${CONVERTIBLE_COLUMN_LIST} FROM ${PENDING_ENTRIES} AND id > ? ORDER BY id LIMIT ?`,
    [ledger.id, afterId, rowCount],
  );
  const entries = rows.map(row => ({
    ...decodeRow<ConvertibleEntry>(CONVERTIBLE_COLUMNS, row),
    id: String(row.id),
  }));
  const finalAmounts = await loadFinalAmounts(writer, entries, ledger);
  if (finalAmounts.length > 0) {
    await writer.execute(
      `UPDATE ledger_entries SET final_amount_minor = finalized.value ->> 1
       FROM json_each(?) AS finalized WHERE ledger_entries.id = finalized.value ->> 0`,
      [JSON.stringify(finalAmounts.map(([{ id }, amount]) => [id, amount]))],
    );
  }
  return entries[rowCount - 1]?.id ?? null;
}

/**
 * Returns entries with the same balances as those of `ledger`: its pending entries, and one in its
 * own currency for each sum of final entries.
 */
export async function listEntryTotals(
  reader: SqlReader,
  { id, baseCurrency }: Ledger,
): Promise<ConvertibleEntry[]> {
  // One statement, because an entry can become final between two.
  const rows = await reader.query(
    `SELECT NULL AS total_minor, ${CONVERTIBLE_COLUMN_LIST} FROM ${PENDING_ENTRIES}
     UNION ALL
     SELECT printf('%d%09d', billions + remainder / 1000000000, remainder % 1000000000),
       author_id, direction = 'refund', split_weights, ?, NULL, '', NULL, NULL, NULL, NULL
     FROM ledger_totals WHERE ledger_id = ?`,
    [id, baseCurrency, id],
  );
  return rows.map(({ total_minor: totalMinor, ...row }) =>
    decodeRow(CONVERTIBLE_COLUMNS, {
      ...row,
      amount:
        row.amount ?? fromMinorUnits(new Decimal(String(totalMinor)).toString(), baseCurrency),
    }),
  );
}

export function listPendingRateInputs(
  reader: SqlReader,
  ledgerId: string,
): Promise<EntryRateInputs[]> {
  return reader.query(
    `SELECT DISTINCT currency, charged_currency AS chargedCurrency,
       manual_rate_currency AS manualRateCurrency, date
     FROM ${PENDING_ENTRIES}`,
    [ledgerId],
  );
}
