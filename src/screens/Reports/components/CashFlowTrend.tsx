import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { PairedBarChart } from '../../../components/charts/PairedBarChart';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Section, SectionHeader } from '../../../components/Section';
import { Skeleton } from '../../../components/Skeleton';
import { StatRow } from '../../../components/StatRow';
import { Text } from '../../../components/Text';
import { getAmountSign, subtractAmounts } from '../../../domain/money';
import type { PeriodTotal } from '../../../domain/totals';
import { useProfile } from '../../../hooks/appContext';
import { useTwelveMonthTrend } from '../../../hooks/totals';
import { useTranslator } from '../../../i18n/TranslatorProvider';

function hasActivity({ income, expenses, unconvertedCount }: PeriodTotal): boolean {
  return getAmountSign(income) !== 0 || getAmountSign(expenses) !== 0 || unconvertedCount > 0;
}

function TrendCard({ periods }: { periods: readonly PeriodTotal[] }) {
  const { t, formatter } = useTranslator();
  const navigation = useNavigation();
  const { baseCurrency } = useProfile();
  const [selectedIndex, setSelectedIndex] = useState(periods.length - 1);
  const period = periods[selectedIndex];
  if (!period || !periods.some(hasActivity)) {
    return (
      <Card>
        <EmptyState icon="chart-bar" message={t('reports.emptyTrend')} />
      </Card>
    );
  }

  const month = formatter.formatDate(period.month, 'monthYear');
  const income = formatter.formatAmount(period.income);
  const expenses = formatter.formatAmount(period.expenses);
  const savings = subtractAmounts(period.income, period.expenses, baseCurrency);
  const filter = { range: period.range };
  return (
    <Card isPadded>
      <SectionHeader
        title={month}
        action={{
          label: t('reports.seeTransactions'),
          onPress: () => navigation.navigate('FilteredTransactions', { title: month, filter }),
        }}
      />
      <StatRow
        stats={[
          { label: t('reports.income'), value: income, color: 'positive' },
          { label: t('reports.expenses'), value: expenses, color: 'primary' },
          { label: t('reports.saved'), value: formatter.formatAmount(savings) },
        ]}
      />
      <PairedBarChart
        label={t('reports.trend')}
        valueText={t('reports.trendValue', { month, income, expenses })}
        accents={['emerald', 'indigo']}
        pairs={periods.map(pair => ({
          label: formatter.formatDate(pair.month, 'monthShort'),
          values: [Number(pair.income), Number(pair.expenses)],
        }))}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {period.unconvertedCount > 0 && (
        <Text variant="caption" color="warning">
          {t('common.unconvertedCount', { count: period.unconvertedCount })}
        </Text>
      )}
    </Card>
  );
}

export function CashFlowTrend({ lastMonth }: { lastMonth: string }) {
  const { t } = useTranslator();
  return (
    <Section title={t('reports.trend')}>
      <QueryView query={useTwelveMonthTrend(lastMonth)} skeleton={<Skeleton rowCount={3} />}>
        {periods => <TrendCard key={lastMonth} periods={periods} />}
      </QueryView>
    </Section>
  );
}
