import type { SqlReader, SqlWriter } from '../database/Database';
import { removeDuplicates } from '../domain/collections';
import { createRateLookup, type DailyRate, type RateKey, type RateLookup } from '../domain/rates';
import { JSON_LIST, upsertRows } from './sql';

type RateRow = Omit<DailyRate, 'isFinal'> & { isFinal: number };

const RATE_COLUMNS = 'currency, date, rate, rate_date AS rateDate, is_final AS isFinal';

function toDailyRate(row: RateRow): DailyRate {
  return { ...row, isFinal: row.isFinal === 1 };
}

export function storeRates(writer: SqlWriter, rates: readonly DailyRate[]): Promise<void> {
  return upsertRows(
    writer,
    {
      tableName: 'fx_rates',
      columnNames: ['currency', 'date', 'rate', 'rate_date', 'is_final'],
      keyColumnNames: ['currency', 'date'],
    },
    rates.map(rate => [rate.currency, rate.date, rate.rate, rate.rateDate, Number(rate.isFinal)]),
  );
}

/** Loads the rates of `currencies` on `dates`, with each currency's latest rate as the fallback. */
export async function loadRateLookup(
  reader: SqlReader,
  currencies: readonly string[],
  dates: readonly string[],
): Promise<RateLookup> {
  const currencyList = JSON.stringify(removeDuplicates(currencies));
  const dailyRows = await reader.query<RateRow>(
    `SELECT ${RATE_COLUMNS} FROM fx_rates WHERE currency IN ${JSON_LIST} AND date IN ${JSON_LIST}`,
    [currencyList, JSON.stringify(removeDuplicates(dates))],
  );
  const latestRows = await reader.query<RateRow>(
    `SELECT ${RATE_COLUMNS} FROM json_each(?) AS requested CROSS JOIN fx_rates
     WHERE currency = requested.value
       AND date = (SELECT max(date) FROM fx_rates WHERE currency = requested.value)`,
    [currencyList],
  );
  return createRateLookup(dailyRows.map(toDailyRate), latestRows.map(toDailyRate));
}

function encodeKeys(keys: readonly RateKey[]): string {
  return JSON.stringify(keys.map(({ currency, date }) => [currency, date]));
}

/** The keys in one `encodeKeys` parameter that have no final rate. */
const KEYS_WITHOUT_FINAL_RATE = `
  (SELECT DISTINCT value ->> 0 AS currency, value ->> 1 AS date FROM json_each(?)) AS requested
  WHERE NOT EXISTS (
    SELECT 1 FROM fx_rates
    WHERE currency = requested.currency AND date = requested.date AND is_final = 1)`;

/** Returns the `keys` that have no final rate and no attempt with a `retry_at` after `nowMs`. */
export function filterKeysToFetch(
  reader: SqlReader,
  keys: readonly RateKey[],
  nowMs: number,
): Promise<RateKey[]> {
  return reader.query<RateKey>(
    `SELECT currency, date FROM ${KEYS_WITHOUT_FINAL_RATE} AND NOT EXISTS (
       SELECT 1 FROM fx_rate_attempts
       WHERE currency = requested.currency AND date = requested.date AND retry_at > ?)`,
    [encodeKeys(keys), nowMs],
  );
}

/** Defers the next request for each of `keys` that has no final rate until `retryAtMs`. */
export async function storeRateAttempts(
  writer: SqlWriter,
  keys: readonly RateKey[],
  { nowMs, retryAtMs }: { nowMs: number; retryAtMs: number },
): Promise<void> {
  await writer.execute('DELETE FROM fx_rate_attempts WHERE retry_at <= ?', [nowMs]);
  await writer.execute(
    `INSERT OR REPLACE INTO fx_rate_attempts (currency, date, retry_at)
     SELECT currency, date, ? FROM ${KEYS_WITHOUT_FINAL_RATE}`,
    [retryAtMs, encodeKeys(keys)],
  );
}
