import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { toCalendarDate } from '../../../domain/dates';
import type { Portfolio } from '../../../domain/portfolio';
import { isTransientQuoteError } from '../../../domain/quotes';
import type { Translator } from '../../../i18n/translator';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { MarketContext } from '../viewmodel/holdingLabels';
import { AllocationBar } from './AllocationBar';
import { MetricStats } from './MetricStats';

interface PortfolioSummaryProps {
  portfolio: Portfolio;
  market: MarketContext;
}

function getValueLabel({ t, formatter }: Translator, refreshedAt: number | null, nowMs: number) {
  if (refreshedAt === null) {
    return t('invest.portfolioValue');
  }
  const isToday = toCalendarDate(refreshedAt) === toCalendarDate(nowMs);
  const time = formatter.formatInstant(refreshedAt, isToday ? 'time' : 'dayMonthTime');
  return t('invest.portfolioValueUpdated', { time });
}

/** Everything above the list of holdings. */
export function PortfolioSummary({ portfolio, market }: PortfolioSummaryProps) {
  const translator = useTranslator();
  const { t } = translator;
  const { baseCurrency, positions, totals, allocation, unconvertedCount, refreshedAt } = portfolio;
  const hasRefreshFailed = positions.some(({ quoteError }) => isTransientQuoteError(quoteError));
  const unquotedCount = positions.filter(({ priceSource }) => priceSource === 'cost').length;
  return (
    <Stack>
      <Stack gap="md">
        <HeadlineAmount
          label={getValueLabel(translator, refreshedAt, market.nowMs)}
          amount={totals.value}
          currency={baseCurrency}
        />
        <MetricStats metrics={totals} />
      </Stack>
      {allocation.length > 0 && <AllocationBar allocation={allocation} />}
      {!market.isOnline && refreshedAt !== null && (
        <Notice icon="cloud-off-outline" message={t('invest.offline')} />
      )}
      {market.isOnline && hasRefreshFailed && (
        <Notice icon="alert-outline" tone="warning" message={t('invest.refreshFailed')} />
      )}
      {unconvertedCount > 0 && (
        <Notice tone="warning" message={t('invest.unconverted', { count: unconvertedCount })} />
      )}
      {unquotedCount > 0 && <Notice message={t('invest.unquoted', { count: unquotedCount })} />}
      <SectionHeader title={t('invest.holdings')} />
    </Stack>
  );
}
