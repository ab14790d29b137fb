import { Card, Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Decimal } from '../../../domain/decimal';
import { useIsOnline } from '../../../hooks/appContext';
import { useBaseCurrencyPreview } from '../../../hooks/baseCurrency';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { PREVIEW_DAY_COUNT } from '../../../services/baseCurrency';
import { useCountOptions } from '../../shared/useCountOptions';

interface ChangePreviewProps {
  baseCurrency: string;
  newCurrency: string;
}

const RATE_DIGIT_COUNT = 5;

export function ChangePreview({ baseCurrency, newCurrency }: ChangePreviewProps) {
  const { t, formatter } = useTranslator();
  const { formatMoney } = formatter;
  const getCountOptions = useCountOptions();
  const isOnline = useIsOnline();
  const preview = useBaseCurrencyPreview(newCurrency);
  return (
    <QueryView query={preview} skeleton={<Skeleton rowCount={3} />}>
      {({ rate, transactionCount, currentCashFlow, newCashFlow }) => (
        <>
          <Section title={t('baseCurrency.preview')}>
            <Card>
              {(['income', 'expenses'] as const).map(total => (
                <ListRow
                  key={total}
                  title={t(`baseCurrency.${total}`)}
                  subtitle={t('baseCurrency.recentPeriod', { dayCount: PREVIEW_DAY_COUNT })}
                  value={formatMoney(newCashFlow[total], newCurrency)}
                  valueDetail={t('baseCurrency.previously', {
                    amount: formatMoney(currentCashFlow[total], baseCurrency),
                  })}
                />
              ))}
              {rate !== null && (
                <>
                  <Divider />
                  <ListRow
                    title={formatMoney('1', baseCurrency)}
                    subtitle={t('baseCurrency.rate')}
                    value={formatMoney(
                      new Decimal(rate).toSignificantDigits(RATE_DIGIT_COUNT).toString(),
                      newCurrency,
                    )}
                  />
                </>
              )}
            </Card>
          </Section>
          {newCashFlow.unconvertedCount > 0 && (
            <Text variant="detail" color="warning">
              {t('common.unconvertedCount', { count: newCashFlow.unconvertedCount })}
            </Text>
          )}
          <Text variant="detail" color="muted">
            {t('baseCurrency.transactionCount', getCountOptions(transactionCount))}
          </Text>
          {rate === null && (
            <Notice
              icon="alert-outline"
              tone="warning"
              message={t('baseCurrency.noRate', { from: baseCurrency, to: newCurrency })}
            />
          )}
          {rate !== null && !isOnline && (
            <Notice icon="cloud-off-outline" message={t('baseCurrency.offline')} />
          )}
        </>
      )}
    </QueryView>
  );
}
