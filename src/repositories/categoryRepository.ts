import type { SqlReader } from '../database/Database';
import { type Category, categorySchema } from '../domain/records/category';
import { defineRecordTable, selectRecords } from './recordTable';

export const categoryTable = defineRecordTable({
  entity: 'category',
  tableName: 'categories',
  schema: categorySchema,
});

/**
 * Includes archived categories. A child becomes top-level when an import's undo on another device
 * has deleted its parent.
 */
export async function listCategories(reader: SqlReader): Promise<Category[]> {
  const categories = await selectRecords(
    reader,
    categoryTable,
    'WHERE deleted = 0 ORDER BY sort, id',
  );
  const categoryIds = new Set(categories.map(({ id }) => id));
  return categories.map(category =>
    category.parentId === null || categoryIds.has(category.parentId)
      ? category
      : { ...category, parentId: null },
  );
}
