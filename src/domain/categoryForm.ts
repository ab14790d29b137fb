import type { z } from 'zod';
import { nameInput } from './formInputs';
import { type Category, categorySchema } from './records/category';
import { normalizeSearchText } from './text';

/** The name must differ from each of `otherCategories` that has the same kind and parent. */
export function createCategoryFormSchema(otherCategories: readonly Category[]) {
  return categorySchema
    .pick({ kind: true, parentId: true, icon: true, color: true })
    .extend({ name: nameInput })
    .refine(
      ({ name, kind, parentId }) =>
        !otherCategories.some(
          other =>
            other.kind === kind &&
            other.parentId === parentId &&
            normalizeSearchText(other.name) === normalizeSearchText(name),
        ),
      { message: 'duplicateCategory', path: ['name'] },
    );
}

export type CategoryFormValues = z.infer<ReturnType<typeof createCategoryFormSchema>>;
