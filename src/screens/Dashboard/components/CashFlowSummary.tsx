import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { StatRow } from '../../../components/StatRow';
import { getAmountSign } from '../../../domain/money';
import type { CashFlow } from '../../../domain/totals';
import { useProfile } from '../../../hooks/appContext';
import { useTranslator } from '../../../i18n/TranslatorProvider';

export function CashFlowSummary({
  cashFlow,
  isCurrentMonth,
}: {
  cashFlow: CashFlow;
  isCurrentMonth: boolean;
}) {
  const { t, formatter } = useTranslator();
  const { baseCurrency } = useProfile();
  const { income, expenses, savings, savingsRate, unconvertedCount } = cashFlow;
  const savedLabel = isCurrentMonth ? t('dashboard.savedThisMonth') : t('dashboard.saved');
  return (
    <Stack gap="md">
      <HeadlineAmount
        label={getAmountSign(savings) < 0 ? t('dashboard.overspent') : savedLabel}
        amount={savings}
        currency={baseCurrency}
      />
      <StatRow
        stats={[
          {
            label: t('dashboard.income'),
            value: formatter.formatAmount(income),
            color: 'positive',
          },
          { label: t('dashboard.expenses'), value: formatter.formatAmount(expenses) },
          {
            label: t('dashboard.savingsRate'),
            value: savingsRate === null ? '—' : formatter.formatPercent(savingsRate, 1),
          },
        ]}
      />
      {unconvertedCount > 0 && (
        <Notice
          icon="swap-horizontal"
          tone="warning"
          message={t('common.unconvertedCount', { count: unconvertedCount })}
        />
      )}
    </Stack>
  );
}
