import { HeadlineAmount } from '../../components/HeadlineAmount';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { computeCashFlow } from '../../domain/totals';
import { useTranslator } from '../../i18n/TranslatorProvider';
import { CashFlowStats } from '../shared/CashFlowStats';
import { CategoryKindControl } from '../shared/CategoryKindControl';
import { CashFlowTrend } from './components/CashFlowTrend';
import { CategoryBreakdown } from './components/CategoryBreakdown';
import { PeriodChip } from './components/PeriodChip';
import { SpendingRankings } from './components/SpendingRankings';
import { useReportsViewModel } from './viewmodel/useReportsViewModel';

export function ReportsScreen() {
  const { t, formatter } = useTranslator();
  const viewModel = useReportsViewModel();
  const { baseCurrency, range, categoryKind } = viewModel;
  return (
    <Screen
      title={t('reports.title')}
      actions={
        <PeriodChip preset={viewModel.preset} range={range} onSelect={viewModel.selectPeriod} />
      }
    >
      <QueryView query={viewModel.totalsQuery} skeleton={<Skeleton hasHeadline />}>
        {totals => {
          const cashFlow = computeCashFlow(totals, baseCurrency);
          return (
            <>
              <HeadlineAmount
                label={t('reports.spentInPeriod', {
                  period: formatter.formatDateRange(range, 'dayMonthYear'),
                })}
                amount={cashFlow.expenses}
                currency={baseCurrency}
              />
              <CashFlowStats
                cashFlow={cashFlow}
                middleStat={{
                  label: t('reports.saved'),
                  value: formatter.formatAmount(cashFlow.savings),
                }}
              />
              <Stack gap="sm">
                <CategoryKindControl kind={categoryKind} onChange={viewModel.selectCategoryKind} />
                <CategoryBreakdown range={range} type={categoryKind} />
              </Stack>
              <CashFlowTrend lastMonth={viewModel.lastTrendMonth} />
              <SpendingRankings range={range} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
