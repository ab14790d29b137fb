import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { AreaChart } from '../../../components/charts/AreaChart';
import { RetryNotice } from '../../../components/Notice';
import type { QueryState } from '../../../components/QueryView';
import { Text } from '../../../components/Text';
import { getAmountSign, subtractAmounts } from '../../../domain/money';
import type { BalancePoint } from '../../../domain/netWorth';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { useStyles } from './BalanceChart.styles';

interface BalanceChartProps {
  label: string;
  currency: string;
  query: QueryState<BalancePoint[]>;
  /** Controls at the right of the caption. */
  actions?: ReactNode;
}

/** The caption shows the change over the whole line, or the value of the touched point. */
export function BalanceChart({ label, currency, query, actions }: BalanceChartProps) {
  const styles = useStyles();
  const { t, formatter } = useTranslator();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const { data: points = [] } = query;
  const values = useMemo(() => query.data?.map(point => Number(point.amount)) ?? [], [query.data]);
  const selectedIndex = touchedIndex ?? points.length - 1;
  const [firstPoint] = points;
  const selectedPoint = points[selectedIndex];

  if (query.error) {
    return <RetryNotice error={query.error} onRetry={query.refetch} />;
  }
  if (!firstPoint || !selectedPoint) {
    return <View role="progressbar" aria-label={t('common.loading')} style={styles.skeleton} />;
  }

  const valueText = t('accounts.valueOnDate', {
    date: formatter.formatDate(selectedPoint.date, 'dayMonthYear'),
    amount: formatter.formatAmount(selectedPoint.amount),
  });
  const change = subtractAmounts(selectedPoint.amount, firstPoint.amount, currency);
  const changeText = t(
    getAmountSign(change) === 0 ? 'accounts.noChangeSince' : 'accounts.changeSince',
    {
      change: formatter.formatAmount(change, { isSigned: true }),
      date: formatter.formatDate(firstPoint.date, 'dayMonthYear'),
    },
  );
  const isTouched = touchedIndex !== null;
  return (
    <View>
      <AreaChart
        label={label}
        valueText={valueText}
        values={values}
        selectedIndex={selectedIndex}
        hasMarker={isTouched}
        onSelect={setTouchedIndex}
        onRelease={() => setTouchedIndex(null)}
      />
      <View style={styles.captionLine}>
        <Text variant="caption" color={isTouched ? 'text' : 'muted'} style={styles.caption}>
          {isTouched ? valueText : changeText}
        </Text>
        {actions}
      </View>
    </View>
  );
}
