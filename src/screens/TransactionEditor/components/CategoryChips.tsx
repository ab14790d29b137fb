import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryAppearance } from '../../../components/appearance';
import { Chip, ChipRow } from '../../../components/Chip';
import { listSelectableCategories } from '../../../domain/categoryTree';
import { moveToFront } from '../../../domain/collections';
import type { CategoryKind } from '../../../domain/records/category';
import { useCategories } from '../../../hooks/categories';
import { useRecentChoices } from '../../../hooks/recentChoices';
import { CategoryPickerSheet } from '../../shared/CategoryPicker';

interface CategoryChipsProps {
  kind: CategoryKind;
  categoryId: string | null;
  isAiFilled: boolean;
  onSelect(categoryId: string | null): void;
}

const MAX_CHIP_COUNT = 12;

/** Recent categories first. A category that was not chosen by its chip moves to the front. */
export function CategoryChips({ kind, categoryId, isAiFilled, onSelect }: CategoryChipsProps) {
  const { t } = useTranslation();
  const { data: categories = [] } = useCategories();
  const { recentChoices } = useRecentChoices('category');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pressedId, setPressedId] = useState<string | null>(null);

  const frontCategories = categories.filter(({ id }) => id === categoryId && id !== pressedId);
  const otherCategories = moveToFront(
    listSelectableCategories(categories, kind),
    recentChoices,
    ({ id }) => id,
  ).filter(category => !frontCategories.includes(category));

  function pressChip(id: string): void {
    setPressedId(id);
    onSelect(id === categoryId ? null : id);
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={t('common.all')}
          accessibilityLabel={t('editor.allCategories')}
          hasMenu
          onPress={() => setIsPickerOpen(true)}
        />
        {[...frontCategories, ...otherCategories].slice(0, MAX_CHIP_COUNT).map(category => (
          <Chip
            key={category.id}
            role="radio"
            label={category.name}
            {...getCategoryAppearance(category)}
            isSelected={category.id === categoryId}
            isAiFilled={isAiFilled && category.id === categoryId}
            onPress={() => pressChip(category.id)}
          />
        ))}
      </ChipRow>
      {isPickerOpen && (
        <CategoryPickerSheet
          kind={kind}
          categoryId={categoryId}
          onSelect={onSelect}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
