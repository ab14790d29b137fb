import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { ConversionNotice } from '../BaseCurrency/components/ConversionNotice';
import { UpcomingBillsSection } from '../Bills/components/UpcomingBillsSection';
import { BudgetSummaryCard } from '../Budgets/components/BudgetSummaryCard';
import { ReviewRow } from '../Capture/components/ReviewRow';
import { PortfolioCard } from '../Invest/components/PortfolioCard';
import { CategoryBreakdown } from '../Reports/components/CategoryBreakdown';
import { SyncIndicator } from '../Sync/components/SyncIndicator';
import { SyncNotice } from '../Sync/components/SyncNotice';
import { AddButton } from './components/AddButton';
import { CashFlowSummary } from './components/CashFlowSummary';
import { MonthTitle } from './components/MonthTitle';
import { useDashboardViewModel } from './viewmodel/useDashboardViewModel';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>) {
  const { t } = useTranslation();
  const { period, isEmpty, hasExpenses, cashFlowQuery } = useDashboardViewModel();
  return (
    <Screen
      kind="tab"
      title={<MonthTitle month={period.month} label={period.label} onSelect={period.selectMonth} />}
      actions={<SyncIndicator />}
      floatingAction={<AddButton />}
    >
      <SyncNotice />
      <ConversionNotice />
      <QueryView query={cashFlowQuery} skeleton={<Skeleton hasHeadline />}>
        {cashFlow => <CashFlowSummary cashFlow={cashFlow} isCurrentMonth={period.isCurrent} />}
      </QueryView>
      {!cashFlowQuery.error && (
        <>
          <ReviewRow />
          {isEmpty && cashFlowQuery.data && (
            <EmptyState
              icon="wallet-plus-outline"
              message={t('transactions.empty')}
              action={{
                label: t('transactions.add'),
                onPress: () => navigation.navigate('TransactionEditor'),
              }}
            />
          )}
          <BudgetSummaryCard month={period.month} />
          <UpcomingBillsSection />
          <PortfolioCard />
          {hasExpenses && (
            <Section
              title={t('dashboard.spendingByCategory')}
              action={{
                label: t('dashboard.reports'),
                onPress: () => navigation.navigate('Reports'),
              }}
            >
              <CategoryBreakdown range={period.range} />
            </Section>
          )}
        </>
      )}
    </Screen>
  );
}
