import type { SqlReader } from '../database/Database';
import { ALL_DATES } from '../domain/csv/exportFormat';
import { transactionSchema } from '../domain/records/transaction';
import { defineRecordTable } from './recordTable';
import { buildTotalRows } from './totalRows';
import { deriveTransactionColumns } from './transactionDerivation';

export const transactionTable = defineRecordTable({
  entity: 'transaction',
  tableName: 'transactions',
  schema: transactionSchema,
  deriveColumns: deriveTransactionColumns,
});

export async function countTransactions(reader: SqlReader, range = ALL_DATES): Promise<number> {
  const { sql, parameters } = buildTotalRows(range);
  const [row] = await reader.query<{ rowCount: number | null }>(
    `SELECT sum(row_count) AS rowCount FROM (${sql})`,
    parameters,
  );
  return row?.rowCount ?? 0;
}
