import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { DeleteRow } from '../../components/DeleteRow';
import { EditorGate } from '../../components/EditorGate';
import { FormScreen } from '../../components/FormScreen';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { FormTextField } from '../../components/TextField';
import type { BudgetProgress } from '../../domain/budgetProgress';
import { useProfile } from '../../hooks/appContext';
import { useEditedBudget } from '../../hooks/budgets';
import { useTranslator } from '../../i18n/TranslatorProvider';
import type { ScreenProps } from '../../navigation/routes';
import { CategoryField } from '../shared/CategoryPicker';
import { describeBudget } from './viewmodel/describeBudget';
import { useBudgetEditorViewModel } from './viewmodel/useBudgetEditorViewModel';

function BudgetForm({ budget }: { budget: BudgetProgress }) {
  const translator = useTranslator();
  const { t, formatter } = translator;
  const { baseCurrency } = useProfile();
  const viewModel = useBudgetEditorViewModel(budget);
  const { categoryField, rolloverField, currentLimit, suggestions } = viewModel;
  const { title: budgetName, appearance } = describeBudget(translator, budget);
  return (
    <FormScreen
      title={budget.plan ? t('budgets.edit') : t('budgets.editor.newTitle')}
      error={viewModel.error}
      isSaving={viewModel.isSaving}
      onSave={viewModel.submitForm}
    >
      {budget.plan ? (
        <Card>
          <ListRow title={budgetName} appearance={appearance} />
        </Card>
      ) : (
        <CategoryField
          label={t('budgets.editor.scope')}
          hint={
            currentLimit &&
            t('budgets.editor.replaces', {
              limit: formatter.formatMoney(currentLimit.amount, currentLimit.currency),
            })
          }
          kind="expense"
          emptyLabel={t('budgets.allSpending')}
          categoryId={categoryField.value}
          onSelect={categoryField.onChange}
        />
      )}
      <Stack gap="xs">
        <FormTextField
          control={viewModel.control}
          name="limit"
          label={t('budgets.editor.limit')}
          hint={t('budgets.editor.limitHint', {
            date: formatter.formatDate(budget.period.startDate, 'dayMonthYear'),
          })}
          prefix={baseCurrency}
          placeholder="0"
          inputMode="decimal"
        />
        <ChipGroup>
          {suggestions.map(suggestion => (
            <Chip key={suggestion.label} {...suggestion} />
          ))}
        </ChipGroup>
      </Stack>
      <Card>
        <SwitchRow
          title={t('budgets.editor.rollover')}
          subtitle={t('budgets.editor.rolloverHint')}
          isOn={rolloverField.value}
          onChange={rolloverField.onChange}
        />
      </Card>
      {budget.plan && (
        <Card>
          <DeleteRow
            title={t('budgets.editor.remove')}
            isDisabled={viewModel.isSaving}
            onPress={viewModel.removeBudget}
          />
        </Card>
      )}
    </FormScreen>
  );
}

export function BudgetEditorScreen({ route }: ScreenProps<'BudgetEditor'>) {
  const { t } = useTranslator();
  const query = useEditedBudget(route.params);
  return (
    <EditorGate title={t('budgets.title')} query={query}>
      {budget => <BudgetForm budget={budget} />}
    </EditorGate>
  );
}
