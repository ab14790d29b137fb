import { type Stat, StatRow } from '../../components/StatRow';
import type { CashFlow } from '../../domain/totals';
import { useTranslator } from '../../i18n/TranslatorProvider';
import { UnconvertedNotice } from './UnconvertedNotice';

interface CashFlowStatsProps {
  cashFlow: CashFlow;
  /** The figure between the income and the savings rate. */
  middleStat: Stat;
}

/** The figures below a cash flow's headline, and how many entries they leave out. */
export function CashFlowStats({ cashFlow, middleStat }: CashFlowStatsProps) {
  const { t, formatter } = useTranslator();
  const { income, savingsRate, unconvertedCount } = cashFlow;
  return (
    <>
      <StatRow
        stats={[
          { label: t('reports.income'), value: formatter.formatAmount(income), color: 'positive' },
          middleStat,
          {
            label: t('reports.savingsRate'),
            value: savingsRate === null ? '—' : formatter.formatPercent(savingsRate, 1),
          },
        ]}
      />
      <UnconvertedNotice count={unconvertedCount} />
    </>
  );
}
