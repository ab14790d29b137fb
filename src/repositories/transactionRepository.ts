import { transactionSchema } from '../domain/records/transaction';
import { defineRecordTable } from './recordTable';
import { deriveTransactionColumns } from './transactionDerivation';

export const transactionTable = defineRecordTable({
  entity: 'transaction',
  tableName: 'transactions',
  schema: transactionSchema,
  deriveColumns: deriveTransactionColumns,
});
