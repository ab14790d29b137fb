import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { Stack } from '../../../components/Stack';
import { sumAccountValues, TREND_SPANS, type TrendSpan } from '../../../domain/netWorth';
import { useNetWorthTrend } from '../../../hooks/balances';
import type { AccountOverview } from '../../../services/netWorth';
import { BalanceChart } from './BalanceChart';
import { OmissionNotice } from './OmissionNotice';

export function NetWorthSummary({ overview }: { overview: AccountOverview }) {
  const { t } = useTranslation();
  const [span, setSpan] = useState<TrendSpan>('threeMonths');
  const { values, baseCurrency } = overview;
  const netWorth = sumAccountValues(values, baseCurrency);
  return (
    <Stack gap="xs">
      <HeadlineAmount
        label={t('accounts.netWorth')}
        amount={netWorth.amount}
        currency={baseCurrency}
      />
      <BalanceChart
        label={t('accounts.netWorthTrend')}
        currency={baseCurrency}
        query={useNetWorthTrend(span)}
        actions={TREND_SPANS.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(`accounts.spans.${option}`)}
            accessibilityLabel={t(`accounts.spanLabels.${option}`)}
            isSelected={option === span}
            onPress={() => setSpan(option)}
          />
        ))}
      />
      <OmissionNotice
        unconvertedCount={values.reduce(
          (count, { balance }) => count + balance.unconvertedCount,
          0,
        )}
        omittedCurrencies={netWorth.omittedCurrencies}
      />
    </Stack>
  );
}
