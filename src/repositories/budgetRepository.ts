import { budgetSchema } from '../domain/records/budget';
import { defineRecordTable } from './recordTable';

export const budgetTable = defineRecordTable({
  entity: 'budget',
  tableName: 'budgets',
  schema: budgetSchema,
});
