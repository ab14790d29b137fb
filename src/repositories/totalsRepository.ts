/** Income and expense totals in the base currency. Transfers count as neither. */
import type { SqlReader } from '../database/Database';
import { getPeriodOfMonth } from '../domain/budgetPeriod';
import { addMonthsToMonth, type DateRange } from '../domain/dates';
import { fromMinorUnits } from '../domain/money';
import type { ProfileFields } from '../domain/records/profile';
import type {
  CategoryTotal,
  CurrencyTotal,
  MerchantTotal,
  PeriodTotal,
  Total,
} from '../domain/totals';

const TREND_MONTH_COUNT = 12;
const TOP_MERCHANT_COUNT = 10;

const TOTAL_COLUMNS = `CAST(ifnull(sum(base_amount_minor), 0) AS TEXT) AS amount,
  count(*) AS transactionCount, count(*) - count(base_amount_minor) AS unconvertedCount`;

/** Has no GROUP BY, so it needs no sort and returns one row for an empty period too. */
const PERIOD_TOTAL_QUERY = `SELECT ? AS month,
    CAST(ifnull(sum(base_amount_minor) FILTER (WHERE type = 'income'), 0) AS TEXT) AS income,
    CAST(ifnull(sum(base_amount_minor) FILTER (WHERE type = 'expense'), 0) AS TEXT) AS expenses,
    count(*) FILTER (WHERE base_amount_minor IS NULL AND type <> 'transfer') AS unconvertedCount
  FROM transactions INDEXED BY transactions_totals WHERE deleted = 0 AND date BETWEEN ? AND ?`;

/** `clauses` continues the `WHERE` clause and groups the rows. */
async function selectTotals<Row extends Total>(
  reader: SqlReader,
  { startDate, endDate }: DateRange,
  baseCurrency: string,
  { columns, clauses }: { columns: string; clauses: string },
): Promise<Row[]> {
  const rows = await reader.query<Row>(
    `SELECT ${columns}, ${TOTAL_COLUMNS} FROM transactions INDEXED BY transactions_totals
     WHERE deleted = 0 AND date BETWEEN ? AND ? ${clauses}`,
    [startDate, endDate],
  );
  return rows.map(row => ({ ...row, amount: fromMinorUnits(row.amount, baseCurrency) }));
}

/** Returns one total per type and category; a child is not added to its parent. */
export function getCategoryTotals(
  reader: SqlReader,
  range: DateRange,
  baseCurrency: string,
): Promise<CategoryTotal[]> {
  return selectTotals(reader, range, baseCurrency, {
    columns: 'type, category_id AS categoryId',
    clauses: "AND type <> 'transfer' GROUP BY category_id, type",
  });
}

/** Returns the expenses by the currency that they were paid in, largest first. */
export async function getCurrencyTotals(
  reader: SqlReader,
  range: DateRange,
  baseCurrency: string,
): Promise<CurrencyTotal[]> {
  const totals = await selectTotals<CurrencyTotal>(reader, range, baseCurrency, {
    columns: 'currency, CAST(sum(amount_minor) AS TEXT) AS originalAmount',
    clauses: `AND type = 'expense' GROUP BY currency
      ORDER BY sum(base_amount_minor) DESC, currency`,
  });
  return totals.map(total => ({
    ...total,
    originalAmount: fromMinorUnits(total.originalAmount, total.currency),
  }));
}

/** Returns the merchants with the largest expenses. Names match without case and accents. */
export function getTopMerchants(
  reader: SqlReader,
  range: DateRange,
  baseCurrency: string,
): Promise<MerchantTotal[]> {
  return selectTotals(reader, range, baseCurrency, {
    columns: 'min(merchant) AS merchant',
    clauses: `AND type = 'expense' AND merchant_key IS NOT NULL GROUP BY merchant_key
      ORDER BY sum(base_amount_minor) DESC, merchant_key LIMIT ${TOP_MERCHANT_COUNT}`,
  });
}

/** Returns the 12 budget periods up to the one that starts in `lastMonth`, oldest first. */
export async function getTwelveMonthTrend(
  reader: SqlReader,
  lastMonth: string,
  { baseCurrency, monthStartDay }: Pick<ProfileFields, 'baseCurrency' | 'monthStartDay'>,
): Promise<PeriodTotal[]> {
  const periods = Array.from({ length: TREND_MONTH_COUNT }, (_, index) => {
    const month = addMonthsToMonth(lastMonth, index + 1 - TREND_MONTH_COUNT);
    return { month, ...getPeriodOfMonth(month, monthStartDay) };
  });
  const rows = await reader.query<Omit<PeriodTotal, 'range'>>(
    `${periods.map(() => PERIOD_TOTAL_QUERY).join(' UNION ALL ')} ORDER BY month`,
    periods.flatMap(({ month, startDate, endDate }) => [month, startDate, endDate]),
  );
  return rows.map(({ month, income, expenses, unconvertedCount }) => ({
    month,
    range: getPeriodOfMonth(month, monthStartDay),
    income: fromMinorUnits(income, baseCurrency),
    expenses: fromMinorUnits(expenses, baseCurrency),
    unconvertedCount,
  }));
}
