import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { SyncStatus } from '../../../domain/changeLog';
import { toCalendarDate } from '../../../domain/dates';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { HistoryRow } from '../../../services/syncHistory';
import type { ColorName } from '../../../theme/theme';
import { useCountOptions } from '../../shared/useCountOptions';
import { ENTITY_APPEARANCES, getRecordLabel, isUnsent } from '../viewmodel/historyItems';
import { useStyles } from './ChangeRow.styles';

const STATUS_COLORS: Record<SyncStatus, ColorName> = {
  pending: 'primary',
  failed: 'negative',
  conflict: 'warning',
  synced: 'muted',
};

interface ChangeRowProps {
  row: HistoryRow;
  today: string;
  isRetrying: boolean;
  onRetry(): void;
  onOpenConflict(conflictId: string): void;
}

export function ChangeRow({ row, today, isRetrying, onRetry, onOpenConflict }: ChangeRowProps) {
  const styles = useStyles();
  const translator = useTranslator();
  const { t, formatter } = translator;
  const getCountOptions = useCountOptions();
  const { syncStatus, recordCount } = row;
  const entityLabel = t(`sync.entities.${row.entity}`);
  const recordLabel =
    recordCount > 1
      ? t('sync.itemCount', getCountOptions(recordCount))
      : row.record && getRecordLabel(translator, row.record);
  const title = recordLabel ?? entityLabel;
  // The section of unsent changes has no date in its heading.
  const hasDate = isUnsent(row) && toCalendarDate(row.at) !== today;
  const time = formatter.formatInstant(row.at, hasDate ? 'dayMonthTime' : 'time');
  const originDetails = [recordLabel && entityLabel, row.deviceName];

  return (
    <>
      <ListRow
        title={title}
        subtitle={`${t(`sync.actions.${row.action}`)} · ${time}`}
        isMultiline
        appearance={ENTITY_APPEARANCES[row.entity]}
        value={t(`sync.statuses.${syncStatus}`)}
        valueColor={STATUS_COLORS[syncStatus]}
        hasChevron={syncStatus === 'conflict'}
        onPress={syncStatus === 'conflict' ? () => onOpenConflict(row.id) : undefined}
        footer={
          <Text variant="caption" color="muted" style={styles.origin}>
            {originDetails.filter(Boolean).join(' · ')}
          </Text>
        }
      />
      {syncStatus === 'failed' && (
        <View style={styles.retry}>
          <Button
            variant="secondary"
            isCompact
            label={t('common.retry')}
            accessibilityLabel={t('sync.retryChange', { name: title })}
            isDisabled={isRetrying}
            onPress={onRetry}
          />
        </View>
      )}
    </>
  );
}
