/** The rows that a total over a date range adds up, so its cost grows with the months. */
import { removeDuplicates } from '../domain/collections';
import {
  addMonthsToMonth,
  type DateRange,
  getClampedDate,
  getEarlierDate,
  getMonth,
} from '../domain/dates';
import { JSON_LIST } from './sql';

const MONTHLY_ROWS = `SELECT type, nullif(category_id, '') AS category_id, base_currency,
    base_amount_minor, row_count, converted_count
  FROM monthly_totals WHERE month BETWEEN ? AND ? AND month NOT IN ${JSON_LIST}`;

const TRANSACTION_ROWS = `SELECT type, category_id, base_currency,
    base_amount_minor, 1 AS row_count, base_amount_minor IS NOT NULL AS converted_count
  FROM transactions INDEXED BY transactions_totals WHERE deleted = 0 AND date BETWEEN ? AND ?`;

/** Returns the parts of `range` in the calendar months that it does not cover completely. */
function listPartialMonths({ startDate, endDate }: DateRange) {
  return removeDuplicates([getMonth(startDate), getMonth(endDate)]).flatMap(month => {
    const firstDate = getClampedDate(month, 1);
    const lastDate = getClampedDate(month, 31);
    if (startDate <= firstDate && endDate >= lastDate) {
      return [];
    }
    const dates = [
      startDate > firstDate ? startDate : firstDate,
      getEarlierDate(endDate, lastDate),
    ];
    return { month, dates };
  });
}

/** Selects the sums of the whole calendar months of `range`, and its other transactions. */
export function buildTotalRows(range: DateRange): { sql: string; parameters: string[] } {
  const partialMonths = listPartialMonths(range);
  const firstMonth = getMonth(range.startDate);
  const lastMonth = getMonth(range.endDate);
  // Without a whole month, as in a pay cycle, SQLite reads one index range faster than a union.
  if (addMonthsToMonth(firstMonth, partialMonths.length) > lastMonth) {
    return { sql: TRANSACTION_ROWS, parameters: [range.startDate, range.endDate] };
  }
  return {
    sql: [MONTHLY_ROWS, ...partialMonths.map(() => TRANSACTION_ROWS)].join(' UNION ALL '),
    parameters: [
      firstMonth,
      lastMonth,
      JSON.stringify(partialMonths.map(({ month }) => month)),
      ...partialMonths.flatMap(({ dates }) => dates),
    ],
  };
}
