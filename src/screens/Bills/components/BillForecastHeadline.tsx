import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { QueryView } from '../../../components/QueryView';
import { Skeleton } from '../../../components/Skeleton';
import { Stack } from '../../../components/Stack';
import { createGainStat, StatRow } from '../../../components/StatRow';
import { computeBillForecast } from '../../../domain/billForecast';
import type { DueBill } from '../../../domain/billSchedule';
import { getAmountSign } from '../../../domain/money';
import { useProfile } from '../../../hooks/appContext';
import { useRateLookup } from '../../../hooks/rates';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { UnconvertedNotice } from '../../shared/UnconvertedNotice';

export function BillForecastHeadline({ dueBills, today }: { dueBills: DueBill[]; today: string }) {
  const { t, formatter } = useTranslator();
  const { baseCurrency } = useProfile();
  const query = useRateLookup(
    [baseCurrency, ...dueBills.map(({ bill }) => bill.currency)],
    [today],
  );
  return (
    <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
      {findRate => {
        const forecast = computeBillForecast(dueBills, today, baseCurrency, findRate);
        const { expenses, income, balance, unconvertedCount } = forecast;
        return (
          <Stack gap="md">
            <HeadlineAmount label={t('bills.forecast')} amount={expenses} currency={baseCurrency} />
            {getAmountSign(income) > 0 && (
              <StatRow
                stats={[
                  { label: t('bills.expectedIncome'), value: formatter.formatAmount(income) },
                  createGainStat(formatter, t('bills.afterBills'), balance),
                ]}
              />
            )}
            <UnconvertedNotice count={unconvertedCount} />
          </Stack>
        );
      }}
    </QueryView>
  );
}
