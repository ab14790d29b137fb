import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import type { SkippedRow } from '../../../domain/csv/problems';
import { getSkipMessage } from '../../../i18n/importMessages';
import { useCountOptions } from '../../shared/useCountOptions';
import { RowSection } from './RowSection';

export function SkippedRows({ rows }: { rows: readonly SkippedRow[] }) {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  return (
    <RowSection
      title={t('dataTransfer.import.skipped', getCountOptions(rows.length))}
      rows={rows}
      getKey={row => String(row.lineNumber)}
      renderRow={row => (
        <ListRow
          title={t('dataTransfer.import.line', { lineNumber: row.lineNumber })}
          subtitle={getSkipMessage(t, row)}
          isMultiline
          appearance={{ icon: 'alert-outline', accent: 'amber' }}
        />
      )}
    />
  );
}
