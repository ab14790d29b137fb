/** Recomputes pending and stale conversions. No sync column changes, so a recomputation is not an edit. */
import type { SqlReader, SqlWriter } from '../database/Database';
import { ALL_DATES } from '../domain/csv/exportFormat';
import type { DateRange } from '../domain/dates';
import { negateAmount, sumAmounts } from '../domain/money';
import { MAX_RATE_DAY_COUNT } from '../domain/rateRequests';
import type { RateKey } from '../domain/rates';
import type { CashFlow } from '../domain/totals';
import type { SqlValue } from '../platform/SqlDatabase';
import { selectRecords } from './recordTable';
import {
  type ConversionColumns,
  type ConversionInput,
  deriveConversionColumns,
  findBaseCurrency,
  IS_IN_BASE_CURRENCY,
  loadConversionContext,
} from './transactionDerivation';
import { transactionTable } from './transactionRepository';

export interface PendingCursor {
  date: string;
  id: string;
}

interface RecomputationProgress {
  convertedCount: number;
  totalCount: number;
}

type ConvertibleRow = Omit<ConversionInput, 'isRefund'> &
  ConversionColumns & { id: string; isRefund: number };

/** Sorts after every transaction. */
export const FIRST_PENDING_CURSOR: PendingCursor = { date: '9999-99-99', id: '' };

const CONVERSION_COLUMN_NAMES = [
  'base_currency',
  'base_amount',
  'fx_rate',
  'rate_date',
  'rate_status',
  'account_amount',
  'base_amount_minor',
  'account_delta_minor',
] as const satisfies readonly (keyof ConversionColumns)[];

const PENDING_ROWS = `transactions INDEXED BY transactions_pending
  WHERE deleted = 0 AND rate_status = 'pending'`;

/**
 * Returns the SQL after `FROM` for the rows in an earlier base currency, up to the SQL expression
 * `endDate`. The monthly totals give their latest month, so no converted month is read.
 */
function buildStaleRows(endDate: string): string {
  return `transactions INDEXED BY transactions_totals
    WHERE deleted = 0 AND (${IS_IN_BASE_CURRENCY}) IS NOT TRUE AND date <= min(${endDate},
      (SELECT max(month) FROM monthly_totals WHERE NOT ${IS_IN_BASE_CURRENCY}) || '-31')`;
}

/** Its parameter is a JSON array of rows: the values of `CONVERSION_COLUMN_NAMES`, then the id. */
const UPDATE_CONVERSIONS = `UPDATE transactions
  SET ${CONVERSION_COLUMN_NAMES.map((name, index) => `${name} = changed.value ->> ${index}`)}
  FROM json_each(?) AS changed
  WHERE transactions.id = changed.value ->> ${CONVERSION_COLUMN_NAMES.length}`;

/** Writes only the rows whose values change. `clauses` is the SQL after `FROM`. */
async function convertRows(writer: SqlWriter, clauses: string, parameters: SqlValue[]) {
  const rows = await writer.query<ConvertibleRow>(
    `SELECT id, type, amount, currency, date, account_id AS accountId, is_refund AS isRefund,
       charged_amount AS chargedAmount, manual_rate AS manualRate,
       manual_rate_currency AS manualRateCurrency, ${CONVERSION_COLUMN_NAMES}
     FROM ${clauses}`,
    parameters,
  );
  const transactions = rows.map(row => ({ ...row, isRefund: row.isRefund === 1 }));
  const context = await loadConversionContext(writer, transactions, await findBaseCurrency(writer));
  const changedRows = transactions.flatMap(transaction => {
    const columns = deriveConversionColumns(transaction, context);
    return CONVERSION_COLUMN_NAMES.some(name => columns[name] !== transaction[name])
      ? [[...CONVERSION_COLUMN_NAMES.map(name => columns[name]), transaction.id]]
      : [];
  });
  if (changedRows.length > 0) {
    await writer.execute(UPDATE_CONVERSIONS, [JSON.stringify(changedRows)]);
  }
  return rows;
}

/**
 * Converts up to `rowCount` pending transactions older than `cursor`. Returns the next cursor, or
 * null after the last chunk.
 */
export async function convertPendingChunk(
  writer: SqlWriter,
  cursor: PendingCursor,
  rowCount: number,
): Promise<PendingCursor | null> {
  const rows = await convertRows(
    writer,
    `${PENDING_ROWS} AND (date, id) < (?, ?) ORDER BY date DESC, id DESC LIMIT ?`,
    [cursor.date, cursor.id, rowCount],
  );
  const lastRow = rows[rowCount - 1];
  return lastRow ? { date: lastRow.date, id: lastRow.id } : null;
}

