import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { useStyles } from './ImportProgress.styles';

interface ImportProgressProps {
  task: 'importing' | 'undoing';
  fraction: number;
}

export function ImportProgress({ task, fraction }: ImportProgressProps) {
  const styles = useStyles();
  const { t, formatter } = useTranslator();
  const title = t(`dataTransfer.import.${task}`);
  return (
    <EmptyState
      icon={task === 'importing' ? 'tray-arrow-down' : 'undo'}
      title={title}
      message={t('dataTransfer.import.keepOpen')}
    >
      <View style={styles.bar}>
        <ProgressBar label={title} fraction={fraction} />
      </View>
      <Text variant="label" color="muted">
        {formatter.formatPercent(fraction * 100)}
      </Text>
    </EmptyState>
  );
}
