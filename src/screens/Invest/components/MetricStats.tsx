import { createGainStat, StatRow } from '../../../components/StatRow';
import type { HoldingMetrics } from '../../../domain/portfolio';
import { useTranslator } from '../../../i18n/TranslatorProvider';

/** The figures below the value of a holding or of the portfolio. */
export function MetricStats({ metrics }: { metrics: HoldingMetrics }) {
  const { t, formatter } = useTranslator();

  return (
    <StatRow
      stats={[
        createGainStat(formatter, t('invest.today'), metrics.dailyProfitLoss),
        createGainStat(formatter, t('invest.totalReturn'), metrics.totalReturn),
        { label: t('invest.costBasis'), value: formatter.formatAmount(metrics.costBasis) },
      ]}
    />
  );
}
