import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { createGainStat, StatRow } from '../../components/StatRow';
import type { BudgetKey, BudgetUsage } from '../../domain/budgetProgress';
import { useBudgetHistory } from '../../hooks/budgets';
import { useTranslator } from '../../i18n/TranslatorProvider';
import type { ScreenProps } from '../../navigation/routes';
import { TransactionList } from '../shared/TransactionList';
import { BudgetHeadline } from './components/BudgetHeadline';
import { BudgetHistoryChart } from './components/BudgetHistoryChart';
import { describeBudget } from './viewmodel/describeBudget';

function RolloverStats({ usage }: { usage: BudgetUsage }) {
  const { t, formatter } = useTranslator();
  return (
    <StatRow
      stats={[
        { label: t('budgets.limit'), value: formatter.formatAmount(usage.limit) },
        createGainStat(formatter, t('budgets.rolledOver'), usage.rollover),
        { label: t('budgets.available'), value: formatter.formatAmount(usage.available) },
      ]}
    />
  );
}

function BudgetDetail({
  budgetKey,
  onEdit,
}: {
  budgetKey: BudgetKey;
  onEdit(month: string): void;
}) {
  const translator = useTranslator();
  const { t } = translator;
  const query = useBudgetHistory(budgetKey);
  const [selectedMonth, setSelectedMonth] = useState(budgetKey.month);
  const budgets = query.data ? [query.data.current, ...query.data.earlier].reverse() : [];
  const budget = budgets.find(({ month }) => month === selectedMonth);

  if (!budget || query.error) {
    return (
      <Screen title={t('budgets.title')}>
        <QueryView query={query} skeleton={<Skeleton hasHeadline />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title={describeBudget(translator, budget).title}
      isScrollable={false}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('budgets.edit')}
          onPress={() => onEdit(selectedMonth)}
        />
      }
    >
      <TransactionList
        filter={{
          type: 'expense',
          range: budget.period,
          categoryId: budget.categoryId ?? undefined,
        }}
        header={
          <Stack>
            <BudgetHeadline budget={budget} />
            {budget.plan?.hasRollover && budget.usage && <RolloverStats usage={budget.usage} />}
            <BudgetHistoryChart
              budgets={budgets}
              selectedMonth={selectedMonth}
              onSelect={setSelectedMonth}
            />
          </Stack>
        }
        emptyState={<EmptyState icon="swap-vertical" message={t('budgets.noExpenses')} />}
      />
    </Screen>
  );
}

export function BudgetDetailScreen({ navigation, route }: ScreenProps<'BudgetDetail'>) {
  const { categoryId, month } = route.params;
  // A tapped notification can change the parameters of the open screen; the key resets its state.
  return (
    <BudgetDetail
      key={`${categoryId} ${month}`}
      budgetKey={route.params}
      onEdit={editedMonth =>
        navigation.navigate('BudgetEditor', { categoryId, month: editedMonth })
      }
    />
  );
}
