import { CURRENCIES } from '../domain/currencies';
import { addDaysToDate, getEarlierDate, listDates } from '../domain/dates';
import type { Unsubscribe } from '../domain/emitter';
import {
  fxRatesContract,
  listRateKeys,
  planRateRequests,
  RATE_RETRY_INTERVAL_MS,
} from '../domain/rateRequests';
import { PIVOT_CURRENCY, type RateKey } from '../domain/rates';
import { listPendingRateKeys } from '../repositories/conversionRepository';
import { filterKeysToFetch, storeRateAttempts, storeRates } from '../repositories/rateRepository';
import { convertPendingTransactions } from './conversion';
import { fetchMarketData } from './marketData';
import { getToday, type Session } from './session';
import { startTriggeredTask } from './triggeredTask';

const REFRESH_INTERVAL_MS = 5 * 60_000;

/**
 * Returns false when the device is offline or a request fails. A future date has no rate yet, so it
 * is replaced by today, whose rate it uses meanwhile.
 */
async function fetchMissingRates(session: Session, keys: readonly RateKey[]): Promise<boolean> {
  const { database, platform } = session;
  if (!platform.isOnline.getValue()) {
    return false;
  }
  const today = getToday(session);
  const missingKeys = await filterKeysToFetch(
    database,
    keys
      .filter(({ currency }) => currency !== PIVOT_CURRENCY)
      .map(({ currency, date }) => ({ currency, date: getEarlierDate(date, today) })),
    platform.clock.getTime(),
  );
  for (const request of planRateRequests(missingKeys)) {
    const response = await fetchMarketData(session, fxRatesContract, request);
    if (response === null) {
      return false;
    }
    const nowMs = platform.clock.getTime();
    await database.transact(async writer => {
      await storeRates(writer, response.rates);
      await storeRateAttempts(writer, listRateKeys(request.currencies, listDates(request)), {
        nowMs,
        retryAtMs: nowMs + RATE_RETRY_INTERVAL_MS,
      });
    });
  }
  return true;
}

/**
 * Fetches the rates of `currencies` on `dates` that are not final yet. Resolves without them when
 * the device is offline or the request fails.
 */
export async function ensureRates(
  session: Session,
  currencies: readonly string[],
  dates: readonly string[],
): Promise<void> {
  await fetchMissingRates(session, listRateKeys(currencies, dates));
}

/** Fetches today's rate of every currency, for offline entry, and those of pending transactions. */
export async function refreshRates(session: Session): Promise<void> {
  if (session.platform.isOnline.getValue()) {
    const allCurrencies = CURRENCIES.map(({ code }) => code);
    await ensureRates(session, allCurrencies, [getToday(session)]);
    let keys = await listPendingRateKeys(session.database);
    while (keys[0] && (await fetchMissingRates(session, keys))) {
      await session.platform.clock.yieldToUi();
      keys = await listPendingRateKeys(session.database, addDaysToDate(keys[0].date, -1));
    }
  }
}

/** Keeps the rate cache and the conversions current. A slow request never delays a conversion. */
export function startRateTasks(session: Session): Unsubscribe {
  let conversionPass = Promise.resolve();

  // A transaction is converted when it is stored, so only the other inputs of a conversion start a
  // pass. The foreground trigger retries a pass that a storage failure ended.
  const stopConversion = startTriggeredTask(
    session,
    { tableNames: ['fx_rates', 'accounts', 'profiles'], onForeground: true },
    signal => {
      conversionPass = convertPendingTransactions(session, signal);
      return conversionPass;
    },
  );

  const stopRefresh = startTriggeredTask(
    session,
    {
      tableNames: ['transactions', 'accounts'],
      onForeground: true,
      onOnline: true,
      intervalMs: REFRESH_INTERVAL_MS,
    },
    async () => {
      await refreshRates(session);
      // Each chunk of a pass triggers this task; waiting merges those triggers into one run.
      await Promise.allSettled([conversionPass]);
    },
  );

  return () => {
    stopConversion();
    stopRefresh();
  };
}
