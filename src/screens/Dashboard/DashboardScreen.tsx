import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { BudgetSummaryCard } from '../Budgets/components/BudgetSummaryCard';
import { ReviewRow } from '../Capture/components/ReviewRow';
import { CategoryBreakdown } from '../Reports/components/CategoryBreakdown';
import { AddButton } from './components/AddButton';
import { CashFlowSummary } from './components/CashFlowSummary';
import { MonthTitle } from './components/MonthTitle';
import { useDashboardViewModel } from './viewmodel/useDashboardViewModel';

export default function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>) {
  const { t } = useTranslation();
  const { period, isEmpty, hasExpenses, cashFlowQuery } = useDashboardViewModel();
  return (
    <Screen
      kind="tab"
      title={<MonthTitle month={period.month} label={period.label} onSelect={period.selectMonth} />}
      floatingAction={<AddButton />}
    >
      <QueryView query={cashFlowQuery} skeleton={<Skeleton hasHeadline />}>
        {cashFlow => <CashFlowSummary cashFlow={cashFlow} isCurrentMonth={period.isCurrent} />}
      </QueryView>
      <ReviewRow />
      <BudgetSummaryCard month={period.month} />
      {hasExpenses && (
        <Section
          title={t('dashboard.spendingByCategory')}
          action={{ label: t('dashboard.reports'), onPress: () => navigation.navigate('Reports') }}
        >
          <CategoryBreakdown range={period.range} />
        </Section>
      )}
      {isEmpty && (
        <EmptyState
          icon="wallet-plus-outline"
          message={t('transactions.empty')}
          action={{
            label: t('transactions.add'),
            onPress: () => navigation.navigate('TransactionEditor'),
          }}
        />
      )}
    </Screen>
  );
}
