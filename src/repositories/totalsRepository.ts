/** Income and expense totals in the base currency. Transfers count as neither. */
import type { SqlReader } from '../database/Database';
import type { DateRange } from '../domain/dates';
import { fromMinorUnits } from '../domain/money';
import type { CategoryTotal } from '../domain/totals';

/** Returns one total per type and category; a child is not added to its parent. */
export async function getCategoryTotals(
  reader: SqlReader,
  { startDate, endDate }: DateRange,
  baseCurrency: string,
): Promise<CategoryTotal[]> {
  const rows = await reader.query<CategoryTotal>(
    `SELECT type, category_id AS categoryId,
       CAST(ifnull(sum(base_amount_minor), 0) AS TEXT) AS amount,
       count(*) AS transactionCount, count(*) - count(base_amount_minor) AS unconvertedCount
     FROM transactions INDEXED BY transactions_totals
     WHERE deleted = 0 AND date BETWEEN ? AND ? AND type <> 'transfer'
     GROUP BY category_id, type`,
    [startDate, endDate],
  );
  return rows.map(row => ({ ...row, amount: fromMinorUnits(row.amount, baseCurrency) }));
}