/**
 * Converts the newest `rowCount` transactions that are in an earlier base currency. Returns whether
 * more can remain.
 */
export async function convertStaleChunk(writer: SqlWriter, rowCount: number): Promise<boolean> {
  const rows = await convertRows(writer, `${buildStaleRows('?')} ORDER BY date DESC LIMIT ?`, [
    ALL_DATES.endDate,
    rowCount,
  ]);
  return rows.length === rowCount;
}

/**
 * Returns the currencies and dates that the pending and stale transactions up to `endDate` can
 * depend on, oldest first, for the `MAX_RATE_DAY_COUNT` days that end with the latest of them.
 */
export function listPendingRateKeys(
  reader: SqlReader,
  endDate = ALL_DATES.endDate,
): Promise<RateKey[]> {
  const rateColumns = 'date, currency, manual_rate_currency, account_id';
  const isInWindow = `date > date(latest_date, '-${MAX_RATE_DAY_COUNT} days')`;
  return reader.query<RateKey>(
    `WITH latest AS MATERIALIZED (
       SELECT max(date) AS latest_date FROM (
         SELECT max(date) AS date FROM ${PENDING_ROWS} AND date <= ?
         UNION ALL SELECT max(date) FROM ${buildStaleRows('?')})),
     pending AS MATERIALIZED (
       SELECT ${rateColumns} FROM latest CROSS JOIN ${PENDING_ROWS}
         AND date <= latest_date AND ${isInWindow}
       UNION ALL SELECT ${rateColumns} FROM latest CROSS JOIN ${buildStaleRows('latest_date')}
         AND ${isInWindow})
     SELECT currency, date FROM pending
     UNION SELECT manual_rate_currency, date FROM pending WHERE manual_rate_currency IS NOT NULL
     UNION SELECT accounts.currency, date FROM pending JOIN accounts ON accounts.id = account_id
     UNION SELECT base_currency, date FROM pending, profiles
     ORDER BY date, currency`,
    [endDate, endDate],
  );
}

/** Returns null unless transactions await recomputation for the current base currency. */
export async function findRecomputationProgress(
  reader: SqlReader,
): Promise<RecomputationProgress | null> {
  const [progress] = await reader.query<RecomputationProgress>(
    `SELECT sum(iif(NOT ${IS_IN_BASE_CURRENCY}, 0, row_count)) AS convertedCount,
       sum(row_count) AS totalCount
     FROM monthly_totals HAVING convertedCount < totalCount`,
  );
  return progress ?? null;
}

export type CashFlowPreview = Pick<CashFlow, 'income' | 'expenses' | 'unconvertedCount'>;

/** Returns the totals that `range` would have with `baseCurrency`, without storing anything. */
export async function previewCashFlow(
  reader: SqlReader,
  { startDate, endDate }: DateRange,
  baseCurrency: string,
): Promise<CashFlowPreview> {
  const transactions = await selectRecords(
    reader,
    transactionTable,
    "WHERE deleted = 0 AND date BETWEEN ? AND ? AND type <> 'transfer'",
    [startDate, endDate],
  );
  const context = await loadConversionContext(reader, transactions, baseCurrency);
  const converted = transactions.flatMap(transaction => {
    const { type, isRefund } = transaction;
    const amount = deriveConversionColumns(transaction, context).base_amount;
    return amount === null ? [] : [{ type, amount: isRefund ? negateAmount(amount) : amount }];
  });
  const sumType = (type: string) =>
    sumAmounts(
      converted.filter(row => row.type === type).map(row => row.amount),
      baseCurrency,
    );
  return {
    income: sumType('income'),
    expenses: sumType('expense'),
    unconvertedCount: transactions.length - converted.length,
  };
}

/** Returns the currencies of all accounts and of the transactions in `range`. */
export async function listUsedCurrencies(
  reader: SqlReader,
  { startDate, endDate }: DateRange,
): Promise<string[]> {
  const rows = await reader.query<{ currency: string }>(
    `SELECT currency FROM transactions WHERE deleted = 0 AND date BETWEEN ? AND ?
     UNION SELECT currency FROM accounts`,
    [startDate, endDate],
  );
  return rows.map(row => row.currency);
}
