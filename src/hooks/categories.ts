import { listCategories } from '../repositories/categoryRepository';
import { saveCategory, setCategoryArchived } from '../services/categories';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';
import { useSnapshotQuery } from './useSnapshotQuery';

/** Includes archived categories. */
export function useCategories() {
  return useLocalQuery({
    queryKey: ['categories'],
    tableNames: ['categories'],
    load: ({ database }) => listCategories(database),
  });
}

export function useCategoriesSnapshot() {
  return useSnapshotQuery(['categoriesSnapshot'], ({ database }) => listCategories(database));
}

export function useSaveCategory() {
  return useSessionMutation(saveCategory);
}

export function useSetCategoryArchived() {
  return useSessionMutation(setCategoryArchived);
}
