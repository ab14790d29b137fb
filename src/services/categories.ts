import type { CategoryFormValues } from '../domain/categoryForm';
import { AppError } from '../domain/errors';
import { createRandomId } from '../domain/ids';
import { getNextSort } from '../domain/sortOrder';
import { categoryTable, listCategories } from '../repositories/categoryRepository';
import { findRecord } from '../repositories/recordTable';
import type { Session } from './session';

/** Creates a category when `categoryId` is undefined. An edit keeps the kind and the parent. */
export function saveCategory(
  session: Session,
  { categoryId, values }: { categoryId?: string; values: CategoryFormValues },
): Promise<void> {
  const { kind, parentId, ...editableFields } = values;
  return session.records.write(async batch => {
    if (categoryId !== undefined) {
      await batch.update(categoryTable, categoryId, editableFields);
      return;
    }
    const categories = await listCategories(batch.sql);
    const parent = categories.find(category => category.id === parentId);
    if (parentId !== null && (parent?.parentId !== null || parent.kind !== kind)) {
      throw new AppError(
        'invalidInput',
        `parentId ${parentId} is not a top-level category of kind ${kind}`,
      );
    }
    await batch.save(categoryTable, [
      { ...values, id: createRandomId(), sort: getNextSort(categories), archived: false },
    ]);
  });
}

/** Restoring a child also restores its parent, which would otherwise hide it. */
export function setCategoryArchived(
  session: Session,
  { categoryId, archived }: { categoryId: string; archived: boolean },
): Promise<void> {
  return session.records.write(async batch => {
    await batch.update(categoryTable, categoryId, { archived });
    const parentId = (await findRecord(batch.sql, categoryTable, categoryId))?.parentId;
    const parent = parentId ? await findRecord(batch.sql, categoryTable, parentId) : null;
    if (!archived && parent?.archived) {
      await batch.update(categoryTable, parent.id, { archived: false });
    }
  });
}
