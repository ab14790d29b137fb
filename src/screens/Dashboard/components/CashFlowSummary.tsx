import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { Stack } from '../../../components/Stack';
import { getAmountSign } from '../../../domain/money';
import type { CashFlow } from '../../../domain/totals';
import { useProfile } from '../../../hooks/appContext';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { CashFlowStats } from '../../shared/CashFlowStats';

export function CashFlowSummary({
  cashFlow,
  isCurrentMonth,
}: {
  cashFlow: CashFlow;
  isCurrentMonth: boolean;
}) {
  const { t, formatter } = useTranslator();
  const { baseCurrency } = useProfile();
  const { expenses, savings } = cashFlow;
  const savedLabel = isCurrentMonth ? t('dashboard.savedThisMonth') : t('dashboard.saved');
  return (
    <Stack gap="md">
      <HeadlineAmount
        label={getAmountSign(savings) < 0 ? t('dashboard.overspent') : savedLabel}
        amount={savings}
        currency={baseCurrency}
      />
      <CashFlowStats
        cashFlow={cashFlow}
        middleStat={{ label: t('reports.expenses'), value: formatter.formatAmount(expenses) }}
      />
    </Stack>
  );
}
