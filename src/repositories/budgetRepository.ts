import type { SqlReader } from '../database/Database';
import { type Budget, budgetSchema } from '../domain/records/budget';
import { defineRecordTable, selectRecords } from './recordTable';

export const budgetTable = defineRecordTable({
  entity: 'budget',
  tableName: 'budgets',
  schema: budgetSchema,
});

/** Returns every change of every limit, earliest month first. */
export function listBudgets(reader: SqlReader): Promise<Budget[]> {
  return selectRecords(reader, budgetTable, 'WHERE deleted = 0 ORDER BY month, id');
}
