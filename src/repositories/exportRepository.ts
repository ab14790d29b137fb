import type { SqlReader } from '../database/Database';
import type { ExportRow } from '../domain/csv/exportLines';
import type { DateRange } from '../domain/dates';
import { maskStaleColumn } from './transactionDerivation';

/**
 * Returns the rows after `previousRow`, oldest first. The page is one JSON value, because the
 * driver's cost is per column value and parsing JSON is several times cheaper.
 */
export async function listExportRows(
  reader: SqlReader,
  range: DateRange,
  previousRow: ExportRow | undefined,
  rowCount: number,
): Promise<ExportRow[]> {
  const [date, createdAt, id] = previousRow ?? [range.startDate, -1, ''];
  const [page] = await reader.query<{ rowsJson: string }>(
    `SELECT json_group_array(json_array(
       date, created_at, id, iif(is_refund, 'refund', type), amount, currency, merchant, note,
       category_id, account_id, to_account_id, to_amount, base_amount,
       ${maskStaleColumn('base_currency')}, fx_rate, rate_date, rate_status,
       charged_amount, manual_rate, manual_rate_currency
     )) AS rowsJson
     FROM (
       SELECT * FROM transactions INDEXED BY transactions_list
       WHERE deleted = 0 AND (date, created_at, id) > (?, ?, ?) AND date <= ?
       ORDER BY date, created_at, id LIMIT ?
     )`,
    [date, createdAt, id, range.endDate, rowCount],
  );
  return JSON.parse(page?.rowsJson ?? '[]');
}
