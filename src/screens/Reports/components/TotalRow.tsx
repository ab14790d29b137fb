import { ListRow, type ListRowProps } from '../../../components/ListRow';
import type { Total } from '../../../domain/totals';
import { useTranslator } from '../../../i18n/TranslatorProvider';

/** A report's row: the number of transactions and their sum in the base currency. */
export function TotalRow({ total, ...rowProps }: ListRowProps & { total: Total }) {
  const { t, formatter } = useTranslator();
  const isUnconverted = total.unconvertedCount === total.transactionCount;
  return (
    <ListRow
      subtitle={t('reports.transactionCount', { count: total.transactionCount })}
      value={isUnconverted ? t('common.notConverted') : formatter.formatAmount(total.amount)}
      valueColor={isUnconverted ? 'muted' : 'text'}
      {...rowProps}
    />
  );
}
