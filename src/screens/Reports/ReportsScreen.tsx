import { HeadlineAmount } from '../../components/HeadlineAmount';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { StatRow } from '../../components/StatRow';
import { computeCashFlow } from '../../domain/totals';
import { useTranslator } from '../../i18n/TranslatorProvider';
import { CategoryKindControl } from '../Categories/components/CategoryKindControl';
import { CashFlowTrend } from './components/CashFlowTrend';
import { CategoryBreakdown } from './components/CategoryBreakdown';
import { PeriodChip } from './components/PeriodChip';
import { SpendingRankings } from './components/SpendingRankings';
import { useReportsViewModel } from './viewmodel/useReportsViewModel';

export default function ReportsScreen() {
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
          const { income, expenses, savings, savingsRate, unconvertedCount } = computeCashFlow(
            totals,
            baseCurrency,
          );
          return (
            <>
              <HeadlineAmount
                label={t('reports.spentInPeriod', {
                  period: formatter.formatDateRange(range, 'dayMonthYear'),
                })}
                amount={expenses}
                currency={baseCurrency}
              />
              <StatRow
                stats={[
                  {
                    label: t('reports.income'),
                    value: formatter.formatAmount(income),
                    color: 'positive',
                  },
                  { label: t('reports.saved'), value: formatter.formatAmount(savings) },
                  {
                    label: t('reports.savingsRate'),
                    value: savingsRate === null ? '—' : formatter.formatPercent(savingsRate, 1),
                  },
                ]}
              />
              {unconvertedCount > 0 && (
                <Notice message={t('common.unconvertedCount', { count: unconvertedCount })} />
              )}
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
