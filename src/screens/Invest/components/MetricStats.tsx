import { StatRow } from '../../../components/StatRow';
import { getGainColor } from '../../../components/Text';
import type { HoldingMetrics } from '../../../domain/portfolio';
import { useTranslator } from '../../../i18n/TranslatorProvider';

/** The figures below the value of a holding or of the portfolio. */
export function MetricStats({ metrics }: { metrics: HoldingMetrics }) {
  const { t, formatter } = useTranslator();
  const createGainStat = (label: string, amount: string) => ({
    label,
    value: formatter.formatAmount(amount, { isSigned: true }),
    color: getGainColor(amount),
  });
  return (
    <StatRow
      stats={[
        createGainStat(t('invest.today'), metrics.dailyProfitLoss),
        createGainStat(t('invest.totalReturn'), metrics.totalReturn),
        { label: t('invest.costBasis'), value: formatter.formatAmount(metrics.costBasis) },
      ]}
    />
  );
}
