import { listCategories } from '../repositories/categoryRepository';
import { useLocalQuery } from './useLocalQuery';

/** Includes archived categories. */
export function useCategories() {
  return useLocalQuery({
    queryKey: ['categories'],
    tableNames: ['categories'],
    load: ({ database }) => listCategories(database),
  });
}
