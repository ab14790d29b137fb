import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryAppearance } from '../../../components/appearance';
import { PickerSheet } from '../../../components/PickerSheet';
import { SelectField } from '../../../components/SelectField';
import type { Category } from '../../../domain/records/category';

interface ParentFieldProps {
  parent: Category | undefined;
  candidates: readonly Category[];
  isDisabled: boolean;
  onSelect(parent: Category | undefined): void;
}

export function ParentField({ parent, candidates, isDisabled, onSelect }: ParentFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('categories.parent')}
        hint={t('categories.parentHint')}
        value={parent?.name ?? t('common.none')}
        appearance={parent && getCategoryAppearance(parent)}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('categories.parent')}
          options={[undefined, ...candidates].map(candidate => ({
            value: candidate?.id,
            title: candidate?.name ?? t('common.none'),
            appearance: getCategoryAppearance(candidate),
          }))}
          selectedValue={parent?.id}
          onSelect={parentId => onSelect(candidates.find(({ id }) => id === parentId))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
