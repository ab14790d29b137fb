import type { Unsubscribe } from '../domain/emitter';
import { listRequiredRates } from '../domain/ledgers/balances';
import { listLedgers } from '../repositories/ledgerRepository';
import { finalizeEntryChunk, listPendingRateInputs } from '../repositories/ledgerTotalsRepository';
import { CONVERSION_CHUNK_ROW_COUNT } from './conversion';
import { ensureRates } from './rates';
import type { Session } from './session';
import { startTriggeredTask } from './triggeredTask';

const RATE_REFRESH_INTERVAL_MS = 5 * 60_000;

/** Fetches the rates that convert every member's pending entries to their ledger's currency. */
export async function refreshLedgerRates(session: Session): Promise<void> {
  for (const { id, baseCurrency } of await listLedgers(session.database)) {
    const rateInputs = await listPendingRateInputs(session.database, id);
    const { currencies, dates } = listRequiredRates(rateInputs, baseCurrency);
    await ensureRates(session, currencies, dates);
  }
}

export function startLedgerRateRefresh(session: Session): Unsubscribe {
  return startTriggeredTask(
    session,
    {
      tableNames: ['ledger_entries'],
      onForeground: true,
      onOnline: true,
      intervalMs: RATE_REFRESH_INTERVAL_MS,
    },
    () => refreshLedgerRates(session),
  );
}

/** Adds the entries whose rates have become final to their ledger's sums. No balance changes. */
export async function finalizeLedgerEntries(
  { database, platform }: Session,
  signal?: AbortSignal,
): Promise<void> {
  for (const ledger of await listLedgers(database)) {
    let nextId: string | null = '';
    while (nextId !== null && !signal?.aborted) {
      const afterId: string = nextId;
      nextId = await database.transact(writer =>
        finalizeEntryChunk(writer, ledger, { afterId, rowCount: CONVERSION_CHUNK_ROW_COUNT }),
      );
      await platform.clock.yieldToUi();
    }
  }
}

export function startEntryFinalization(session: Session): Unsubscribe {
  return startTriggeredTask(session, { tableNames: ['fx_rates', 'ledgers'] }, signal =>
    finalizeLedgerEntries(session, signal),
  );
}
