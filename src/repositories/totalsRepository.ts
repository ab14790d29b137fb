/**
 * Income and expense totals in the base currency. Transfers count as neither, and a transaction
 * that is still in an earlier base currency counts as unconverted.
 */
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
import { buildTotalRows } from './totalRows';

const TREND_MONTH_COUNT = 12;
const TOP_MERCHANT_COUNT = 10;

/** Has no GROUP BY, so it needs no sort and returns one row for an empty period too. */
const PERIOD_TOTAL_COLUMNS = `? AS month,
  CAST(ifnull(sum(base_amount_minor) FILTER (WHERE type = 'income' AND base_currency = ?), 0)
    AS TEXT) AS income,
  CAST(ifnull(sum(base_amount_minor) FILTER (WHERE type = 'expense' AND base_currency = ?), 0)
    AS TEXT) AS expenses,
  ifnull(sum(row_count - iif(base_currency = ?, converted_count, 0)), 0) AS unconvertedCount`;

interface TotalsQuery {
  columns: string;
  /** Selects `base_currency`, `base_amount_minor`, `row_count` and `converted_count`. */
  rows: { sql: string; parameters: string[] };
  /** The SQL after `FROM`, which groups the rows. */
  clauses: string;
}

async function selectTotals<Row extends Total>(
  reader: SqlReader,
  baseCurrency: string,
  { columns, rows, clauses }: TotalsQuery,
): Promise<Row[]> {
  const totals = await reader.query<Row>(
    `SELECT ${columns},
       CAST(ifnull(sum(base_amount_minor) FILTER (WHERE base_currency = ?), 0) AS TEXT) AS amount,
       sum(row_count) AS transactionCount,
       sum(row_count - iif(base_currency = ?, converted_count, 0)) AS unconvertedCount
     FROM (${rows.sql}) ${clauses}`,
    [baseCurrency, baseCurrency, ...rows.parameters],
  );
  return totals.map(total => ({ ...total, amount: fromMinorUnits(total.amount, baseCurrency) }));
}

/** `monthly_totals` has no currency or merchant, so totals by those read each expense. */
function buildExpenseRows({ startDate, endDate }: DateRange): TotalsQuery['rows'] {
  return {
    sql: `SELECT currency, amount_minor, merchant, merchant_key, base_currency, base_amount_minor,
        1 AS row_count, base_amount_minor IS NOT NULL AS converted_count
      FROM transactions INDEXED BY transactions_totals
      WHERE deleted = 0 AND date BETWEEN ? AND ? AND type = 'expense'`,
    parameters: [startDate, endDate],
  };
}

/** Returns one total per type and category; a child is not added to its parent. */
export function getCategoryTotals(
  reader: SqlReader,
  range: DateRange,
  baseCurrency: string,
): Promise<CategoryTotal[]> {
  return selectTotals(reader, baseCurrency, {
    columns: 'type, category_id AS categoryId',
    rows: buildTotalRows(range),
    clauses: "WHERE type <> 'transfer' GROUP BY category_id, type",
  });
}

/** Returns the expenses by the currency that they were paid in, largest first. */
export async function getCurrencyTotals(
  reader: SqlReader,
  range: DateRange,
  baseCurrency: string,
): Promise<CurrencyTotal[]> {
  const totals = await selectTotals<CurrencyTotal>(reader, baseCurrency, {
    columns: 'currency, CAST(sum(amount_minor) AS TEXT) AS originalAmount',
    rows: buildExpenseRows(range),
    clauses: 'GROUP BY currency ORDER BY CAST(amount AS INTEGER) DESC, currency',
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
  return selectTotals(reader, baseCurrency, {
    columns: 'min(merchant) AS merchant',
    rows: buildExpenseRows(range),
    clauses: `WHERE merchant_key IS NOT NULL GROUP BY merchant_key
      ORDER BY CAST(amount AS INTEGER) DESC, merchant_key LIMIT ${TOP_MERCHANT_COUNT}`,
  });
}

/** Returns the 12 budget periods up to the one that starts in `lastMonth`, oldest first. */
export async function getTwelveMonthTrend(
  reader: SqlReader,
  lastMonth: string,
  { baseCurrency, monthStartDay }: Pick<ProfileFields, 'baseCurrency' | 'monthStartDay'>,
): Promise<PeriodTotal[]> {
  const queries = Array.from({ length: TREND_MONTH_COUNT }, (_, index) => {
    const month = addMonthsToMonth(lastMonth, index + 1 - TREND_MONTH_COUNT);
    const { sql, parameters } = buildTotalRows(getPeriodOfMonth(month, monthStartDay));
    return {
      sql: `SELECT ${PERIOD_TOTAL_COLUMNS} FROM (${sql}) WHERE type <> 'transfer'`,
      parameters: [month, baseCurrency, baseCurrency, baseCurrency, ...parameters],
    };
  });
  const rows = await reader.query<Omit<PeriodTotal, 'range'>>(
    `${queries.map(query => query.sql).join(' UNION ALL ')} ORDER BY month`,
    queries.flatMap(query => query.parameters),
  );
  return rows.map(({ month, income, expenses, unconvertedCount }) => ({
    month,
    range: getPeriodOfMonth(month, monthStartDay),
    income: fromMinorUnits(income, baseCurrency),
    expenses: fromMinorUnits(expenses, baseCurrency),
    unconvertedCount,
  }));
}
