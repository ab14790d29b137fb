import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import type { BudgetProgress } from '../../domain/budgetProgress';
import { useBudgetOverview } from '../../hooks/budgets';
import { useTranslator } from '../../i18n/TranslatorProvider';
import type { ScreenProps } from '../../navigation/routes';
import { MonthPickerSheet } from '../shared/MonthPickerSheet';
import { NotificationsOffNotice } from '../shared/NotificationsOffNotice';
import { usePeriodSelection } from '../shared/usePeriodSelection';
import { BudgetHeadline } from './components/BudgetHeadline';
import { BudgetRow } from './components/BudgetRow';
import { MonthStartRow } from './components/MonthStartRow';
import { SetTotalRow } from './components/SetTotalRow';
import { describeBudget } from './viewmodel/describeBudget';

interface BudgetListProps {
  total: BudgetProgress;
  categoryBudgets: BudgetProgress[];
  onAdd(): void;
}

function BudgetList({ total, categoryBudgets, onAdd }: BudgetListProps) {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const openBudget = ({ categoryId, month }: BudgetProgress) =>
    navigation.navigate('BudgetDetail', { categoryId, month });

  if (!total.plan && categoryBudgets.length === 0) {
    return (
      <EmptyState
        icon="chart-donut"
        title={t('budgets.emptyTitle')}
        message={t('budgets.empty')}
        action={{ label: t('budgets.add'), onPress: onAdd }}
      />
    );
  }
  return (
    <>
      <BudgetHeadline
        budget={total}
        action={
          total.plan && (
            <IconButton
              icon="chevron-right"
              label={t('budgets.openTotal')}
              onPress={() => openBudget(total)}
            />
          )
        }
      />
      {!total.plan && (
        <Card>
          <SetTotalRow month={total.month} />
        </Card>
      )}
      <Section title={t('budgets.categories')}>
        <Card>
          {categoryBudgets.map(budget => (
            <BudgetRow
              key={budget.categoryId}
              budget={budget}
              {...describeBudget(translator, budget)}
              onPress={() => openBudget(budget)}
            />
          ))}
          {categoryBudgets.length === 0 && (
            <ListRow
              title={t('budgets.addCategory')}
              subtitle={t('budgets.addCategoryHint')}
              appearance={{ icon: 'plus', accent: 'indigo' }}
              isMultiline
              onPress={onAdd}
            />
          )}
        </Card>
      </Section>
      <NotificationsOffNotice message={t('budgets.notificationsOff')} />
    </>
  );
}

export function BudgetsScreen({ navigation, route }: ScreenProps<'Budgets'>) {
  const { t } = useTranslator();
  const { month, label, selectMonth } = usePeriodSelection(route.params?.month);
  const query = useBudgetOverview(month);
  const [isMonthPickerOpen, setIsMonthPickerOpen] = useState(false);
  const addBudget = () => navigation.navigate('BudgetEditor', { month });
  return (
    <Screen
      title={t('budgets.title')}
      actions={
        <>
          <Chip
            label={label}
            accessibilityLabel={t('budgets.selectPeriod', { period: label })}
            hasMenu
            onPress={() => setIsMonthPickerOpen(true)}
          />
          <IconButton icon="plus" label={t('budgets.editor.newTitle')} onPress={addBudget} />
        </>
      }
    >
      <QueryView query={query} skeleton={<Skeleton hasHeadline />}>
        {({ total, categoryBudgets }) => (
          <>
            <BudgetList total={total} categoryBudgets={categoryBudgets} onAdd={addBudget} />
            <Card>
              <MonthStartRow />
            </Card>
          </>
        )}
      </QueryView>
      {isMonthPickerOpen && (
        <MonthPickerSheet
          month={month}
          onSelect={selectMonth}
          onDismiss={() => setIsMonthPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
