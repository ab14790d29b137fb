import type { SqlReader } from '../database/Database';
import type { DateRange } from '../domain/dates';
import { transactionSchema } from '../domain/records/transaction';
import { defineRecordTable } from './recordTable';
import { deriveTransactionColumns } from './transactionDerivation';

export const transactionTable = defineRecordTable({
  entity: 'transaction',
  tableName: 'transactions',
  schema: transactionSchema,
  deriveColumns: deriveTransactionColumns,
});

export async function countTransactions(reader: SqlReader, range?: DateRange): Promise<number> {
  const rangeCondition = range ? 'AND date BETWEEN ? AND ?' : '';
  const [row] = await reader.query<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM transactions WHERE deleted = 0 ${rangeCondition}`,
    range ? [range.startDate, range.endDate] : [],
  );
  return row?.rowCount ?? 0;
}
