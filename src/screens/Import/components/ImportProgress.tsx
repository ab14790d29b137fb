import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../i18n/TranslatorProvider';

interface ImportProgressProps {
  task: 'importing' | 'undoing';
  fraction: number;
}

export function ImportProgress({ task, fraction }: ImportProgressProps) {
  const { t, formatter } = useTranslator();

  return (
    <EmptyState
      icon={task === 'importing' ? 'tray-arrow-down' : 'undo'}
      title={t(`dataTransfer.import.${task}`)}
      message={t('dataTransfer.import.keepOpen')}
      progress={fraction}
    >
      <Text variant="label" color="muted">
        {formatter.formatPercent(fraction * 100)}
      </Text>
    </EmptyState>
  );
}
