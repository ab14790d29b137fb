import type { SqlReader } from '../database/Database';
import { type Category, categorySchema } from '../domain/records/category';
import { defineRecordTable, selectRecords } from './recordTable';

export const categoryTable = defineRecordTable({
  entity: 'category',
  tableName: 'categories',
  schema: categorySchema,
});

/** Includes archived categories. */
export function listCategories(reader: SqlReader): Promise<Category[]> {
  return selectRecords(reader, categoryTable, 'WHERE deleted = 0 ORDER BY sort, id');
}
