import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CATEGORY_KINDS, type CategoryKind } from '../../domain/records/category';

interface CategoryKindControlProps {
  kind: CategoryKind;
  onChange(kind: CategoryKind): void;
}

export function CategoryKindControl({ kind, onChange }: CategoryKindControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('categories.kind')}
      options={CATEGORY_KINDS.map(value => ({ value, label: t(`categories.kinds.${value}`) }))}
      value={kind}
      onChange={onChange}
    />
  );
}
