import { useNavigation } from '@react-navigation/native';
import { ACCOUNT_APPEARANCES } from '../../../components/appearance';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RetryNotice } from '../../../components/Notice';
import { getGainColor, Text } from '../../../components/Text';
import { usePortfolio } from '../../../hooks/portfolio';
import { useTranslator } from '../../../i18n/TranslatorProvider';

/** The portfolio's value for the Dashboard. Renders nothing without holdings. */
export function PortfolioCard() {
  const navigation = useNavigation();
  const { t, formatter } = useTranslator();
  const { data: portfolio, error, refetch } = usePortfolio();
  if (error) {
    return <RetryNotice error={error} onRetry={refetch} />;
  }
  if (!portfolio?.positions.length) {
    return null;
  }
  const { baseCurrency, positions, totals, unconvertedCount } = portfolio;
  return (
    <Card>
      <ListRow
        appearance={ACCOUNT_APPEARANCES.investment}
        title={t('invest.portfolio')}
        subtitle={t('invest.holdingCount', { count: positions.length })}
        value={formatter.formatMoney(totals.value, baseCurrency)}
        valueDetail={t('invest.todayAmount', {
          amount: formatter.formatAmount(totals.dailyProfitLoss, { isSigned: true }),
        })}
        valueDetailColor={getGainColor(totals.dailyProfitLoss)}
        footer={
          unconvertedCount > 0 && (
            <Text variant="caption" color="warning">
              {t('invest.unconverted', { count: unconvertedCount })}
            </Text>
          )
        }
        onPress={() => navigation.navigate('InvestTab')}
      />
    </Card>
  );
}
