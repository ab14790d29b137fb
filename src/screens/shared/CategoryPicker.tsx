import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryAppearance } from '../../components/appearance';
import type { FieldFrameProps } from '../../components/FieldFrame';
import { PickerSheet } from '../../components/PickerSheet';
import { SelectField } from '../../components/SelectField';
import { listSelectableCategories } from '../../domain/categoryTree';
import { indexById, moveToFront } from '../../domain/collections';
import type { CategoryKind } from '../../domain/records/category';
import { useCategories } from '../../hooks/categories';
import { useRecentChoices } from '../../hooks/recentChoices';

interface CategoryPickerProps {
  categoryId: string | null;
  /** Both kinds are offered when undefined. */
  kind?: CategoryKind;
  /** The label of the option that selects null; "Uncategorized" by default. */
  emptyLabel?: string;
  onSelect(categoryId: string | null): void;
}

export function CategoryPickerSheet({
  categoryId,
  kind,
  emptyLabel,
  onSelect,
  onDismiss,
}: CategoryPickerProps & { onDismiss(): void }) {
  const { t } = useTranslation();
  const { data: categories } = useCategories();
  const { recentChoices, recordChoice } = useRecentChoices('category');
  if (!categories) {
    return null;
  }

  const categoryById = indexById(categories);
  const options = moveToFront(
    listSelectableCategories(categories, kind),
    recentChoices,
    category => category.id,
  ).map(category => ({
    value: category.id,
    title: category.name,
    subtitle: category.parentId ? categoryById.get(category.parentId)?.name : undefined,
    appearance: getCategoryAppearance(category),
  }));
  const emptyOption = {
    value: null,
    title: emptyLabel ?? t('common.uncategorized'),
    appearance: getCategoryAppearance(null),
  };

  return (
    <PickerSheet<string | null>
      title={t('common.category')}
      options={[emptyOption, ...options]}
      selectedValue={categoryId}
      onSelect={id => {
        if (id !== null) {
          recordChoice(id);
        }
        onSelect(id);
      }}
      onDismiss={onDismiss}
    />
  );
}

export function CategoryField({
  label,
  hint,
  error,
  ...pickerProps
}: CategoryPickerProps & Partial<FieldFrameProps>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const category = useCategories().data?.find(({ id }) => id === pickerProps.categoryId);
  return (
    <>
      <SelectField
        label={label ?? t('common.category')}
        hint={hint}
        error={error}
        value={category?.name ?? pickerProps.emptyLabel ?? t('common.uncategorized')}
        appearance={getCategoryAppearance(category)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CategoryPickerSheet {...pickerProps} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
