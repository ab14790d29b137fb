import type { SqlReader, SqlWriter } from '../database/Database';
import { removeDuplicates } from '../domain/collections';
import { createRateLookup, type DailyRate, type RateLookup } from '../domain/rates';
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
