import { Card } from '../../../components/Card';
import { FactRow } from '../../../components/FactRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { getGainColor } from '../../../components/Text';
import { findExchange } from '../../../domain/exchanges';
import { computeGainPercentage, type Position } from '../../../domain/portfolio';
import { useAccounts } from '../../../hooks/accounts';
import { useProfile } from '../../../hooks/appContext';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import {
  formatPriceWithCurrency,
  formatQuantity,
  getExchangeLabel,
  getPriceStatusLabel,
} from '../viewmodel/holdingLabels';
import { useMarketContext } from '../viewmodel/useMarketContext';

const PERCENTAGE_DECIMAL_COUNT = 2;

function GainRow({ title, gain, value }: { title: string; gain: string; value: string }) {
  const { formatter } = useTranslator();
  const percentage = computeGainPercentage(gain, value);
  return percentage === null ? null : (
    <FactRow
      title={title}
      value={formatter.formatPercent(percentage, PERCENTAGE_DECIMAL_COUNT, { isSigned: true })}
      valueColor={getGainColor(gain)}
    />
  );
}

export function PositionFacts({ position }: { position: Position }) {
  const { t, formatter } = useTranslator();
  const { baseCurrency } = useProfile();
  const { holding, metrics, baseMetrics } = position;
  const account = useAccounts().data?.find(({ id }) => id === holding.accountId);
  return (
    <Section title={t('invest.detail.position')}>
      <Card>
        <FactRow
          title={t('invest.editor.quantity')}
          value={formatQuantity(formatter, holding.quantity)}
        />
        <FactRow
          title={t('invest.editor.avgCost')}
          value={formatPriceWithCurrency(formatter, holding.avgCost, holding.currency)}
        />
        <GainRow title={t('invest.return')} gain={metrics.totalReturn} value={metrics.value} />
        {holding.currency !== baseCurrency && (
          <FactRow
            title={t('invest.detail.baseValue', { currency: baseCurrency })}
            value={
              baseMetrics ? formatter.formatAmount(baseMetrics.value) : t('common.notConverted')
            }
          />
        )}
        <FactRow title={t('common.account')} value={account?.name} />
      </Card>
    </Section>
  );
}

export function MarketFacts({ position }: { position: Position }) {
  const { t, formatter } = useTranslator();
  const market = useMarketContext();
  const { holding, metrics, quote } = position;
  return (
    <Section title={t('invest.detail.market')}>
      <Card>
        <FactRow
          title={t('invest.editor.exchange')}
          value={getExchangeLabel(t, holding.exchange)}
        />
        <FactRow
          title={t('invest.detail.price')}
          subtitle={getPriceStatusLabel(t, position, market) ?? undefined}
          value={formatPriceWithCurrency(formatter, position.price, holding.currency)}
          valueDetail={
            quote && quote.currency !== holding.currency
              ? t('invest.detail.convertedQuote', {
                  price: formatPriceWithCurrency(formatter, quote.price, quote.currency),
                })
              : undefined
          }
        />
        {quote && (
          <>
            <FactRow
              title={t('invest.detail.prevClose')}
              value={formatPriceWithCurrency(formatter, position.prevClose, holding.currency)}
            />
            <GainRow
              title={t('invest.today')}
              gain={metrics.dailyProfitLoss}
              value={metrics.value}
            />
            <FactRow
              title={t('invest.detail.priceTime')}
              value={formatter.formatInstant(quote.quotedAt, 'dayMonthTime')}
            />
          </>
        )}
      </Card>
    </Section>
  );
}

function getMissingQuoteReason({ holding, quoteError }: Position) {
  if (findExchange(holding.exchange) === null) {
    return 'notQuoted';
  }
  return quoteError === 'notFound' || quoteError === 'notInPlan' ? quoteError : 'noQuoteYet';
}

/** Explains why a position is not valued at a market price. */
export function MissingQuoteNotice({ position, onEdit }: { position: Position; onEdit(): void }) {
  const { t } = useTranslator();
  return position.priceSource === 'quote' ? null : (
    <Notice
      tone="warning"
      title={t(`invest.detail.${position.priceSource}Price`)}
      message={t(`invest.detail.${getMissingQuoteReason(position)}`)}
      action={{ label: t('invest.detail.setPrice'), onPress: onEdit }}
    />
  );
}
