import { groupItems, removeDuplicates } from '../../../src/domain/collections';
import {
  addDaysToDate,
  getClampedDate,
  getEarlierDate,
  getMonth,
  listDates,
  toUtcDate,
} from '../../../src/domain/dates';
import {
  fxRatesContract,
  listRateKeys,
  planRateRequests,
  RATE_RETRY_INTERVAL_MS,
  type RateRequest,
} from '../../../src/domain/rateRequests';
import {
  createRateLookup,
  type DailyRate,
  PIVOT_CURRENCY,
  type RateLookup,
} from '../../../src/domain/rates';
import { fillDailyRates, MAX_CARRY_FORWARD_DAY_COUNT } from '../../../src/domain/rateSeries';
import { compareStrings } from '../../../src/domain/text';
import { defineCallable } from '../shared/callable';
import { requireQuota } from '../shared/quotas';
import { type MonthlyRates, readMonthlyRates, storeMonthlyRates } from './rateCache';
import { fetchObservations } from './rateProvider';

/** Clamps `date` to the latest local date in any time zone. */
function clampToPresent(date: string, nowMs: number): string {
  return getEarlierDate(date, addDaysToDate(toUtcDate(nowMs), 1));
}

function needsFetch(entry: MonthlyRates, dates: readonly string[], nowMs: number): boolean {
  if (entry.fetchedAt === null) {
    return true;
  }
  const finalDates = new Set(entry.rates.filter(rate => rate.isFinal).map(rate => rate.date));
  return (
    nowMs - entry.fetchedAt >= RATE_RETRY_INTERVAL_MS &&
    dates.some(date => getMonth(date) === entry.month && !finalDates.has(date))
  );
}

/** Fetches the whole months of `entries`, which are in ascending order, in one request. */
async function fetchMonthlyRates(entries: MonthlyRates[], nowMs: number): Promise<MonthlyRates[]> {
  const startDate = `${entries[0]?.month}-01`;
  const endDate = clampToPresent(getClampedDate(`${entries.at(-1)?.month}`, 31), nowMs);
  const observations = await fetchObservations({
    currencies: removeDuplicates(entries.map(entry => entry.currency)),
    startDate: addDaysToDate(startDate, -MAX_CARRY_FORWARD_DAY_COUNT),
    endDate,
  });
  const ratesByEntry = groupItems(
    fillDailyRates(observations, { startDate, endDate }, nowMs),
    rate => rate.currency + getMonth(rate.date),
  );
  return entries.map(entry => ({
    ...entry,
    fetchedAt: nowMs,
    rates: ratesByEntry.get(entry.currency + entry.month) ?? [],
  }));
}

/** On a failure the cached rates are returned, unless an entry was never fetched. */
async function refreshEntries(
  entries: MonthlyRates[],
  nowMs: number,
  userId: string | null,
): Promise<MonthlyRates[]> {
  if (entries.length === 0) {
    return [];
  }
  try {
    if (userId !== null) {
      await requireQuota(userId, 'rateRequests');
    }
    return await storeMonthlyRates(await fetchMonthlyRates(entries, nowMs));
  } catch (error) {
    if (entries.some(entry => entry.fetchedAt === null)) {
      throw error;
    }
    return entries;
  }
}

/** A provider request counts toward the quota of `userId`; the server's own requests have none. */
async function getFxRates(
  request: RateRequest,
  userId: string | null,
): Promise<{ rates: DailyRate[] }> {
  const nowMs = Date.now();
  const { startDate } = request;
  const endDate = clampToPresent(request.endDate, nowMs);
  const currencies = removeDuplicates(request.currencies).filter(code => code !== PIVOT_CURRENCY);
  if (startDate > endDate || currencies.length === 0) {
    return { rates: [] };
  }
  const dates = listDates({ startDate, endDate });
  const cachedEntries = await readMonthlyRates(removeDuplicates(dates.map(getMonth)), currencies);
  const entriesByNeedsFetch = groupItems(cachedEntries, entry => needsFetch(entry, dates, nowMs));
  const refreshedEntries = await refreshEntries(entriesByNeedsFetch.get(true) ?? [], nowMs, userId);
  const rates = [...(entriesByNeedsFetch.get(false) ?? []), ...refreshedEntries]
    .flatMap(entry => entry.rates)
    .filter(({ date }) => date >= startDate && date <= endDate);
  return { rates };
}

/** For other functions. As in the app, a date without a rate takes the latest one, as pending. */
export async function getRateLookup(
  currencies: readonly string[],
  dates: readonly string[],
): Promise<RateLookup> {
  const nowMs = Date.now();
  const rateDates = [...dates.map(date => clampToPresent(date, nowMs)), toUtcDate(nowMs)];
  const responses = await Promise.all(
    planRateRequests(listRateKeys(currencies, rateDates)).map(request => getFxRates(request, null)),
  );
  const oldestFirst = responses
    .flatMap(response => response.rates)
    .sort((left, right) => compareStrings(left.date, right.date));
  // Of several fallback rates of one currency, the last one is used.
  return createRateLookup(oldestFirst, oldestFirst);
}

export const fxRates = defineCallable(fxRatesContract, (request, { userId }) =>
  getFxRates(request, userId),
);
