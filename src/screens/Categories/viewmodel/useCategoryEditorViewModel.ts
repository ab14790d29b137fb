import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUndoToast } from '../../../components/ToastProvider';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { type CategoryFormValues, createCategoryFormSchema } from '../../../domain/categoryForm';
import { buildCategoryTree } from '../../../domain/categoryTree';
import type { Category, CategoryKind } from '../../../domain/records/category';
import { useSaveCategory, useSetCategoryArchived } from '../../../hooks/categories';
import type { ModalRoutes } from '../../../navigation/routes';

export type CategoryEditorInput = ModalRoutes['CategoryEditor'] & {
  categories: readonly Category[];
};

/** A new subcategory starts with the icon and color of its parent. */
function getInitialValues(input: CategoryEditorInput): CategoryFormValues {
  const { categories, categoryId, kind = 'expense', parentId = null } = input;
  const category = categories.find(({ id }) => id === categoryId);
  const template = category ?? categories.find(({ id }) => id === parentId);
  return {
    name: category?.name ?? '',
    kind: category?.kind ?? kind,
    parentId: category?.parentId ?? parentId,
    icon: template?.icon ?? 'tag-outline',
    color: template?.color ?? 'indigo',
  };
}

export function useCategoryEditorViewModel(input: CategoryEditorInput) {
  const { categories, categoryId } = input;
  const { t } = useTranslation();
  const offerUndo = useUndoToast();
  const saving = useSaveCategory();
  const archival = useSetCategoryArchived();
  const form = useForm({
    resolver: zodResolver(
      createCategoryFormSchema(categories.filter(({ id }) => id !== categoryId)),
    ),
    defaultValues: getInitialValues(input),
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const values = form.watch();
  const category = categories.find(({ id }) => id === categoryId);

  function changeValues(changes: Partial<CategoryFormValues>): void {
    form.setValues(changes, { shouldDirty: true });
  }

  function archiveCategory({ id, name }: Category): void {
    const undoArchival = () => archival.mutateAsync({ categoryId: id, archived: false });
    archival.mutate(
      { categoryId: id, archived: true },
      {
        onSuccess() {
          leaveScreen();
          offerUndo(t('categories.archived', { name }), undoArchival);
        },
      },
    );
  }

  return {
    control: form.control,
    values,
    category,
    parent: categories.find(({ id }) => id === values.parentId),
    parentCandidates: buildCategoryTree(categories, values.kind).map(({ parent }) => parent),
    error: saving.error ?? archival.error,
    isSaving: saving.isPending || saving.isSuccess,
    changeValues,
    archiveCategory,
    selectKind: (kind: CategoryKind) => changeValues({ kind, parentId: null }),
    submitForm: form.handleSubmit(output =>
      saving.mutate({ categoryId, values: output }, { onSuccess: leaveScreen }),
    ),
  };
}
