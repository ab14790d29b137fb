import type { SqlReader } from '../database/Database';
import { computeBalances, convertEntry, type LedgerBalances } from '../domain/ledgers/balances';
import type { Ledger, LedgerWithMembers } from '../domain/ledgers/ledger';
import { listEffectiveSettlements } from '../domain/ledgers/settlements';
import type { Conversion } from '../domain/rates';
import type { LedgerEntry, Settlement } from '../domain/records/ledgerEntry';
import { listRecentEntries, listSettlements } from '../repositories/ledgerEntryRepository';
import { findLedger, listLedgers } from '../repositories/ledgerRepository';
import { listEntryTotals, loadEntryRates } from '../repositories/ledgerTotalsRepository';

export interface LedgerOverview {
  ledger: LedgerWithMembers;
  balances: LedgerBalances;
}

export interface EntryActivity {
  kind: 'entry';
  record: LedgerEntry;
  /** The value in the ledger's currency; null while a rate is missing. */
  conversion: Conversion | null;
}

export type Activity = EntryActivity | { kind: 'settlement'; record: Settlement };

async function loadOverview(reader: SqlReader, ledger: LedgerWithMembers): Promise<LedgerOverview> {
  const entries = await listEntryTotals(reader, ledger);
  const settlements = await listSettlements(reader, ledger.id);
  const findRate = await loadEntryRates(reader, entries, ledger);
  return { ledger, balances: computeBalances(ledger, { entries, settlements }, findRate) };
}

/** Returns null when the ledger is not on this device. */
export async function findLedgerOverview(
  reader: SqlReader,
  ledgerId: string,
): Promise<LedgerOverview | null> {
  const ledger = await findLedger(reader, ledgerId);
  return ledger && loadOverview(reader, ledger);
}

export async function listLedgerOverviews(reader: SqlReader): Promise<LedgerOverview[]> {
  const ledgers = await listLedgers(reader);
  return Promise.all(ledgers.map(ledger => loadOverview(reader, ledger)));
}

/** Returns the latest `maxCount` additions, edits and deletions, the most recent first. */
export async function listActivity(
  reader: SqlReader,
  ledger: Ledger,
  maxCount: number,
): Promise<Activity[]> {
  const entries = await listRecentEntries(reader, ledger.id, maxCount);
  const settlements = await listSettlements(reader, ledger.id);
  const findRate = await loadEntryRates(reader, entries, ledger);
  const activities: Activity[] = [
    ...entries.map(record => ({
      kind: 'entry' as const,
      record,
      conversion: convertEntry(record, ledger.baseCurrency, findRate),
    })),
    ...[
      ...listEffectiveSettlements(settlements),
      ...settlements.filter(({ deleted }) => deleted),
    ].map(record => ({ kind: 'settlement' as const, record })),
  ];
  return activities
    .sort((left, right) => right.record.updatedAt - left.record.updatedAt)
    .slice(0, maxCount);
}
