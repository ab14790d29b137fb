import { useState } from 'react';
import { useErrorToast } from '../../../components/ToastProvider';
import type { CategoryKind } from '../../../domain/records/category';
import { useCategories, useSetCategoryArchived } from '../../../hooks/categories';

export function useCategoriesViewModel() {
  const showError = useErrorToast();
  const archival = useSetCategoryArchived();
  const [kind, selectKind] = useState<CategoryKind>('expense');
  return {
    kind,
    selectKind,
    categoriesQuery: useCategories(),
    restoreCategory: (categoryId: string) =>
      archival.mutateAsync({ categoryId, archived: false }).catch(showError),
  };
}
