import { useTranslation } from 'react-i18next';
import { getCategoryAppearance } from '../../components/appearance';
import { Card } from '../../components/Card';
import { EditorGate } from '../../components/EditorGate';
import { FormScreen } from '../../components/FormScreen';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { FormTextField } from '../../components/TextField';
import { useCategoriesSnapshot } from '../../hooks/categories';
import type { ScreenProps } from '../../navigation/routes';
import { CategoryKindControl } from '../shared/CategoryKindControl';
import { AppearancePickers } from './components/AppearancePickers';
import { ParentField } from './components/ParentField';
import {
  type CategoryEditorInput,
  useCategoryEditorViewModel,
} from './viewmodel/useCategoryEditorViewModel';

function CategoryForm({ title, ...input }: CategoryEditorInput & { title: string }) {
  const { t } = useTranslation();
  const viewModel = useCategoryEditorViewModel(input);
  const { category, parent, values, changeValues } = viewModel;
  return (
    <FormScreen
      title={title}
      error={viewModel.error}
      isSaving={viewModel.isSaving}
      onSave={viewModel.submitForm}
    >
      {!category && <CategoryKindControl kind={values.kind} onChange={viewModel.selectKind} />}
      <FormTextField
        control={viewModel.control}
        name="name"
        label={t('common.name')}
        trailing={<IconBadge {...getCategoryAppearance(values)} />}
      />
      {(!category || parent) && (
        <ParentField
          parent={parent}
          candidates={viewModel.parentCandidates}
          isDisabled={category !== undefined}
          onSelect={selected => changeValues({ parentId: selected?.id ?? null })}
        />
      )}
      <AppearancePickers
        color={values.color}
        icon={values.icon}
        onSelectColor={color => changeValues({ color })}
        onSelectIcon={icon => changeValues({ icon })}
      />
      {category && (
        <Card>
          <ListRow
            isMultiline
            title={t('categories.archive')}
            subtitle={t('categories.archiveHint')}
            appearance={{ icon: 'archive-outline', accent: 'slate' }}
            onPress={() => viewModel.archiveCategory(category)}
          />
        </Card>
      )}
    </FormScreen>
  );
}

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>) {
  const { t } = useTranslation();
  const query = useCategoriesSnapshot();
  const title = route.params.categoryId ? t('categories.editTitle') : t('categories.newTitle');
  return (
    <EditorGate title={title} query={query}>
      {categories => <CategoryForm title={title} categories={categories} {...route.params} />}
    </EditorGate>
  );
}
