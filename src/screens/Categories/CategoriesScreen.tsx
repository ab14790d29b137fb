import { useTranslation } from 'react-i18next';
import { getCategoryAppearance } from '../../components/appearance';
import { ArchivedSection } from '../../components/ArchivedSection';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { buildCategoryTree } from '../../domain/categoryTree';
import type { Category } from '../../domain/records/category';
import type { ScreenProps } from '../../navigation/routes';
import { CategoryKindControl } from '../shared/CategoryKindControl';
import { CategoryBranchRows } from './components/CategoryBranchRows';
import { useCategoriesViewModel } from './viewmodel/useCategoriesViewModel';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>) {
  const { t } = useTranslation();
  const { kind, selectKind, categoriesQuery, restoreCategory } = useCategoriesViewModel();
  const addAction = {
    label: t('categories.add'),
    onPress: () => navigation.navigate('CategoryEditor', { kind }),
  };

  function renderCategories(categories: Category[]) {
    const branches = buildCategoryTree(categories, kind);
    const archivedCategories = categories.filter(
      category => category.archived && category.kind === kind,
    );
    return (
      <>
        {branches.length === 0 ? (
          <EmptyState icon="tag-outline" message={t('categories.empty')} action={addAction} />
        ) : (
          <Card>
            {branches.map(branch => (
              <CategoryBranchRows key={branch.parent.id} {...branch} />
            ))}
          </Card>
        )}
        <ArchivedSection rowCount={archivedCategories.length}>
          {archivedCategories.map(category => (
            <ListRow
              key={category.id}
              title={category.name}
              subtitle={categories.find(({ id }) => id === category.parentId)?.name}
              appearance={getCategoryAppearance(category)}
              trailing={
                <Button
                  variant="secondary"
                  isCompact
                  label={t('categories.restore')}
                  accessibilityLabel={t('categories.restoreNamed', { name: category.name })}
                  onPress={() => restoreCategory(category.id)}
                />
              }
            />
          ))}
        </ArchivedSection>
      </>
    );
  }

  return (
    <Screen title={t('categories.title')} actions={<IconButton icon="plus" {...addAction} />}>
      <CategoryKindControl kind={kind} onChange={selectKind} />
      <QueryView query={categoriesQuery}>{renderCategories}</QueryView>
    </Screen>
  );
}
